import type { FeedChanges, FeedCursor } from '@guide/core/feeds';
import { z } from 'zod';
import type { SqlExecutor } from '../sqlite/database';
import { readValue, writeValue } from '../sqlite/key-value-table';

/** The SQLite storage of one public feed. */
export interface FeedTable<TRecord> {
  name: string;
  schemaSql: string;
  writeChanges(transaction: SqlExecutor, changes: FeedChanges<TRecord>): Promise<void>;
}

export interface FeedState extends FeedCursor {
  /** The time of the last successful synchronization. */
  syncedAtMs: number;
}

const feedStateSchema = z.object({ epoch: z.string(), revision: z.int(), syncedAtMs: z.number() });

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
  const state: FeedState = { epoch: changes.epoch, revision: changes.revision, syncedAtMs };
  await table.writeChanges(transaction, changes);
  await writeValue(transaction, `feed:${table.name}`, JSON.stringify(state));
}
