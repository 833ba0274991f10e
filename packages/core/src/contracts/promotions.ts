import { z } from 'zod';
import { promotionSchema } from '../domain/promotions';
import { idParamsSchema } from '../lib/schemas';
import { reasonSchema } from '../lib/text';
import { defineRoute } from './api';
import { defineFeedRoute } from './feeds';
import { pageQuerySchema, pageSchema } from './paging';

export const promotionRoutes = {
  listChanges: defineFeedRoute('promotions', 'public', promotionSchema),
  listRecipientCounts: defineRoute({
    method: 'GET',
    path: '/account/promotions',
    summary: "List how many members each of the caller's announced promotions was sent to",
    access: 'member',
    response: z.object({
      promotions: z.array(z.object({ id: z.string(), recipientCount: z.int().min(0) })),
    }),
  }),
  endPromotion: defineRoute({
    method: 'DELETE',
    path: '/promotions/:id',
    summary: "End a live promotion of the caller's listing",
    access: 'member',
    params: idParamsSchema,
  }),
  listPromotions: defineRoute({
    method: 'GET',
    path: '/moderation/promotions',
    summary: 'Search the live promotions by text or shop, those that end soonest first',
    access: 'moderator',
    query: pageQuerySchema,
    response: pageSchema.extend({
      promotions: z.array(promotionSchema.extend({ placeName: z.string() })),
    }),
  }),
  /** Problem code: `already-decided`. */
  removePromotion: defineRoute({
    method: 'PUT',
    path: '/moderation/promotions/:id/removal',
    summary: 'Remove a live promotion',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
  }),
};
