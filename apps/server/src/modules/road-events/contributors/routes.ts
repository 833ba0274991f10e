import {
  contributorRoutes as routes,
  type ContributorGroup,
} from '@guide/core/contracts/contributors';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, sql } from 'drizzle-orm';
import { recordAuditEntry, type NewAuditEntry } from '../../../infrastructure/audit';
import { isAnyOf, type Transaction } from '../../../infrastructure/database';
import { lockFeed } from '../../../infrastructure/feeds';
import { ProblemError, type Router } from '../../../infrastructure/http';
import type { ServerContext } from '../../../server-module';
import { lockMailboxes, setSuspension, withdrawContributions, type UserRow } from '../../accounts';
import { roadEventFeed } from '../road-event-feed';
import { contributorFlags } from '../tables';
import { listEventContributors, listUnusualActivity } from './contributor-lists';
import { FLAG_RETENTION_MS } from './mailbox-set';

interface LockedGroup {
  accounts: UserRow[];
  deletedKeys: string[];
  contributorKeys: string[];
}

/** A deletion changes a contributor's key, so an unknown one rejects instead of being skipped unnoticed. */
async function lockGroup(
  transaction: Transaction,
  { keys = [], memberIds = [] }: ContributorGroup,
): Promise<LockedGroup> {
  const accounts = await lockMailboxes(transaction, { userIds: memberIds, mailboxKeys: keys });
  const deletedAccounts = await transaction
    .select({ key: contributorFlags.key })
    .from(contributorFlags)
    .where(and(isAnyOf(contributorFlags.key, keys), contributorFlags.isDeletedAccount));
  const deletedKeys = deletedAccounts.map(({ key }) => key);
  const contributorKeys = [...accounts.map(({ mailboxKey }) => mailboxKey), ...deletedKeys];
  const knownIds = new Set([...contributorKeys, ...accounts.map(({ id }) => id)]);
  const unknownId = [...keys, ...memberIds].find((id) => !knownIds.has(id));
  if (unknownId)
    throw new ProblemError(409, 'item-changed', `Contributor ${unknownId} is deleted or expired`);
  return { accounts, deletedKeys, contributorKeys };
}

/** Records one entry for each account, and one without a target for all deleted ones. */
async function auditGroup(
  transaction: Transaction,
  { accounts, deletedKeys }: LockedGroup,
  getEntry: (account?: UserRow) => Omit<NewAuditEntry, 'targetId'>,
  clock: Clock,
): Promise<void> {
  const entries = accounts.map((account) => ({ ...getEntry(account), targetId: account.id }));
  if (deletedKeys.length > 0)
    entries.push({ ...getEntry(), targetId: '', details: { accountCount: deletedKeys.length } });
  await Promise.all(entries.map((entry) => recordAuditEntry(transaction, entry, clock)));
}

async function acceptSignals(
  transaction: Transaction,
  keys: string[],
  clock: Clock,
): Promise<void> {
  await lockFeed(transaction, roadEventFeed);
  const { key, signals, acceptedSignals, isDeletedAccount, expiresAt } = contributorFlags;
  const renewedExpiry = formatTimestamp(clock.getTimeMs() + FLAG_RETENTION_MS);
  await transaction
    .update(contributorFlags)
    .set({
      signals: [],
      // Only a moderator can publish the next held report too, so that signal is never muted.
      acceptedSignals: sql`${acceptedSignals} || array_remove(${signals}, 'heldReport')`,
      expiresAt: sql`CASE WHEN ${isDeletedAccount} THEN ${expiresAt} ELSE ${renewedExpiry} END`,
    })
    .where(isAnyOf(key, keys));
}

export function registerContributorRoutes(router: Router, context: ServerContext): void {
  const { database, clock } = context;

  router.registerRoute(routes.listUnusualActivity, () => listUnusualActivity(context));

  router.registerRoute(routes.listEventContributors, ({ params }) =>
    listEventContributors(params.id, context),
  );

  router.registerRoute(routes.acceptActivity, ({ body, caller }) =>
    database.transaction(async (transaction) => {
      const group = await lockGroup(transaction, body);
      const getEntry = () => ({ actorId: caller.id, action: 'member.accept-activity' });
      await auditGroup(transaction, group, getEntry, clock);
      await acceptSignals(transaction, group.contributorKeys, clock);
    }),
  );

  router.registerRoute(routes.undoContributions, ({ body, caller }) =>
    database.transaction(async (transaction) => {
      const { reason, shouldSuspend } = body;
      const group = await lockGroup(transaction, body);
      const { accounts, contributorKeys } = group;
      const getEntry = (account?: UserRow) => {
        const isSuspension = shouldSuspend && account && account.role !== 'moderator';
        const action = isSuspension ? 'member.suspend' : 'member.undo';
        return { actorId: caller.id, action, reason };
      };
      await auditGroup(transaction, group, getEntry, clock);
      if (shouldSuspend) await setSuspension(transaction, { accounts, reason }, context);
      const userIds = accounts.map(({ id }) => id);
      await withdrawContributions(transaction, { userIds, contributorKeys, reason }, context);
    }),
  );
}
