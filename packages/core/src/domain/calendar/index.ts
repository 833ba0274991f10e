export * from './day-type';
export * from './public-holidays';
export * from './swapped-day';
