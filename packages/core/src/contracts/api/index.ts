export * from './api-client';
export * from './app-version';
export * from './errors';
export * from './problem-codes';
export * from './route-definition';
