export * from './item-versions';
export * from './public-feed';
export * from './user-feed';
