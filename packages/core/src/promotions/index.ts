export * from './promotion';
export * from './routes';
