export * from './language';
export * from './reason';
export * from './search-key';
