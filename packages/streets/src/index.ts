export * from './byte-source';
