import { z } from 'zod';
import { getDistanceMeters } from '../../lib/geo';
import { DAY_MS, HOUR_MS } from '../../lib/time';
import { DUPLICATE_RADIUS_METERS, MAX_DUPLICATE_DISTANCE_METERS } from './duplicates';
import { MAX_REPORTS_PER_HOUR } from './report';
import type { RoadEvent } from './road-event';
import { ROAD_EVENT_TRAITS } from './road-event-types';

export const MAX_GONE_VOTES_PER_HOUR = 10;
/**
 * Further "gone" votes of that day cannot end an event without a review. With the hourly limit alone,
 * 20 mailboxes would end 66 events in every hour.
 */
const USUAL_DAILY_GONE_VOTE_COUNT = 10;
/**
 * Further closures of that day are held. Two mailboxes can confirm each other, and with the hourly
 * limit alone each would then close 240 roads a day, for a week.
 */
const USUAL_DAILY_CLOSURE_COUNT = 5;
/** Detects a mailbox that stays just below the hourly limit. */
const UNUSUAL_DAILY_REPORT_COUNT = 30;
/** Of closures and "gone" votes together, on an account's first day. */
const UNUSUAL_FIRST_DAY_COUNT = 3;
const MIN_REMOVAL_COUNT = 3;
/** This many confirmed reports offset one removed report. */
const CONFIRMATIONS_PER_REMOVAL = 3;

/** How long each kind of action counts against its mailbox. */
export const ACTION_RETENTION_MS = {
  report: DAY_MS,
  closure: DAY_MS,
  goneVote: DAY_MS,
  removal: 30 * DAY_MS,
};

export interface MailboxAction {
  kind: keyof typeof ACTION_RETENTION_MS;
  timeMs: number;
}

/** A reason for moderators to look at a mailbox. */
export const activitySignalSchema = z.enum([
  'manyReports',
  'manyClosures',
  'manyGoneVotes',
  'newAccount',
  'heldReport',
  'deletedAccount',
]);
export type ActivitySignal = z.infer<typeof activitySignalSchema>;

export function getActionExpiryMs({ kind, timeMs }: MailboxAction): number {
  return timeMs + ACTION_RETENTION_MS[kind];
}

export function countActions(
  actions: readonly MailboxAction[],
  kind: MailboxAction['kind'],
  nowMs: number,
): number {
  return actions.filter((action) => action.kind === kind && getActionExpiryMs(action) > nowMs)
    .length;
}

/** Returns how long it takes until fewer than `maxCount` actions of `kind` are under an hour old. */
export function getHourlyLimitDelayMs(
  actions: readonly MailboxAction[],
  { kind, maxCount }: { kind: MailboxAction['kind']; maxCount: number },
  nowMs: number,
): number {
  const timesMs = actions.flatMap((action) => (action.kind === kind ? action.timeMs : []));
  const oldestCountedMs = timesMs.sort((first, second) => second - first)[maxCount - 1];
  return oldestCountedMs === undefined ? 0 : Math.max(0, oldestCountedMs + HOUR_MS - nowMs);
}

export function hasUsedDailyGoneVotes(actions: readonly MailboxAction[], nowMs: number): boolean {
  return countActions(actions, 'goneVote', nowMs) >= USUAL_DAILY_GONE_VOTE_COUNT;
}

export function hasUsedDailyClosures(actions: readonly MailboxAction[], nowMs: number): boolean {
  return countActions(actions, 'closure', nowMs) >= USUAL_DAILY_CLOSURE_COUNT;
}

export function listActivitySignals(
  actions: readonly MailboxAction[],
  accountAgeMs: number,
  nowMs: number,
): ActivitySignal[] {
  const disruptiveCount =
    countActions(actions, 'closure', nowMs) + countActions(actions, 'goneVote', nowMs);
  const isRaised: Partial<Record<ActivitySignal, boolean>> = {
    manyReports:
      getHourlyLimitDelayMs(actions, { kind: 'report', maxCount: MAX_REPORTS_PER_HOUR }, nowMs) >
        0 || countActions(actions, 'report', nowMs) >= UNUSUAL_DAILY_REPORT_COUNT,
    manyClosures: hasUsedDailyClosures(actions, nowMs),
    manyGoneVotes: hasUsedDailyGoneVotes(actions, nowMs),
    newAccount: accountAgeMs < DAY_MS && disruptiveCount >= UNUSUAL_FIRST_DAY_COUNT,
  };
  return activitySignalSchema.options.filter((signal) => isRaised[signal]);
}

/** Whether a mailbox's new reports are held, given its reports of `ACTION_RETENTION_MS.removal`. */
export function hasLostReach(counts: { removedCount: number; confirmedCount: number }): boolean {
  const { removedCount, confirmedCount } = counts;
  return (
    removedCount >= MIN_REMOVAL_COUNT && CONFIRMATIONS_PER_REMOVAL * removedCount >= confirmedCount
  );
}

type ChainedReport = Pick<RoadEvent, 'type' | 'lat' | 'lon' | 'street' | 'validFrom'>;

/** Whether two provisional reports of one mailbox would cover a stretch for twice their lifetime. */
export function isChainedReport(report: ChainedReport, other: ChainedReport): boolean {
  const offsetMs = Math.abs(Date.parse(report.validFrom) - Date.parse(other.validFrom));
  const radiusMeters =
    report.street === other.street ? MAX_DUPLICATE_DISTANCE_METERS : DUPLICATE_RADIUS_METERS;
  return (
    report.type === other.type &&
    offsetMs >= ROAD_EVENT_TRAITS[report.type].lifetimeMs &&
    offsetMs < DAY_MS &&
    getDistanceMeters(report, other) <= radiusMeters
  );
}
