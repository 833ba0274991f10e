export * from './routes';
export * from './submission';
