export * from './client';
export * from './gpx/parse';
