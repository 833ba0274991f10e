export * from './clock';
export * from './durations';
export * from './local-time';
export * from './timestamps';
