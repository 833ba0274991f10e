export * from './account';
export * from './common';
export * from './places';
export * from './problems';
export * from './road-events';
