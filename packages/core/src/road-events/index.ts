export * from './duplicates';
export * from './moderation-routes';
export * from './report';
export * from './road-event';
export * from './routes';
export * from './terms';
export * from './validity';
export * from './votes';
