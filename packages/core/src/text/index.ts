export * from './language';
export * from './search-key';
