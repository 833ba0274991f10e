export * from './create-importer';
export * from './import-target';
export { describeDroppedRows, type ImportNotice, type ImportPlan } from './plan-import';
export { assignCandidates } from './match-records';
export { keepEdits, listDifferences } from './merge-columns';
