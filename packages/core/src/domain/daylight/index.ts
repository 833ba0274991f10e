export * from './is-night';
