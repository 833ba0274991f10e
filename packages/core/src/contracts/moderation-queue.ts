import { z } from 'zod';
import { userSchema } from '../domain/accounts';
import { placeSchema } from '../domain/places';
import { SUBMISSION_TYPES, submissionSchema } from '../domain/submissions';
import { idParamsSchema } from '../lib/schemas';
import { reasonSchema } from '../lib/text';
import { defineRoute } from './api';
import { pageQuerySchema, pageSchema } from './paging';
import { moderatedRoadEventSchema } from './road-event-moderation';

const submissionTypeSchema = z.enum(SUBMISSION_TYPES);

/** Its `content` is what an approval would publish now. */
const queueItemSchema = submissionSchema.extend({
  author: userSchema.pick({ id: true, email: true, language: true }).optional(),
  /** The current state of the place or road event that the item refers to. */
  place: placeSchema.extend({ isLive: z.boolean() }).optional(),
  roadEvent: moderatedRoadEventSchema.omit({ reporter: true }).optional(),
  /** Changes whenever an input of the decision changes. */
  version: z.string(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

const decisionSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('approved'),
    /** The `version` of the item that the moderator saw. */
    expectedVersion: z.string().max(100).optional(),
  }),
  z.object({ status: z.literal('rejected'), reason: reasonSchema }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const moderationRoutes = {
  listQueue: defineRoute({
    method: 'GET',
    path: '/moderation/queue',
    summary: 'Search the pending items by title or author, oldest first',
    access: 'moderator',
    query: pageQuerySchema.extend({ type: submissionTypeSchema.optional() }),
    response: pageSchema.extend({
      items: z.array(queueItemSchema),
      /** All pending items, whatever the query. */
      counts: z.partialRecord(submissionTypeSchema, z.int()),
    }),
  }),
  /** Problem codes: `already-decided`, `item-changed`, and those of `createSubmission`. */
  decideItem: defineRoute({
    method: 'POST',
    path: '/moderation/queue/:id/decision',
    summary: 'Approve or reject a pending item',
    access: 'moderator',
    params: idParamsSchema,
    body: decisionSchema,
  }),
};
