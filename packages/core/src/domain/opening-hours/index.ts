export * from './opening-hours';
export * from './weekly-schedule';
