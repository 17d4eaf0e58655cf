export * from './achievement';
export * from './chunks';
export * from './downsampling';
export * from './replay';
export * from './sampler';
export * from './stats';
export * from './summary';
