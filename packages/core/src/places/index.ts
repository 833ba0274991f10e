export * from './place';
export * from './routes';
