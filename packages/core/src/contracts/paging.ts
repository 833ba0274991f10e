import { z } from 'zod';

export const PAGE_SIZE = 50;

/** Selects `PAGE_SIZE` rows of a searchable list. */
export const pageQuerySchema = z.object({
  /** Every word must occur, whatever its case and accents. */
  search: z.string().trim().max(100).optional(),
  offset: z.coerce.number<number>().int().min(0).max(1_000_000).optional(),
});
