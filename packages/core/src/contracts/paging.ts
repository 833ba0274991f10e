import { z } from 'zod';

export const PAGE_SIZE = 50;
/** Bounds the cost of `totalCount` in a list that grows without limit, such as the audit log. */
export const MAX_TOTAL_COUNT = 100_000;

/** Selects `PAGE_SIZE` rows of a searchable list. */
export const pageQuerySchema = z.object({
  /** Every word must occur, whatever its case and accents. */
  search: z.string().trim().max(100).optional(),
  offset: z.coerce.number<number>().int().min(0).max(1_000_000).optional(),
});

/** The response to a `pageQuerySchema`. Each route extends it with its array of rows. */
export const pageSchema = z.object({
  hasMore: z.boolean(),
  /** Absent if more than `MAX_TOTAL_COUNT` rows match. */
  totalCount: z.int().optional(),
});
export type Page = z.infer<typeof pageSchema>;
