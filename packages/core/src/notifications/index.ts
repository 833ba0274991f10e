export * from './preferences';
export * from './routes';
