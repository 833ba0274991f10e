export * from './audit-log';
export * from './audited-handler';
