export * from './request-error-key';
