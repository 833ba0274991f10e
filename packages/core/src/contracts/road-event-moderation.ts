import { z } from 'zod';
import { userSchema } from '../domain/accounts';
import {
  cameraSubtypeSchema,
  cameraTypeSchema,
  roadEventReportFieldsSchema,
  roadEventIdSchema,
  roadEventSchema,
  roadEventTypeSchema,
} from '../domain/road-events';
import { checkPositionOrder } from '../domain/text-values';
import { expectedVersionSchema } from '../lib/schemas';
import { reasonSchema } from '../lib/text';
import { defineRoute } from './api';
import { contributorKeySchema } from './contributors';
import { pageQuerySchema, pageSchema } from './paging';
import { privateReportSchema } from './road-events';

export const moderatedRoadEventSchema = privateReportSchema.extend({
  /** Null for an imported event, and after the account was deleted. */
  reporter: userSchema.pick({ id: true, email: true, displayName: true }).nullable(),
  /** Its reporter removed or corrected it, so it cannot be restored. */
  isWithdrawn: z.boolean(),
  /** "Gone" votes or their review ended it, so it can be restored. */
  isVotedGone: z.boolean(),
  /** Changes with the status and the fields that a moderator can edit, but not with a vote. */
  version: z.string(),
});
export type ModeratedRoadEvent = z.infer<typeof moderatedRoadEventSchema>;

export const fixedCameraSchema = roadEventReportFieldsSchema
  .pick({ lat: true, lon: true, heading: true, speedLimit: true, note: true })
  .extend({ type: cameraTypeSchema, subtype: cameraSubtypeSchema.optional() })
  .superRefine(checkPositionOrder);
export type FixedCamera = z.infer<typeof fixedCameraSchema>;

const eventFilterSchema = pageQuerySchema
  .extend({
    status: z.enum([...roadEventSchema.shape.status.options, 'planned', 'held', 'votedGone']),
    type: roadEventTypeSchema,
    kind: z.enum(['fixed', 'temporary']),
    reporterId: z.uuid(),
    /** Selects that contributor's reports, and the events on which they voted. */
    contributorKey: contributorKeySchema,
  })
  .partial();
export type RoadEventFilter = z.infer<typeof eventFilterSchema>;

const eventParamsSchema = z.object({ id: roadEventIdSchema });
const eventResponseSchema = z.object({ event: moderatedRoadEventSchema });

export const roadEventModerationRoutes = {
  listEvents: defineRoute({
    method: 'GET',
    path: '/moderation/road-events',
    summary:
      'List a page of all road events and merged reports, newest first, searched by street and settlement',
    access: 'moderator',
    query: eventFilterSchema,
    response: pageSchema.extend({ events: z.array(moderatedRoadEventSchema) }),
  }),
  getEvent: defineRoute({
    method: 'GET',
    path: '/moderation/road-events/:id',
    summary: 'Get a road event with its reporter and note',
    access: 'moderator',
    params: eventParamsSchema,
    response: eventResponseSchema,
  }),
  removeEvent: defineRoute({
    method: 'POST',
    path: '/moderation/road-events/:id/remove',
    summary: 'Remove a road event from the map and the history',
    access: 'moderator',
    params: eventParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: eventResponseSchema,
  }),
  restoreEvent: defineRoute({
    method: 'POST',
    path: '/moderation/road-events/:id/restore',
    summary: 'Undo the removal of a road event or its end by votes, or publish a held report',
    access: 'moderator',
    params: eventParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: eventResponseSchema,
  }),
  /** Problem codes: `record-changed`, `not-fixed-camera`. */
  saveFixedCamera: defineRoute({
    method: 'PUT',
    path: '/moderation/fixed-cameras/:id',
    summary: 'Create or edit a fixed camera, which also approves it',
    access: 'moderator',
    params: roadEventReportFieldsSchema.pick({ id: true }),
    body: fixedCameraSchema.safeExtend({ expectedVersion: expectedVersionSchema }),
    response: eventResponseSchema,
  }),
};
