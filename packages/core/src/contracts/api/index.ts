export * from './api-client';
export * from './errors';
export * from './route-definition';
