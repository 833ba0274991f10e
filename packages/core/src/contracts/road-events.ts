import { z } from 'zod';
import {
  holdReasonSchema,
  roadEventReportSchema,
  roadEventVoteSchema,
  voteTypeSchema,
  roadEventIdSchema,
  roadEventSchema,
} from '../domain/road-events';
import { timestampSchema } from '../lib/time';
import { defineRoute } from './api';
import { defineFeedRoute } from './feeds';

const eventParamsSchema = z.object({ id: roadEventIdSchema });
const eventResponseSchema = z.object({ event: roadEventSchema });
/** Present if the report is not public. Its `status` is then `removed`. */
const optionalHoldReasonSchema = holdReasonSchema.optional().catch(undefined);

/** One report as its reporter and moderators see it, with its own period and, for every type, its note. */
export const privateReportSchema = roadEventSchema.omit({ parts: true }).extend({
  /** The event that it duplicates. Absent when `id` is the event's own. */
  mergedIntoId: z.string().optional(),
  /** The end that the reporter stated. */
  requestedValidTo: timestampSchema.optional(),
  removalReason: z.string().optional(),
  holdReason: optionalHoldReasonSchema,
});
export type PrivateReport = z.infer<typeof privateReportSchema>;

export const roadEventRoutes = {
  listChanges: defineFeedRoute('road-events', 'public', roadEventSchema),
  listEvents: defineRoute({
    method: 'GET',
    path: '/road-events',
    summary: 'List the events that were active, or are planned, at an instant',
    access: 'public',
    query: z.object({
      activeAt: timestampSchema,
      /** Also lists the events that start within this long after `activeAt`. */
      windowSeconds: z.coerce.number<number>().int().min(1).max(60).optional(),
    }),
    response: z.object({ events: z.array(roadEventSchema), isTruncated: z.boolean() }),
  }),
  getEvent: defineRoute({
    method: 'GET',
    path: '/road-events/:id',
    summary:
      'Get an active, planned or expired event, by its id or that of a report merged into it',
    access: 'public',
    params: eventParamsSchema,
    response: eventResponseSchema,
  }),
  /**
   * Problems: `report-limit-reached` (429), `outside-coverage` and `invalid-period` (422), and
   * `already-decided` (409) if `replacesId` was approved or removed.
   */
  createReport: defineRoute({
    method: 'POST',
    path: '/road-events',
    summary: 'Report an event. A duplicate or a retry returns the existing event with status 200',
    access: 'member',
    body: roadEventReportSchema,
    response: eventResponseSchema.extend({
      /** The caller had already reported the event, so this report is no confirmation. */
      isRepeat: z.literal(true).optional(),
      holdReason: optionalHoldReasonSchema,
    }),
    successStatuses: [201, 200],
  }),
  /** Problems: `event-not-active` (409), `vote-limit-reached` (429). */
  setVote: defineRoute({
    method: 'PUT',
    path: '/road-events/:id/vote',
    summary: "Set or change the vote of the caller's mailbox",
    access: 'member',
    params: eventParamsSchema,
    body: roadEventVoteSchema,
    response: eventResponseSchema,
  }),
  getVote: defineRoute({
    method: 'GET',
    path: '/road-events/:id/vote',
    summary: 'Get the vote of the caller, and whether they reported the event',
    access: 'member',
    params: eventParamsSchema,
    response: z.object({ voteType: voteTypeSchema.nullable(), isReporter: z.boolean() }),
  }),
  listOwnEvents: defineRoute({
    method: 'GET',
    path: '/account/road-events',
    summary: 'List the newest 100 reports of the caller, with the confirmations that each earned',
    access: 'member',
    response: z.object({ events: z.array(privateReportSchema) }),
  }),
  /** Problems: `already-decided` (409) for an approved report. An unknown `id` changes nothing. */
  withdrawReport: defineRoute({
    method: 'DELETE',
    path: '/account/road-events/:id',
    summary: "Withdraw a report of the caller. Other members' reports of the event stay",
    access: 'member',
    params: eventParamsSchema,
  }),
};
