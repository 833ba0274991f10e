export * from './fake-street-lookup';
