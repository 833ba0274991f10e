import { z } from 'zod';
import {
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

export const roadEventRoutes = {
  listChanges: defineFeedRoute('road-events', 'public', roadEventSchema),
  listEvents: defineRoute({
    method: 'GET',
    path: '/road-events',
    summary: 'List the events that were active, or are planned, at an instant',
    access: 'public',
    query: z.object({ activeAt: timestampSchema }),
    response: z.object({ events: z.array(roadEventSchema), isTruncated: z.boolean() }),
  }),
  getEvent: defineRoute({
    method: 'GET',
    path: '/road-events/:id',
    summary: 'Get an active, planned or expired event',
    access: 'public',
    params: eventParamsSchema,
    response: eventResponseSchema,
  }),
  /** Problems: `report-limit-reached` (429), `outside-coverage` and `invalid-period` (422). */
  createReport: defineRoute({
    method: 'POST',
    path: '/road-events',
    summary: 'Report an event. A duplicate or a retry returns the existing event with status 200',
    access: 'member',
    body: roadEventReportSchema,
    response: eventResponseSchema,
    successStatuses: [201, 200],
  }),
  /** Problems: `event-not-active` (409). */
  setVote: defineRoute({
    method: 'PUT',
    path: '/road-events/:id/vote',
    summary: 'Set or change the vote of the caller',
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
    summary: 'List the newest 100 events of the caller, with the reason of each removal',
    access: 'member',
    response: z.object({
      events: z.array(roadEventSchema.extend({ removalReason: z.string().optional() })),
    }),
  }),
};
