import { z } from 'zod';
import { placeIdSchema, placeSchema } from '../domain/places';
import { defineRoute } from './api';
import { defineFeedRoute } from './feeds';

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
  listFormerPlaces: defineRoute({
    method: 'GET',
    path: '/account/former-places',
    summary: "List the live listings that another member's claim took over from the caller",
    access: 'member',
    response: z.object({ places: z.array(placeSchema) }),
  }),
  dismissFormerPlace: defineRoute({
    method: 'DELETE',
    path: '/account/former-places/:id',
    summary: 'Stop listing a removed or taken-over place, until it returns to the caller',
    access: 'member',
    params: z.object({ id: placeIdSchema }),
  }),
};
