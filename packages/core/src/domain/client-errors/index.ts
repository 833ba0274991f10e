export * from './client-error';
export * from './redact-message';
