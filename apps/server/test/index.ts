export * from './test-clock';
export * from './test-database';
export * from './test-server';
