export * from './theme-colors';
