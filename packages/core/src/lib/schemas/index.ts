export * from './item-versions';
export * from './request-schemas';
