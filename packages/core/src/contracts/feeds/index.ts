export * from './define-feed-route';
export * from './feed-page';
export * from './fetch-feed-changes';
export * from './merge-feed-changes';
