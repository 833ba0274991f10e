export * from './barcode';
export * from './card';
export * from './catima/archive';
export type { CatimaDetails } from './catima/card-record';
export * from './catima/import-error';
export * from './merge';
export * from './shop-matching';
