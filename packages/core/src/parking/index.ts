export * from './parking-zone';
export * from './routes';
