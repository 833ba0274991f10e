export * from './parking-zone';
export * from './routes';
export * from './sms-message';
