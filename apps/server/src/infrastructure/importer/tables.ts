import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** What each source states about a row. The row holds the merge of these, and of its users' edits. */
export const sourceRecords = pgTable(
  'source_records',
  {
    /** Identifies the row's table. */
    feedKey: text().notNull(),
    rowId: text().notNull(),
    sourceName: text().notNull(),
    /** Derived from the record's key. It is also `rowId` if the record created the row. */
    recordId: text().notNull(),
    /** The highest wins. It is 0 for the dataset, and rises with each import that changes a record. */
    rank: integer().notNull(),
    /** The record was not merged into a similar row, and only a moderator's decision changes that. */
    isKeptApart: boolean().notNull().default(false),
    /** By column. Null for a row that a user had edited before this table existed. */
    content: jsonb().$type<Record<string, unknown>>(),
  },
  (table) => [
    primaryKey({ columns: [table.rowId, table.feedKey, table.sourceName] }),
    index().on(table.sourceName),
  ],
);

export type SourceRecord = typeof sourceRecords.$inferSelect;
