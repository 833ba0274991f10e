import { z } from 'zod';
import { defineRoute } from '../api';
import { defineFeedRoute } from '../feeds';
import { cardProgramContentSchema, cardProgramSchema } from './card-program';
import {
  cardRequestContentSchema,
  cardRequestDecisionSchema,
  cardRequestSchema,
} from './card-request';

const idParamsSchema = z.object({ id: z.uuid() });

export const cardProgramRoutes = {
  listChanges: defineFeedRoute('card-programs', 'public', cardProgramSchema),
  listPrograms: defineRoute({
    method: 'GET',
    path: '/moderation/card-programs',
    summary: 'List the card programmes by name, without the caching of the feed',
    access: 'moderator',
    response: z.object({ programs: z.array(cardProgramSchema) }),
  }),
  saveProgram: defineRoute({
    method: 'PUT',
    path: '/moderation/card-programs/:id',
    summary: 'Create or edit a card programme',
    access: 'moderator',
    params: idParamsSchema,
    body: cardProgramContentSchema,
  }),
  deleteProgram: defineRoute({
    method: 'DELETE',
    path: '/moderation/card-programs/:id',
    summary: 'Delete a card programme and remove it from the listings that accept it',
    access: 'moderator',
    params: idParamsSchema,
  }),
};

export const cardRequestRoutes = {
  /** Problem code: `card-request-open`. */
  createRequest: defineRoute({
    method: 'POST',
    path: '/card-requests',
    summary: 'Request a discount card',
    access: 'member',
    body: cardRequestContentSchema.extend({ id: z.uuid() }),
    response: z.object({ request: cardRequestSchema }),
  }),
  listOwnRequests: defineRoute({
    method: 'GET',
    path: '/card-requests',
    summary: 'List the card requests of the caller, newest first',
    access: 'member',
    response: z.object({ requests: z.array(cardRequestSchema) }),
  }),
  listRequests: defineRoute({
    method: 'GET',
    path: '/moderation/card-requests',
    summary: 'List the oldest open, or the newest decided, card requests',
    access: 'moderator',
    query: cardRequestSchema.pick({ status: true }),
    response: z.object({
      requests: z.array(cardRequestSchema.extend({ email: z.string() })),
      totalCount: z.int(),
    }),
  }),
  /** Problem code: `already-decided`. */
  decideRequest: defineRoute({
    method: 'POST',
    path: '/moderation/card-requests/:id/decision',
    summary: 'Mark a card request as sent, or reject it',
    access: 'moderator',
    params: idParamsSchema,
    body: cardRequestDecisionSchema,
  }),
};
