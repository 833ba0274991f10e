export * from './database-driver';
export * from './database';
export * from './key-value-table';
export * from './migrate-database';
export * from './select-json-array';
