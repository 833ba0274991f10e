export * from './promotion';
export * from './terms';
