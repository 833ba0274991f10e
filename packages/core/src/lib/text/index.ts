export * from './capitalize-text';
export * from './error-message';
export * from './language';
export * from './reason';
export * from './search-key';
export * from './spelling';
