import { z } from 'zod';
import { userSchema } from '../accounts';
import { defineRoute } from '../api';
import { placeSchema } from '../places';
import { moderatedRoadEventSchema } from '../road-events';
import { reasonSchema } from '../text';
import { timestampSchema } from '../time';
import { SUBMISSION_TYPES, submissionContentSchema, submissionSchema } from './submission';

const submissionParamsSchema = z.object({ id: z.uuid() });

export const submissionRoutes = {
  /**
   * A new revision or claim replaces the caller's previous pending or rejected one for that place.
   * Problem codes: `not-found`, `not-owner`, `already-owner`, `advertising-not-allowed`,
   * `already-ended`, `unknown-photo`, `unknown-card-program`, `submission-limit-reached`.
   */
  createSubmission: defineRoute({
    method: 'POST',
    path: '/submissions',
    summary: 'Send a place, event, listing, revision, claim, promotion or report to moderation',
    access: 'member',
    body: z.object({
      id: z.uuid(),
      content: submissionContentSchema,
      /** A pending or rejected submission of the caller that this one corrects. */
      replacesId: z.uuid().optional(),
    }),
    response: z.object({ submission: submissionSchema }),
  }),
  listSubmissions: defineRoute({
    method: 'GET',
    path: '/submissions',
    summary: 'List the submissions of the caller, newest first',
    access: 'member',
    response: z.object({ submissions: z.array(submissionSchema) }),
  }),
  /** Problem code: `already-decided`. */
  withdrawSubmission: defineRoute({
    method: 'DELETE',
    path: '/submissions/:id',
    summary: 'Withdraw a pending submission of the caller, or dismiss a rejected one',
    access: 'member',
    params: submissionParamsSchema,
  }),
};

const submissionTypeSchema = z.enum(SUBMISSION_TYPES);

const queueItemSchema = submissionSchema.extend({
  author: userSchema.pick({ id: true, email: true, displayName: true }).optional(),
  /** The current state of the place or road event that the item refers to. */
  place: placeSchema.optional(),
  roadEvent: moderatedRoadEventSchema.omit({ reporter: true }).optional(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

const decisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({ status: z.literal('rejected'), reason: reasonSchema }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const moderationRoutes = {
  listQueue: defineRoute({
    method: 'GET',
    path: '/moderation/queue',
    summary: 'List the oldest pending items and count all of them by type',
    access: 'moderator',
    query: z.object({ type: submissionTypeSchema.optional() }),
    response: z.object({
      items: z.array(queueItemSchema),
      counts: z.partialRecord(submissionTypeSchema, z.int()),
    }),
  }),
  /** Problem code: `already-decided`. */
  decideItem: defineRoute({
    method: 'POST',
    path: '/moderation/queue/:id/decision',
    summary: 'Approve or reject a pending item',
    access: 'moderator',
    params: submissionParamsSchema,
    body: decisionSchema,
  }),
  listAuditEntries: defineRoute({
    method: 'GET',
    path: '/moderation/audit-entries',
    summary: 'List the actions of moderators, newest first',
    access: 'moderator',
    query: z.object({ beforeId: z.coerce.number<number>().int().positive().optional() }),
    response: z.object({
      entries: z.array(
        z.object({
          id: z.int(),
          /** Null for a command line action, and after the actor's account is deleted. */
          actorEmail: z.string().nullable(),
          action: z.string(),
          targetId: z.string(),
          reason: z.string().nullable(),
          details: z.record(z.string(), z.unknown()).nullable(),
          createdAt: timestampSchema,
        }),
      ),
      hasMore: z.boolean(),
    }),
  }),
};
