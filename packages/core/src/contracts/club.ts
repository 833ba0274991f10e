import { z } from 'zod';
import {
  cardProgramContentSchema,
  cardProgramSchema,
  cardRequestContentSchema,
  cardRequestDecisionSchema,
  cardRequestSchema,
} from '../domain/club';
import {
  changeVersionSchema,
  expectedVersionSchema,
  idParamsSchema,
  itemVersionsSchema,
  uuidSchema,
} from '../lib/schemas';
import { defineRoute } from './api';
import { defineFeedRoute } from './feeds';
import { pageQuerySchema, pageSchema } from './paging';

const moderatedProgramSchema = cardProgramSchema.extend({ version: z.string() });
export type ModeratedCardProgram = z.infer<typeof moderatedProgramSchema>;

export const cardProgramRoutes = {
  listChanges: defineFeedRoute('card-programs', 'public', cardProgramSchema),
  listPrograms: defineRoute({
    method: 'GET',
    path: '/moderation/card-programs',
    summary: 'List the card programmes by name, without the caching of the feed',
    access: 'moderator',
    response: z.object({ programs: z.array(moderatedProgramSchema) }),
  }),
  /** Problem code: `record-changed`. */
  saveProgram: defineRoute({
    method: 'PUT',
    path: '/moderation/card-programs/:id',
    summary: 'Create or edit a card programme',
    access: 'moderator',
    params: idParamsSchema,
    body: cardProgramContentSchema.extend({ expectedVersion: expectedVersionSchema }),
  }),
  deleteProgram: defineRoute({
    method: 'DELETE',
    path: '/moderation/card-programs/:id',
    summary: 'Delete a card programme and remove it from the listings that accept it',
    access: 'moderator',
    params: idParamsSchema,
  }),
};

const requestFilterSchema = pageQuerySchema.extend({
  /** Omitted: the open requests. */
  status: cardRequestSchema.shape.status.exclude(['requested']).optional(),
});
export type CardRequestFilter = z.infer<typeof requestFilterSchema>;

const moderatedRequestSchema = cardRequestSchema.extend({ email: z.string(), version: z.string() });
export type ModeratedCardRequest = z.infer<typeof moderatedRequestSchema>;

const ownRequestsSchema = z.object({
  requests: z.array(cardRequestSchema),
  versions: itemVersionsSchema,
});

export const cardRequestRoutes = {
  /** Problem codes: `card-request-open`, `already-decided`. */
  createRequest: defineRoute({
    method: 'POST',
    path: '/card-requests',
    summary: 'Request a discount card, or correct the open request with this id',
    access: 'member',
    body: cardRequestContentSchema.extend({ id: uuidSchema, version: changeVersionSchema }),
    response: ownRequestsSchema.extend({
      /** Absent only if `version` is older than the cancellation of the request. */
      request: cardRequestSchema.optional(),
    }),
  }),
  /** Problem code: `already-decided`. */
  cancelRequest: defineRoute({
    method: 'DELETE',
    path: '/card-requests/:id',
    summary: 'Cancel the open card request of the caller, and erase its address',
    access: 'member',
    params: idParamsSchema,
    query: z.object({
      version: z.coerce.number<number>().pipe(changeVersionSchema.unwrap()).optional(),
    }),
    response: ownRequestsSchema,
  }),
  listOwnRequests: defineRoute({
    method: 'GET',
    path: '/card-requests',
    summary: 'List the card requests of the caller, newest first',
    access: 'member',
    response: ownRequestsSchema,
  }),
  listRequests: defineRoute({
    method: 'GET',
    path: '/moderation/card-requests',
    summary: 'Search the open card requests, oldest first, or the decided ones, newest first',
    access: 'moderator',
    query: requestFilterSchema,
    response: pageSchema.extend({ requests: z.array(moderatedRequestSchema) }),
  }),
  /** A write, because an export of postal addresses is audited. */
  exportRequests: defineRoute({
    method: 'POST',
    path: '/moderation/card-requests/exports',
    summary: 'Get every matching card request',
    access: 'moderator',
    body: requestFilterSchema.omit({ offset: true }),
    response: z.object({ requests: z.array(moderatedRequestSchema) }),
  }),
  /** Problem codes: `already-decided`, `item-changed`, `card-number-in-use`, `unknown-card-program`. */
  decideRequest: defineRoute({
    method: 'POST',
    path: '/moderation/card-requests/:id/decision',
    summary: 'Mark a card request as sent, or reject it',
    access: 'moderator',
    params: idParamsSchema,
    body: cardRequestDecisionSchema,
  }),
};
