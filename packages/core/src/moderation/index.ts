export * from './audit-routes';
export * from './place-routes';
export * from './queue-routes';
export * from './submission';
export * from './submission-routes';
