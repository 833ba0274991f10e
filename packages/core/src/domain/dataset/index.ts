export * from './coverage';
export * from './dataset-files';
export * from './manifest';
export * from './parse-json-file';
export * from './record-keys';
