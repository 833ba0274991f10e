export * from './member-routes';
export * from './routes';
export * from './user';
