export * from './bundle-manifest';
export * from './coverage';
export * from './source-records';
