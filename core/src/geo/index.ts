export * from './bounds';
export * from './distance';
export * from './tiles';
export * from './route-progress';
