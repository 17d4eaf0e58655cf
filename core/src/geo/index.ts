export * from './bounds';
export * from './distance';
export * from './tiles';
