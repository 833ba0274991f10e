export * from './create-map-style';
export * from './legend';
export * from './map-colors';
export * from './spread-pins';
