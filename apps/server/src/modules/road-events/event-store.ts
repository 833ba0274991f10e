import type { Coordinates } from '@guide/core/geo';
import { tallyVotes } from '@guide/core/road-events';
import type { Clock } from '@guide/core/time';
import { and, eq, isNull } from 'drizzle-orm';
import {
  createReadOnlyView,
  type Database,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { lockFeed, publishFeedChanges } from '../../infrastructure/feeds';
import { createNotFoundError, ProblemError } from '../../infrastructure/http';
import { userView } from '../accounts';
import { findNearestStreet, isCoveredByDataset } from '../dataset';
import { roadEventFeed } from './road-event-feed';
import { roadEvents, roadEventVotes, type RoadEventRow } from './tables';

export const roadEventView = createReadOnlyView(roadEvents);

/**
 * Runs a write under the feed's lock. It serializes all writers on all instances, which is also what
 * makes the duplicate rule, the hourly limit and the vote counts exact.
 */
export function withEventLock<TResult>(
  database: Database,
  task: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return database.transaction(async (transaction) => {
    await lockFeed(transaction, roadEventFeed);
    return task(transaction);
  });
}

/**
 * Runs a member's write under the lock. A suspension or deletion can commit while the request waits
 * for it, and would not have withdrawn that write, so the account is read again.
 */
export function withMemberEventLock<TResult>(
  database: Database,
  userId: string,
  task: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return withEventLock(database, async (transaction) => {
    const isActiveMember = and(eq(userView.id, userId), isNull(userView.suspendedAt));
    if ((await transaction.$count(userView, isActiveMember)) === 0)
      throw new ProblemError(403, 'account-suspended', `Member ${userId} is suspended or deleted`);
    return task(transaction);
  });
}

export async function findEvent(
  executor: SqlExecutor,
  eventId: string,
): Promise<RoadEventRow | undefined> {
  const [event] = await executor.select().from(roadEvents).where(eq(roadEvents.id, eventId));
  return event;
}

export async function getEvent(executor: SqlExecutor, eventId: string): Promise<RoadEventRow> {
  const event = await findEvent(executor, eventId);
  if (!event) throw createNotFoundError('Road event', eventId);
  return event;
}

/** Rejects with a 404 problem for a removed event too. */
export async function getPublicEvent(
  executor: SqlExecutor,
  eventId: string,
): Promise<RoadEventRow> {
  const event = await getEvent(executor, eventId);
  if (event.status === 'removed') throw createNotFoundError('Road event', eventId);
  return event;
}

/** `street` is input to text-to-speech, so it comes from the dataset and never from the client. */
export async function locateEvent(
  executor: SqlExecutor,
  { lat, lon, heading }: Coordinates & { heading?: number },
) {
  if (!(await isCoveredByDataset(executor, { lat, lon }))) {
    throw new ProblemError(
      422,
      'outside-coverage',
      `lat ${lat}, lon ${lon} is outside the coverage`,
    );
  }
  const { street, settlement = null } = await findNearestStreet(executor, { lat, lon, heading });
  return { lat, lon, street, settlement };
}

export function formatEventTitle({ street, settlement, lat, lon }: RoadEventRow): string {
  return [street, settlement].filter(Boolean).join(', ') || `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Stores `event` with the counts, end and status that follow from its votes, and publishes it. */
export async function saveEvent(
  transaction: Transaction,
  event: RoadEventRow,
  clock: Clock,
): Promise<RoadEventRow> {
  const votes = await transaction
    .select()
    .from(roadEventVotes)
    .where(eq(roadEventVotes.eventId, event.id));
  const row = { ...event, ...tallyVotes(event, votes) };
  // Only a moderator or an import ends a reviewed fixed camera.
  if (event.isFixed && event.isReviewed) row.validTo = event.validTo;
  if (row.status !== 'removed') {
    row.status =
      row.validTo !== null && Date.parse(row.validTo) <= clock.getTimeMs() ? 'expired' : 'active';
  }
  await transaction
    .insert(roadEvents)
    .values(row)
    .onConflictDoUpdate({ target: roadEvents.id, set: row });
  await publishFeedChanges(transaction, roadEventFeed, [row.id]);
  return row;
}

/** Completes a new event for `saveEvent`. */
export function createEventRow(
  values: Pick<RoadEventRow, 'id' | 'type' | 'lat' | 'lon' | 'street' | 'createdAt'> &
    Partial<RoadEventRow>,
): RoadEventRow {
  return {
    subtype: null,
    settlement: null,
    heading: null,
    speedLimit: null,
    note: null,
    isFixed: false,
    isReviewed: false,
    reporterId: null,
    validFrom: values.createdAt,
    validTo: null,
    requestedValidTo: null,
    lastConfirmedAt: null,
    confirmations: 0,
    goneVotes: 0,
    status: 'active',
    removalReason: null,
    sourceName: null,
    isEdited: false,
    ...values,
  };
}
