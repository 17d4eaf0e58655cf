export * from './bounds';
export * from './distance';
export * from './polyline';
export * from './route-progress';
export * from './tiles';
