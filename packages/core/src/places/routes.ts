import { z } from 'zod';
import { defineRoute } from '../api';
import { defineFeedRoute } from '../feeds';
import { reasonSchema } from '../text';
import { placeContentSchema } from './listing';
import { placeCategorySchema, placeSchema } from './place';

export const placeIdSchema = z.string().min(1).max(200);
const placeParamsSchema = z.object({ id: placeIdSchema });

/** A place as its owner and moderators see it. */
const managedPlaceSchema = z.object({
  place: placeSchema,
  status: z.enum(['live', 'removed']),
  removalReason: z.string().optional(),
});
export type ManagedPlace = z.infer<typeof managedPlaceSchema>;

export const placeRoutes = {
  listChanges: defineFeedRoute('places', 'public', placeSchema),
  listOwnPlaces: defineRoute({
    method: 'GET',
    path: '/account/places',
    summary: 'List the listings that the caller owns',
    access: 'member',
    response: z.object({ places: z.array(managedPlaceSchema) }),
  }),
};

export const placeModerationRoutes = {
  searchPlaces: defineRoute({
    method: 'GET',
    path: '/moderation/places',
    summary: 'Search places by name, address or id, most recently changed first',
    access: 'moderator',
    query: z.object({
      search: z.string().max(200).optional(),
      category: placeCategorySchema.optional(),
      status: managedPlaceSchema.shape.status.default('live'),
    }),
    response: z.object({ places: z.array(managedPlaceSchema), hasMore: z.boolean() }),
  }),
  savePlace: defineRoute({
    method: 'PUT',
    path: '/moderation/places/:id',
    summary: 'Create or edit a place, a car park tariff, an event or a cycling notice',
    access: 'moderator',
    params: placeParamsSchema,
    body: placeContentSchema,
  }),
  removePlace: defineRoute({
    method: 'PUT',
    path: '/moderation/places/:id/removal',
    summary: 'Remove a place from the public data',
    access: 'moderator',
    params: placeParamsSchema,
    body: z.object({ reason: reasonSchema }),
  }),
  restorePlace: defineRoute({
    method: 'DELETE',
    path: '/moderation/places/:id/removal',
    summary: 'Publish a removed place again',
    access: 'moderator',
    params: placeParamsSchema,
  }),
};
