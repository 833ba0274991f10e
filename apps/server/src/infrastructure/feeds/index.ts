export * from './public-feed';
export * from './user-feed';
