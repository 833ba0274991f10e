import { z } from 'zod';

/** A position in a change feed. Revisions are comparable only within one `epoch`. */
export interface FeedCursor {
  epoch: string;
  revision: number;
}

export interface FeedChanges<TRecord> extends FeedCursor {
  /** The changes replace the client's records instead of amending them. */
  isReset: boolean;
  upserts: TRecord[];
  deletedIds: string[];
}

/** Only the first page of a reset has `isReset`. */
export interface FeedPage<TRecord> extends FeedChanges<TRecord> {
  hasMore: boolean;
}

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
  });
}
