import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, upsertRows, type SqlExecutor, type Transaction } from '../database';
import { lockFeed, publishFeedChanges } from '../feeds';
import type { StorageTarget, Row } from './import-target';
import { resolveChange, type RowChange, type StoredRow } from './resolve-change';
import { sourceRecords } from './tables';

export function selectSourceRecords(
  executor: SqlExecutor,
  { feed }: StorageTarget,
  condition: SQL,
) {
  return executor
    .select()
    .from(sourceRecords)
    .where(and(eq(sourceRecords.feedKey, feed.name), condition))
    .orderBy(desc(sourceRecords.rank));
}

export function selectRows(
  executor: SqlExecutor,
  { table, isLive }: StorageTarget,
  condition: SQL | undefined,
): Promise<{ row: Row; isLive: boolean }[]> {
  return executor
    .select({ row: table, isLive: sql<boolean>`${isLive}` })
    .from(table)
    .where(condition);
}

export async function readStoredRows(
  executor: SqlExecutor,
  target: StorageTarget,
  rowIds: string[],
): Promise<Map<string, StoredRow>> {
  const entries = await selectRows(executor, target, isAnyOf(target.table.id, rowIds));
  const storedById = new Map<string, StoredRow>(
    entries.map((entry) => [String(entry.row.id), { ...entry, sourceRecords: [] }]),
  );
  if (storedById.size === 0) return storedById;
  for (const record of await selectSourceRecords(
    executor,
    target,
    isAnyOf(sourceRecords.rowId, [...storedById.keys()]),
  ))
    storedById.get(record.rowId)?.sourceRecords.push(record);
  return storedById;
}

/** Resolves `changes` again under the feed's lock, so that an edit made since the plan is kept. */
export async function writeChanges(
  transaction: Transaction,
  target: StorageTarget,
  changes: RowChange[],
  timestamp: string,
): Promise<void> {
  const { table, feed } = target;
  const listIds = (items: { rowId: string }[]) => items.map(({ rowId }) => rowId);
  await lockFeed(transaction, feed);
  const storedById = await readStoredRows(transaction, target, listIds(changes));
  const outcomes = changes.map((change) => ({
    rowId: change.rowId,
    ...resolveChange(target, storedById.get(change.rowId), change),
  }));

  const initialColumns = target.getInitialColumns(timestamp);
  const createdRows = outcomes.flatMap(({ kind, columns }) =>
    kind === 'created' ? { ...columns, ...initialColumns } : [],
  );
  const updatedRows = outcomes.flatMap(({ kind, columns }) =>
    kind !== 'created' && columns ? [columns] : [],
  );
  const retiredIds = listIds(outcomes.filter(({ kind }) => kind === 'retired'));
  await upsertRows(transaction, table, sql`id`, createdRows);
  await upsertRows(transaction, table, sql`id`, updatedRows);
  if (retiredIds.length > 0)
    await transaction
      .update(table)
      .set(target.getRetiredColumns(timestamp))
      .where(isAnyOf(table.id, retiredIds));

  await transaction
    .delete(sourceRecords)
    .where(
      and(eq(sourceRecords.feedKey, feed.name), isAnyOf(sourceRecords.rowId, listIds(changes))),
    );
  await upsertRows(
    transaction,
    sourceRecords,
    sql`feed_key, row_id, source_name`,
    outcomes.flatMap((outcome) => outcome.sourceRecords),
  );

  const changedIds = listIds(outcomes.filter(({ kind }) => kind !== 'unchanged'));
  await publishFeedChanges(transaction, feed, changedIds);
  await target.afterWrite?.(transaction, changedIds);
}
