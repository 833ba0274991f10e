export * from './feed-table';
export * from './json-feed-table';
export * from './public-feeds';
export * from './write-public-snapshot';
