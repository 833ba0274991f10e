import { z } from 'zod';
import { timestampSchema } from '../../lib/time';
import type { PartialResponse } from '../api';

/**
 * A page of a public feed ends once its records reach this JSON length. A phone parses a page in
 * one task, on the thread that also runs the alerts.
 */
export const FEED_PAGE_JSON_LENGTH = 256 * 1024;

/** A position in a change feed. Revisions are comparable only within one `epoch`. */
export const feedCursorSchema = z.object({
  epoch: z.string(),
  revision: z.int().min(0),
  /** The app version that skipped a record up to `revision`. Any other one reads a snapshot. */
  skippedByVersion: z.string().optional(),
});
export type FeedCursor = z.infer<typeof feedCursorSchema>;

export interface FeedChanges<TRecord> extends FeedCursor {
  /** The changes replace the client's records instead of amending them. */
  isReset: boolean;
  upserts: TRecord[];
  deletedIds: string[];
  /** The records that exist in a form which this build cannot parse. Absent when there are none. */
  skippedIds?: string[];
  /** The server has not reached its database since this instant, so later changes are missing. */
  staleSince?: string;
}

/** Only the first page of a reset has `isReset`. */
export type FeedPage<TRecord> = z.output<ReturnType<typeof createFeedPageSchema<TRecord>>> &
  PartialResponse;

export const feedQuerySchema = z.object({
  sinceRevision: z.coerce.number<number>().int().min(0),
  epoch: z.string().max(64).optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export function createFeedPageSchema<TRecord>(recordSchema: z.ZodType<TRecord>) {
  return z.object({
    epoch: z.string(),
    revision: z.int().min(0),
    isReset: z.boolean(),
    upserts: z.array(recordSchema),
    deletedIds: z.array(z.string()),
    hasMore: z.boolean(),
    staleSince: timestampSchema.optional(),
  });
}
