import type { ItemVersions } from '@guide/core/schemas';
import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserReference } from '../database/columns';

/** One row per public feed, and one per member of a private feed. Writers lock this row. */
export const feedHeads = pgTable(
  'feed_heads',
  {
    feedKey: text().primaryKey(),
    userId: createUserReference('cascade'),
    revision: bigint({ mode: 'number' }).notNull().default(0),
    /** Tombstones up to this revision are deleted, so an older cursor needs a reset. */
    prunedRevision: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [index().on(table.userId)],
);

/** The latest change of each record. */
export const feedEntries = pgTable(
  'feed_entries',
  {
    feedKey: text()
      .notNull()
      .references(() => feedHeads.feedKey, { onDelete: 'cascade' }),
    recordId: text().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    /** Null for a tombstone, and throughout private feeds, whose records stay in their own tables. */
    recordJson: text(),
  },
  (table) => [
    primaryKey({ columns: [table.feedKey, table.recordId] }),
    uniqueIndex().on(table.feedKey, table.revision),
  ],
);

/** One row per run of `feeds:reset`. The rows are an input of the epoch. */
export const feedResets = pgTable('feed_resets', { id: uuid().primaryKey().defaultRandom() });

export const memberDocuments = pgTable(
  'member_documents',
  {
    userId: createUserReference('cascade').notNull(),
    name: text().notNull(),
    versions: jsonb().$type<ItemVersions>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.name] })],
);
