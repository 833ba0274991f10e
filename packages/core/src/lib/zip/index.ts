export * from './create-zip';
export * from './extract-zip';
