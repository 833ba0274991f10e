export * from './operator-error';
