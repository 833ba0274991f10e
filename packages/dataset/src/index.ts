export * from './read-dataset';
export * from './replace-directory';
