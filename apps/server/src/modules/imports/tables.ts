import type { ImportJob, ImportOptions, MatchDecision } from '@guide/core/contracts/imports';
import { boolean, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, isoTimestamp } from '../../infrastructure/database/columns';

/** A file that a moderator uploaded, from its preview to the end of its import. */
export const importJobs = pgTable('import_jobs', {
  id: uuid().primaryKey(),
  options: json().$type<ImportOptions>().notNull(),
  /** Null once the job has ended. */
  fileBytes: bytea(),
  status: text().$type<ImportJob['status']>().notNull().default('previewing'),
  /** The moderator accepted the preview's `droppedCount`. */
  isForced: boolean().notNull().default(false),
  matchDecisions: json().$type<MatchDecision[]>().notNull().default([]),
  /** The runs that have started in the current status. */
  attemptCount: integer().notNull().default(0),
  progressPercent: integer().notNull().default(0),
  result: json().$type<ImportJob['result']>(),
  failure: json().$type<ImportJob['failure']>(),
  /** The time of the upload, and then of the confirmation. */
  queuedAt: isoTimestamp().notNull(),
});
