import type { SqlExecutor, Transaction } from '../database';
import { lockFeed } from '../feeds';
import type { ImportSource, ImportTable, ImportTarget } from './import-target';
import { planBatches, type ImportPlan } from './plan-import';

/** Writes source records to a table. The module that owns the table creates it. */
export interface Importer<TRecord> {
  /** Plans an atomic import, and locks the table's feed until the transaction ends. */
  planImport(
    transaction: Transaction,
    records: TRecord[],
    source: ImportSource,
  ): Promise<ImportPlan<TRecord> & { applyChanges(timestamp: string): Promise<void> }>;
  /** Plans without a lock, for a preview or for a caller that commits each batch by itself. */
  planBatches(
    executor: SqlExecutor,
    records: TRecord[],
    source: ImportSource,
  ): Promise<ImportPlan<TRecord>>;
}

export function createImporter<TRecord, TTable extends ImportTable>(
  target: ImportTarget<TRecord, TTable>,
): Importer<TRecord> {
  return {
    async planImport(transaction, records, source) {
      await lockFeed(transaction, target.feed);
      const plan = await planBatches(transaction, target, records, source);
      return {
        ...plan,
        async applyChanges(timestamp) {
          for (const writeBatch of plan.batches) await writeBatch(transaction, timestamp);
        },
      };
    },
    planBatches: (executor, records, source) => planBatches(executor, target, records, source),
  };
}
