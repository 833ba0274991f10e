import type { SourceFailure, SourceRecordType, SourceSummary } from '@guide/core/contracts/sources';
import { boolean, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytea, isoTimestamp } from '../../infrastructure/database/columns';

/** Each subscription, and each source of road events that was imported from a file. */
export const sources = pgTable(
  'sources',
  {
    recordType: text().$type<SourceRecordType>().notNull(),
    /** Users see it as the source of a road event. */
    name: text().notNull(),
    /** Null for a source that is not polled, as are the next four columns. */
    encryptedUrl: bytea(),
    intervalMinutes: integer(),
    nextPollAt: isoTimestamp(),
    encoding: text(),
    defaults: jsonb().$type<Record<string, string>>(),
    /** When its content was last accepted. A repeated DATEX II publication is not accepted again. */
    updatedAt: isoTimestamp(),
    /** The publication time of that content, by the publisher's clock. */
    publishedAt: isoTimestamp(),
    summary: jsonb().$type<SourceSummary>(),
    lastFailure: jsonb().$type<SourceFailure>(),
    isFailing: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.name] })],
);

export type SourceRow = typeof sources.$inferSelect;
