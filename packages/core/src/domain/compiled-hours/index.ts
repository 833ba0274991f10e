export * from './compiled-hours';
export type { OpenInterval } from './list-intervals';
export * from './opening-hours';
export * from './weekly-schedule';
