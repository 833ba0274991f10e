export * from './report';
export * from './road-event';
export * from './routes';
export * from './validity';
