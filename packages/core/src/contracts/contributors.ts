import { z } from 'zod';
import { userSchema } from '../domain/accounts';
import { activitySignalSchema, roadEventIdSchema, voteTypeSchema } from '../domain/road-events';
import { uuidSchema } from '../lib/schemas';
import { reasonSchema } from '../lib/text';
import { timestampSchema } from '../lib/time';
import { defineRoute } from './api';

/** The size of a list, and of the group that one action can take. */
export const MAX_CONTRIBUTOR_COUNT = 200;

export const contributorKeySchema = z.string().regex(/^[0-9a-f]{32}$/);

/** The author of road reports and votes: all accounts of one mailbox, or one deleted account. */
const contributorSchema = z.object({
  key: contributorKeySchema,
  /** Oldest first. Empty for a deleted account, whose `key` is random and expires after 7 days. */
  members: z.array(
    userSchema.pick({ id: true, email: true, createdAt: true, suspensionReason: true }),
  ),
  /** Those that no moderator has handled. */
  signals: z.array(activitySignalSchema),
  /** Each count covers the last 7 days. */
  reportCount: z.int(),
  confirmationCount: z.int(),
  goneVoteCount: z.int(),
  /** Present in the list of one event. A vote takes precedence over a report. */
  contribution: z
    .object({ type: z.enum(['report', ...voteTypeSchema.options]), time: timestampSchema })
    .optional(),
});
export type Contributor = z.infer<typeof contributorSchema>;

const contributorListSchema = z.object({
  contributors: z.array(contributorSchema),
  totalCount: z.int(),
});

/** A member stands for their whole mailbox. */
const groupSchema = z.object({
  keys: z.array(contributorKeySchema).max(MAX_CONTRIBUTOR_COUNT).optional(),
  memberIds: z.array(uuidSchema).max(MAX_CONTRIBUTOR_COUNT).optional(),
});
export type ContributorGroup = z.infer<typeof groupSchema>;

export const contributorRoutes = {
  listUnusualActivity: defineRoute({
    method: 'GET',
    path: '/moderation/unusual-activity',
    summary: 'List the contributors with unusual activity, newest first',
    access: 'moderator',
    response: contributorListSchema,
  }),
  listEventContributors: defineRoute({
    method: 'GET',
    path: '/moderation/road-events/:id/contributors',
    summary: 'List who reported and voted on an event, "gone" votes first and then newest first',
    access: 'moderator',
    params: z.object({ id: roadEventIdSchema }),
    response: contributorListSchema,
  }),
  acceptActivity: defineRoute({
    method: 'POST',
    path: '/moderation/contributors/accept',
    summary: 'Accept the unusual activity of contributors, which mutes its signals for 30 days',
    access: 'moderator',
    body: groupSchema.pick({ keys: true }).required(),
  }),
  /** Problem code: `item-changed`, if any of the group has been deleted or has expired. */
  undoContributions: defineRoute({
    method: 'POST',
    path: '/moderation/contributors/undo',
    summary: 'Withdraw the unreviewed reports, the votes and the pending submissions of a group',
    access: 'moderator',
    body: groupSchema.extend({ reason: reasonSchema, shouldSuspend: z.boolean() }),
  }),
};
