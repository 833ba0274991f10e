export * from './duplicates';
export * from './report';
export * from './report-validation';
export * from './road-event';
export * from './road-event-types';
export * from './terms';
export * from './validity';
export * from './votes';
