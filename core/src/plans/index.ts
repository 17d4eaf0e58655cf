export * from './diff';
export * from './progress';
export * from './rebase';
export * from './restoration';
export * from './summary';
