import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createUserReference, isoTimestamp } from '../database/columns';
import { createSearchIndex } from '../database/text-search';

/** Queries must use these exact expressions to use their indexes. */
export const INDEXED_EXPRESSIONS = {
  targetType: sql`split_part(action, '.', 1)`,
  searchColumns: [sql`reason`, sql`details ->> 'name'`],
};

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null for a command line action, and after the actor's account is deleted. */
    actorId: createUserReference('set null'),
    /** `<target type>.<verb>`, such as `road-event.remove`. */
    action: text().notNull(),
    targetId: text().notNull(),
    reason: text(),
    /** Retained after account deletion, so it must hold nothing that identifies a member. */
    details: jsonb().$type<Record<string, unknown>>(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index().on(table.actorId),
    index().on(table.targetId),
    index('audit_entries_target_type_index').on(INDEXED_EXPRESSIONS.targetType),
    createSearchIndex('audit_entries_search_index', INDEXED_EXPRESSIONS.searchColumns),
  ],
);
