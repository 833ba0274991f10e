export * from './fake-street-lookup';
export * from './test-drive';
export * from './test-network';
