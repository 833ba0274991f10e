export * from './byte-source';
export type * from './engine/drive-state';
export type * from './street-lookup';
