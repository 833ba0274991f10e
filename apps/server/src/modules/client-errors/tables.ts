import type { ErrorChain } from '@guide/core/client-errors';
import type { ClientError } from '@guide/core/contracts/client-errors';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../../infrastructure/database/columns';

/** One row per distinct error of an app version. It refers to no member, device or address. */
export const clientErrors = pgTable('client_errors', {
  /** A hash of the report. */
  id: text().primaryKey(),
  appVersion: text().notNull(),
  platform: text().$type<ClientError['platform']>().notNull(),
  isFatal: boolean().notNull(),
  chain: jsonb().$type<ErrorChain>().notNull(),
  reportCount: integer().notNull().default(1),
  firstReportedAt: isoTimestamp().notNull(),
  lastReportedAt: isoTimestamp().notNull(),
});
