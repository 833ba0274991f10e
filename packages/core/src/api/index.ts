export * from './api-client';
export * from './errors';
export * from './request-schemas';
export * from './route-definition';
