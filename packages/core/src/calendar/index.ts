export * from './swapped-day';
