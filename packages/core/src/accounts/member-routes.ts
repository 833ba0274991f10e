import { z } from 'zod';
import { defineRoute } from '../api';
import { reasonSchema } from '../text';
import { userSchema } from './user';

const memberParamsSchema = z.object({ id: z.uuid() });
const memberResponseSchema = z.object({ member: userSchema });

export const memberRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/moderation/members',
    summary: 'List the newest 100 members whose id, address or name contains a text',
    access: 'moderator',
    query: z
      .object({ search: z.string().trim().max(254), status: z.literal('suspended') })
      .partial(),
    response: z.object({ members: z.array(userSchema) }),
  }),
  suspendMember: defineRoute({
    method: 'POST',
    path: '/moderation/members/:id/suspension',
    summary: 'Suspend a member and withdraw their unreviewed reports and their votes',
    access: 'moderator',
    params: memberParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: memberResponseSchema,
  }),
  reinstateMember: defineRoute({
    method: 'DELETE',
    path: '/moderation/members/:id/suspension',
    summary: 'Lift the suspension of a member',
    access: 'moderator',
    params: memberParamsSchema,
    response: memberResponseSchema,
  }),
};
