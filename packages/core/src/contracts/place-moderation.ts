import { z } from 'zod';
import { userSchema } from '../domain/accounts';
import { placeCategorySchema, placeContentSchema, placeIdSchema } from '../domain/places';
import { expectedVersionSchema } from '../lib/schemas';
import { reasonSchema } from '../lib/text';
import { defineRoute } from './api';
import { pageQuerySchema, pageSchema } from './paging';
import { managedPlaceSchema } from './places';

const placeParamsSchema = z.object({ id: placeIdSchema });

const moderatedPlaceSchema = managedPlaceSchema.extend({
  owner: userSchema.pick({ id: true, email: true }).nullable(),
  /** The owner got the place by a claim, which can be revoked. */
  isClaimed: z.boolean(),
});
export type ModeratedPlace = z.infer<typeof moderatedPlaceSchema>;

export const placeModerationRoutes = {
  searchPlaces: defineRoute({
    method: 'GET',
    path: '/moderation/places',
    summary: 'Search places by name, brand or address, most recently edited first',
    access: 'moderator',
    query: pageQuerySchema.extend({
      /** `event` selects the dated events and notices of every category. */
      category: z.enum([...placeCategorySchema.options, 'event']).optional(),
      ownerId: z.uuid().optional(),
      /** Omitted: the live places. */
      status: z.literal('removed').optional(),
    }),
    response: pageSchema.extend({ places: z.array(moderatedPlaceSchema) }),
  }),
  getPlace: defineRoute({
    method: 'GET',
    path: '/moderation/places/:id',
    summary: 'Get the current version of a place',
    access: 'moderator',
    params: placeParamsSchema,
    response: moderatedPlaceSchema.pick({ place: true }).extend({ version: z.string() }),
  }),
  /** Problem codes: `record-changed`, `already-ended`, `unknown-photo`, `unknown-card-program`. */
  savePlace: defineRoute({
    method: 'PUT',
    path: '/moderation/places/:id',
    summary: 'Create or edit a place, a car park tariff, an event or a cycling notice',
    access: 'moderator',
    params: placeParamsSchema,
    body: placeContentSchema.safeExtend({ expectedVersion: expectedVersionSchema }),
  }),
  /** Problem code: `already-decided`. */
  removePlace: defineRoute({
    method: 'PUT',
    path: '/moderation/places/:id/removal',
    summary: 'Remove a place from the public data',
    access: 'moderator',
    params: placeParamsSchema,
    body: z.object({ reason: reasonSchema }),
  }),
  /** Problem code: `already-decided`. */
  restorePlace: defineRoute({
    method: 'DELETE',
    path: '/moderation/places/:id/removal',
    summary: 'Publish a removed place again',
    access: 'moderator',
    params: placeParamsSchema,
  }),
  /** Problem code: `already-decided`. */
  revokeClaim: defineRoute({
    method: 'POST',
    path: '/moderation/places/:id/claim-revocations',
    summary: 'Undo the approved claim by which ownerId holds a place',
    access: 'moderator',
    params: placeParamsSchema,
    body: z.object({ ownerId: z.uuid(), reason: reasonSchema }),
  }),
};
