export * from './compass';
export * from './coordinates';
export * from './geodesy';
export * from './point-index';
