import { z } from 'zod';
import { userSchema } from '../domain/accounts';
import { idParamsSchema } from '../lib/schemas';
import { reasonSchema } from '../lib/text';
import { defineRoute } from './api';
import { pageQuerySchema, pageSchema } from './paging';

const memberResponseSchema = z.object({ member: userSchema });

export const memberRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/moderation/members',
    summary: 'List a page of members, newest first, searched by address and name',
    access: 'moderator',
    query: pageQuerySchema.extend({
      memberId: z.uuid().optional(),
      status: z.literal('suspended').optional(),
    }),
    response: pageSchema.extend({ members: z.array(userSchema) }),
  }),
  suspendMember: defineRoute({
    method: 'POST',
    path: '/moderation/members/:id/suspension',
    summary: "Suspend a member's mailbox, and withdraw its unreviewed reports and its votes",
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: memberResponseSchema,
  }),
  reinstateMember: defineRoute({
    method: 'DELETE',
    path: '/moderation/members/:id/suspension',
    summary: "Lift the suspension of a member's mailbox",
    access: 'moderator',
    params: idParamsSchema,
    response: memberResponseSchema,
  }),
};
