export * from './coordinates';
export * from './geodesy';
