export * from './request-schemas';
