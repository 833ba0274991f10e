export * from './business-fixtures';
export * from './load-sample-dataset';
export * from './get-problem-code';
export * from './interrupted-broadcast';
export * from './road-event-client';
export * from './test-clock';
export * from './test-database';
export * from './test-server';
