export * from './batches';
export * from './columns';
export * from './database';
export * from './lock-order';
export * from './migrate-database';
export * from './read-only-view';
export * from './single-row';
export * from './text-search';
