import type { User } from '@guide/core/accounts';
import { memberRoutes } from '@guide/core/contracts/members';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { recordAuditEntry } from '../../infrastructure/audit';
import { matchSearchWords, selectPage } from '../../infrastructure/database';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { setSuspension, withdrawContributions } from './suspensions';
import { USER_SEARCH_COLUMNS, users } from './tables';
import { convertToUser, lockMailboxes } from './users';

/** A `null` reason ends the suspension. */
function changeSuspension(
  { userId, actorId, reason }: { userId: string; actorId: string; reason: string | null },
  context: ServerContext,
): Promise<User> {
  const { database, clock } = context;
  const isSuspension = reason !== null;
  return database.transaction(async (transaction) => {
    const accounts = await lockMailboxes(transaction, { userIds: [userId], mailboxKeys: [] });
    const user = accounts.find(({ id }) => id === userId);
    if (!user) throw createNotFoundError('Member', userId);
    if (isSuspension && user.role === 'moderator') {
      throw new ProblemError(409, 'member-is-moderator', `Member ${userId} has the role moderator`);
    }
    if (isSuspension === (user.suspendedAt !== null)) {
      throw new ProblemError(409, 'already-decided', `isSuspended is already ${isSuspension}`);
    }

    await setSuspension(transaction, { accounts, reason }, context);
    if (isSuspension) {
      const userIds = accounts.map(({ id }) => id);
      const contributorKeys = [user.mailboxKey];
      await withdrawContributions(transaction, { userIds, contributorKeys, reason }, context);
    }
    const action = isSuspension ? 'member.suspend' : 'member.reinstate';
    await recordAuditEntry(transaction, { actorId, action, targetId: userId, reason }, clock);
    return convertToUser({ ...user, suspensionReason: reason });
  });
}

export function registerMemberRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.registerRoute(memberRoutes.listMembers, async ({ query }) => {
    const isMatch = and(
      query.memberId === undefined ? undefined : eq(users.id, query.memberId),
      query.status && isNotNull(users.suspendedAt),
      matchSearchWords(query.search, USER_SEARCH_COLUMNS),
    );
    const matches = database.select().from(users).where(isMatch);
    const order = [desc(users.createdAt), users.id];
    const { rows, ...page } = await selectPage(database, matches, order, query.offset);
    return { ...page, members: rows.map(convertToUser) };
  });

  router.registerRoute(memberRoutes.suspendMember, async ({ params, body, caller }) => ({
    member: await changeSuspension(
      { userId: params.id, actorId: caller.id, reason: body.reason },
      context,
    ),
  }));

  router.registerRoute(memberRoutes.reinstateMember, async ({ params, caller }) => ({
    member: await changeSuspension(
      { userId: params.id, actorId: caller.id, reason: null },
      context,
    ),
  }));
}
