import type { z } from 'zod';
import { defineRoute, type AccessRule } from '../api';
import { createFeedPageSchema, feedQuerySchema } from './feed-page';

export function defineFeedRoute<TRecord, TAccess extends AccessRule>(
  feedName: string,
  access: TAccess,
  recordSchema: z.ZodType<TRecord>,
) {
  return defineRoute({
    method: 'GET',
    path: `/${feedName}/changes`,
    summary: `List changes of ${feedName} after a revision`,
    access,
    query: feedQuerySchema,
    response: createFeedPageSchema(recordSchema),
  });
}

export type PublicFeedRoute<TRecord> = ReturnType<typeof defineFeedRoute<TRecord, 'public'>>;
