export * from './drive-legs';
export * from './fake-street-lookup';
export * from './run-drive';
export * from './straightest-route';
export * from './test-drive';
export * from './test-network';
