export * from './coverage';
export * from './dataset-files';
export * from './manifest';
export * from './routes';
