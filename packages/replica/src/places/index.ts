export * from './find-places';
export * from './place-table';
export * from './read-place-cells';
export * from './read-places';
export * from './search-places';
export * from './search-words';
