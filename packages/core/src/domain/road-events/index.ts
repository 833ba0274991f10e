export * from './duplicates';
export * from './report';
export * from './road-event';
export * from './terms';
export * from './validity';
export * from './votes';
