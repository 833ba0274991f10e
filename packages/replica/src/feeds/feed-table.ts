import { feedCursorSchema, listRemovedIds, type FeedChanges } from '@guide/core/feeds';
import { z } from 'zod';
import type { SqlExecutor } from '../sqlite/database';
import { readValue, writeValue } from '../sqlite/key-value-table';

/** The SQLite storage of one public feed. */
export interface FeedTable<TRecord> {
  name: string;
  schemaSql: string;
  writeChanges(transaction: SqlExecutor, changes: FeedChanges<TRecord>): Promise<void>;
}

const feedStateSchema = feedCursorSchema.extend({
  /** The time of the last successful synchronization. */
  syncedAtMs: z.number(),
});
export type FeedState = z.infer<typeof feedStateSchema>;

export async function readFeedState(executor: SqlExecutor, tableName: string): Promise<FeedState> {
  return feedStateSchema.parse(
    JSON.parse((await readValue(executor, `feed:${tableName}`)) ?? '{}'),
  );
}

/** Writes the records together with their cursor. */
export async function applyFeedChanges<TRecord>(
  transaction: SqlExecutor,
  table: FeedTable<TRecord>,
  changes: FeedChanges<TRecord>,
  syncedAtMs: number,
): Promise<void> {
  const state = feedStateSchema.parse({ ...changes, syncedAtMs });
  await table.writeChanges(transaction, { ...changes, deletedIds: listRemovedIds(changes) });
  await writeValue(transaction, `feed:${table.name}`, JSON.stringify(state));
}
