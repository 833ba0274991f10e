import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../database/columns';

export const rateLimitWindows = pgTable('rate_limit_windows', {
  /** A keyed hash, since keys contain e-mail and IP addresses. */
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  endsAt: isoTimestamp().notNull(),
});
