export * from './batches';
export * from './columns';
export * from './database';
export * from './migrate-database';
export * from './single-row';
export * from './text-search';
