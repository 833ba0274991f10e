import type { SqlExecutor } from '../sqlite/database';
import { selectJsonArray } from '../sqlite/select-json-array';
import type { FeedTable } from './feed-table';

export interface JsonFeedTable<TRecord> extends FeedTable<TRecord> {
  readRecords(executor: SqlExecutor): Promise<TRecord[]>;
}

/** Defines the table of a feed that is small enough to be read whole at start-up. */
export function defineJsonFeedTable<TRecord extends { id: string }>(
  name: string,
): JsonFeedTable<TRecord> {
  // Records are written as one JSON array: each call into SQLite has a high fixed cost on a phone.
  return {
    name,
    schemaSql: `CREATE TABLE ${name} (id TEXT PRIMARY KEY, record TEXT NOT NULL)`,
    async writeChanges(transaction, { isReset, upserts, deletedIds }) {
      if (isReset) await transaction.runStatement(`DELETE FROM ${name}`);
      await transaction.runStatement(
        `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(deletedIds)],
      );
      await transaction.runStatement(
        `REPLACE INTO ${name} (id, record) SELECT value ->> 'id', value FROM json_each(?)`,
        [JSON.stringify(upserts)],
      );
    },
    readRecords: (executor) =>
      selectJsonArray(executor, `SELECT '[' || group_concat(record) || ']' AS items FROM ${name}`),
  };
}
