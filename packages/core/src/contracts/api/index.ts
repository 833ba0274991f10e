export * from './api-client';
export * from './app-version';
export * from './errors';
export * from './route-definition';
