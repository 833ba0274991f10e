export * from './preferences';
export * from './push-id';
