export * from './format-csv';
