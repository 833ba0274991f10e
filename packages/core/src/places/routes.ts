import { z } from 'zod';
import { defineRoute } from '../api';
import { defineFeedRoute } from '../feeds';
import { placeSchema } from './place';

export const placeIdSchema = z.string().min(1).max(200);

/** A place as its owner and moderators see it. */
export const managedPlaceSchema = z.object({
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
