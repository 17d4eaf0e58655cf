export * from './diff';
export * from './progress';
export * from './summary';
