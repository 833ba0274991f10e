import {
  ACTION_RETENTION_MS,
  countActions,
  getHourlyLimitDelayMs,
  hasLostReach,
  hasUsedDailyClosures,
  hasUsedDailyGoneVotes,
  listActivitySignals,
  MAX_GONE_VOTES_PER_HOUR,
  MAX_REPORTS_PER_HOUR,
  type ActivitySignal,
  type MailboxAction,
} from '@guide/core/road-events';
import { DAY_MS, formatTimestamp, SECOND_MS } from '@guide/core/time';
import { and, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, upsertRows, type Transaction } from '../../../infrastructure/database';
import { ProblemError } from '../../../infrastructure/http';
import type { CommandContext } from '../../../server-module';
import { userView, type UserRow } from '../../accounts';
import { contributorFlags, EVENT_ID, roadEvents } from '../tables';
import { readMailboxActions, writeMailboxActions } from './mailbox-actions';

export const FLAG_RETENTION_MS = 30 * DAY_MS;
/** A moderator removed this very event. A suspension or an undo does not set `is_edited`. */
export const IS_REMOVED_BY_MODERATOR = sql`(status = 'removed' AND is_edited AND NOT is_withdrawn AND NOT is_reviewed)`;
/** A merged report does not count, since anyone can repeat what the map shows. */
const IS_CONFIRMED = sql`(status <> 'removed'
  AND (is_reviewed AND ended_at IS NULL OR earned_confirmations > 0 AND merged_into_id IS NULL))`;

const HOURLY_LIMITS = {
  report: { maxCount: MAX_REPORTS_PER_HOUR, code: 'report-limit-reached', noun: 'reports' },
  goneVote: { maxCount: MAX_GONE_VOTES_PER_HOUR, code: 'vote-limit-reached', noun: '"gone" votes' },
} as const;

export type Mailbox = ReturnType<Awaited<ReturnType<typeof loadMailboxSet>>['getMailbox']>;

function selectReportCounts(transaction: Transaction, mailboxKeys: string[], nowMs: number) {
  const isRecent = gt(roadEvents.createdAt, formatTimestamp(nowMs - ACTION_RETENTION_MS.removal));
  const countRecentEvents = (condition: SQL) =>
    sql<number>`count(DISTINCT ${EVENT_ID}) FILTER (WHERE ${isRecent} AND ${condition})::integer`;
  return transaction
    .select({
      key: roadEvents.reporterKey,
      hasConfirmedReport: sql<boolean>`bool_or(${IS_CONFIRMED})`,
      confirmedCount: countRecentEvents(IS_CONFIRMED),
      removedCount: countRecentEvents(IS_REMOVED_BY_MODERATOR),
    })
    .from(roadEvents)
    .where(isAnyOf(roadEvents.reporterKey, mailboxKeys))
    .groupBy(roadEvents.reporterKey);
}

/** A unit of work like `EventSet`, for the limits, trust and signals of the mailboxes of `authors`. */
export async function loadMailboxSet(
  transaction: Transaction,
  authors: readonly Pick<UserRow, 'id' | 'mailboxKey'>[],
  context: CommandContext,
) {
  const nowMs = context.clock.getTimeMs();
  const userIds = authors.map(({ id }) => id);
  const keys = authors.map(({ mailboxKey }) => mailboxKey);
  const [accounts, actionsByKey, reportCounts, flags] = await Promise.all([
    transaction
      .select()
      .from(userView)
      .where(and(isAnyOf(userView.id, userIds), isNull(userView.suspendedAt))),
    readMailboxActions(transaction, keys, context),
    selectReportCounts(transaction, keys, nowMs),
    transaction.select().from(contributorFlags).where(isAnyOf(contributorFlags.key, keys)),
  ]);
  const changedActionsByKey = new Map<string, MailboxAction[]>();
  const changedSignalsByKey = new Map<string, ActivitySignal[]>();

  /** A suspension or deletion can commit while a write waits for the lock, so it throws after one. */
  function getMailbox(userId: string) {
    const account = accounts.find(({ id }) => id === userId);
    if (!account)
      throw new ProblemError(403, 'account-suspended', `Member ${userId} is suspended or deleted`);
    const key = account.mailboxKey;
    const accountAgeMs = nowMs - Date.parse(account.createdAt);
    const counts = reportCounts.find((row) => row.key === key);
    const flag = flags.find((row) => row.key === key);
    const getActions = () => changedActionsByKey.get(key) ?? actionsByKey.get(key) ?? [];

    function raiseSignal(signal: ActivitySignal): void {
      const signals = changedSignalsByKey.get(key) ?? flag?.signals ?? [];
      if (!signals.includes(signal) && !flag?.acceptedSignals.includes(signal))
        changedSignalsByKey.set(key, [...signals, signal]);
    }

    function recordAction(kind: MailboxAction['kind']): void {
      changedActionsByKey.set(key, [...getActions(), { kind, timeMs: nowMs }]);
      listActivitySignals(getActions(), accountAgeMs, nowMs).forEach(raiseSignal);
    }

    function assertBelowHourlyLimit(kind: keyof typeof HOURLY_LIMITS): void {
      const { maxCount, code, noun } = HOURLY_LIMITS[kind];
      const delayMs = getHourlyLimitDelayMs(getActions(), { kind, maxCount }, nowMs);
      if (delayMs === 0) return;
      throw new ProblemError(429, code, `A mailbox can send at most ${maxCount} ${noun} per hour`, {
        retryAfterSeconds: Math.ceil(delayMs / SECOND_MS),
      });
    }

    return {
      hasConfirmedReport: counts?.hasConfirmedReport ?? false,
      hasLostReach: hasLostReach({
        removedCount: (counts?.removedCount ?? 0) + countActions(getActions(), 'removal', nowMs),
        confirmedCount: counts?.confirmedCount ?? 0,
      }),
      isNextGoneVoteUnusual: () =>
        hasUsedDailyGoneVotes(getActions(), nowMs) &&
        !flag?.acceptedSignals.includes('manyGoneVotes'),
      isNextClosureUnusual: () =>
        hasUsedDailyClosures(getActions(), nowMs) &&
        account.role !== 'moderator' &&
        !flag?.acceptedSignals.includes('manyClosures'),
      raiseSignal,
      recordAction,
      assertBelowHourlyLimit,
    };
  }

  async function saveChanges(): Promise<void> {
    const flagRows = [...changedSignalsByKey].map(([key, signals]) => ({
      key,
      signals,
      flaggedAt: formatTimestamp(nowMs),
      expiresAt: formatTimestamp(nowMs + FLAG_RETENTION_MS),
    }));
    await Promise.all([
      writeMailboxActions(transaction, changedActionsByKey, context),
      upsertRows(transaction, contributorFlags, sql`key`, flagRows),
    ]);
  }

  return { getMailbox, saveChanges };
}
