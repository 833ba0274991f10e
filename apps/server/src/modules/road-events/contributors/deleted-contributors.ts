import { randomBytes } from 'node:crypto';
import {
  countActions,
  getExpiryTimeMs,
  isConfirmationRequired,
  type MailboxAction,
} from '@guide/core/road-events';
import { DAY_MS, formatTimestamp, MINUTE_MS, type Clock } from '@guide/core/time';
import { and, eq, gt, lte, max, not, sql } from 'drizzle-orm';
import {
  getSingleRow,
  isAnyOf,
  upsertRows,
  type Transaction,
} from '../../../infrastructure/database';
import { defineCronJob } from '../../../infrastructure/jobs';
import type { CommandContext } from '../../../server-module';
import { matchSameMailbox, userView, type UserRow } from '../../accounts';
import { closeRoadReviews } from '../../submissions';
import { getEventId } from '../event-rows';
import { recountEvents, withEventLock } from '../event-store';
import { contributorFlags, EVENT_ID, mailboxActivity, roadEvents, roadEventVotes } from '../tables';
import { readMailboxActions, writeMailboxActions } from './mailbox-actions';
import { IS_REMOVED_BY_MODERATOR } from './mailbox-set';

const RANDOM_KEY_LIFETIME_MS = 7 * DAY_MS;
const ACTION_TIME_STEP_MS = 10 * MINUTE_MS;

/** Makes each provisional end final, since the mailbox's next account could confirm its own report. */
async function finalizeProvisionalReports(
  transaction: Transaction,
  userId: string,
  clock: Clock,
): Promise<void> {
  const { reporterId, isProvisional, requestedValidTo } = roadEvents;
  const hasFutureEnd = gt(requestedValidTo, formatTimestamp(clock.getTimeMs()));
  const rows = await transaction
    .select()
    .from(roadEvents)
    .where(and(eq(reporterId, userId), isProvisional, hasFutureEnd));
  const finalRows = rows.filter(isConfirmationRequired).flatMap((row) => {
    const endTimeMs = getExpiryTimeMs(row);
    return endTimeMs === null ? [] : { ...row, requestedValidTo: formatTimestamp(endTimeMs) };
  });
  await upsertRows(transaction, roadEvents, sql`id`, finalRows);
  await recountEvents(transaction, finalRows.map(getEventId), clock);
  await closeRoadReviews(
    transaction,
    finalRows.map(({ id }) => id),
  );
}

/** Rounds the time up, since an exact one would link the mailbox's hash to a report or a vote. */
function roundActionTime({ kind, timeMs }: MailboxAction): MailboxAction {
  const stepMs = kind === 'removal' ? DAY_MS : ACTION_TIME_STEP_MS;
  return { kind, timeMs: Math.ceil(timeMs / stepMs) * stepMs };
}

/** Adds the account's removed reports to the actions of its mailbox, and resolves to all of those. */
async function retainActions(
  transaction: Transaction,
  { id, mailboxKey }: UserRow,
  context: CommandContext,
): Promise<MailboxAction[]> {
  const removals = await transaction
    .select({ createdAt: max(roadEvents.createdAt) })
    .from(roadEvents)
    .where(and(eq(roadEvents.reporterId, id), IS_REMOVED_BY_MODERATOR))
    .groupBy(EVENT_ID);
  const actionsByKey = await readMailboxActions(transaction, [mailboxKey], context);
  const actions = [
    ...(actionsByKey.get(mailboxKey) ?? []),
    ...removals.flatMap(({ createdAt }) =>
      createdAt ? { kind: 'removal' as const, timeMs: Date.parse(createdAt) } : [],
    ),
  ].map(roundActionTime);
  if (actions.length > 0)
    await writeMailboxActions(transaction, new Map([[mailboxKey, actions]]), context);
  return actions;
}

/**
 * Gives the reports and votes of `userId`, whose account is being deleted, a random key in place of
 * the mailbox's. Moderators can undo them by that key until it expires. The caller holds the feed's lock.
 */
export async function unlinkContributions(
  transaction: Transaction,
  userId: string,
  context: CommandContext,
): Promise<void> {
  const nowMs = context.clock.getTimeMs();
  const accounts = await transaction
    .select()
    .from(userView)
    .where(matchSameMailbox(userView.id, userId));
  const account = getSingleRow(accounts.filter(({ id }) => id === userId));
  await finalizeProvisionalReports(transaction, userId, context.clock);
  const actions = await retainActions(transaction, account, context);
  if (accounts.length === 1)
    await transaction.delete(contributorFlags).where(eq(contributorFlags.key, account.mailboxKey));

  const key = randomBytes(16).toString('hex');
  const { reporterId, reporterKey, status, isReviewed } = roadEvents;
  const reportUpdate = await transaction
    .update(roadEvents)
    .set({ reporterKey: key })
    .where(eq(reporterId, userId));
  const voteUpdate = await transaction
    .update(roadEventVotes)
    .set({ voterKey: key })
    .where(eq(roadEventVotes.userId, userId));
  if (!reportUpdate.rowCount && !voteUpdate.rowCount) return;

  const isLive = and(eq(reporterKey, key), eq(status, 'active'), not(isReviewed));
  const affectsMap =
    (await transaction.$count(roadEvents, isLive)) > 0 ||
    (Boolean(voteUpdate.rowCount) && countActions(actions, 'goneVote', nowMs) > 0);
  await transaction.insert(contributorFlags).values({
    key,
    isDeletedAccount: true,
    signals: affectsMap ? ['deletedAccount'] : [],
    flaggedAt: formatTimestamp(nowMs),
    expiresAt: formatTimestamp(nowMs + RANDOM_KEY_LIFETIME_MS),
  });
}

export const pruneContributorsJob = defineCronJob(
  'prune-contributors',
  '*/10 * * * *',
  ({ database, clock }) =>
    withEventLock(database, async (transaction) => {
      const now = formatTimestamp(clock.getTimeMs());
      await transaction.delete(mailboxActivity).where(lte(mailboxActivity.expiresAt, now));
      const flags = await transaction
        .delete(contributorFlags)
        .where(lte(contributorFlags.expiresAt, now))
        .returning();
      const keys = flags.flatMap((flag) => (flag.isDeletedAccount ? flag.key : []));
      await transaction
        .update(roadEvents)
        .set({ reporterKey: null })
        .where(isAnyOf(roadEvents.reporterKey, keys));
      await transaction
        .update(roadEventVotes)
        .set({ voterKey: null })
        .where(isAnyOf(roadEventVotes.voterKey, keys));
    }),
);
