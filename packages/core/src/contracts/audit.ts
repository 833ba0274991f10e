import { z } from 'zod';
import { timestampSchema } from '../lib/time';
import { defineRoute } from './api';
import { pageQuerySchema, pageSchema } from './paging';

const auditTargetTypeSchema = z.enum([
  'submission',
  'road-event',
  'fixed-camera',
  'place',
  'promotion',
  'parking-zone',
  'swapped-day',
  'calendar-year',
  'card-request',
  'card-program',
  'import',
  'member',
]);
export type AuditTargetType = z.infer<typeof auditTargetTypeSchema>;

const auditEntrySchema = z.object({
  id: z.int(),
  /** Null for a command line action, and after the actor's account is deleted. */
  actorEmail: z.string().nullable(),
  /** `<target type>.<verb>` */
  action: z.string(),
  /** Empty once the member whom the action concerned has deleted their account. */
  targetId: z.string(),
  targetName: z.string().nullable(),
  reason: z.string().nullable(),
  details: z.record(z.string(), z.unknown()).nullable(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditRoutes = {
  listEntries: defineRoute({
    method: 'GET',
    path: '/moderation/audit-entries',
    summary: 'Search the actions of moderators by actor, target or reason, newest first',
    access: 'moderator',
    query: pageQuerySchema.extend({ targetType: auditTargetTypeSchema.optional() }),
    response: pageSchema.extend({ entries: z.array(auditEntrySchema) }),
  }),
};
