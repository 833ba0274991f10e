export * from './card-program';
export * from './card-request';
