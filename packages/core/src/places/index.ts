export * from './listing';
export * from './place';
export * from './routes';
