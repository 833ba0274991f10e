export * from './dataset-files';
export * from './parse-json-file';
export * from './read-dataset';
export * from './record-keys';
export * from './read-lines';
export * from './replace-directory';
