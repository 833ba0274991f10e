export * from './barcode';
export * from './card';
export * from './merge';
export * from './routes';
export * from './shop-matching';
