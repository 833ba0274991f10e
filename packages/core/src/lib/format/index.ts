export * from './formatter';
export * from './hungarian-numbers';
