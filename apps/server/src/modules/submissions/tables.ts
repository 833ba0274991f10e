import type { Submission, SubmissionType } from '@guide/core/submissions';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createUserReference, isoTimestamp } from '../../infrastructure/database/columns';

export const submissions = pgTable(
  'submissions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of arrival. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    /** Null for a road review that votes opened, or whose reporter deleted their account. */
    authorId: createUserReference('cascade'),
    type: text().$type<SubmissionType>().notNull(),
    /** The existing place or road event that `content` refers to. */
    subjectId: text(),
    content: jsonb().$type<Submission['content']>().notNull(),
    title: text().notNull(),
    status: text().$type<Submission['status']>().notNull().default('pending'),
    reason: text(),
    /** A withdrawn row is hidden but kept, so that a late retry cannot create it again. */
    isWithdrawn: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index().on(table.authorId),
    index().on(table.subjectId),
    index()
      .on(table.sequence)
      .where(sql`status = 'pending' AND NOT is_withdrawn`),
  ],
);

export type SubmissionRow = typeof submissions.$inferSelect;
