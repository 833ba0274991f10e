export * from './promotion';
export * from './routes';
export * from './terms';
