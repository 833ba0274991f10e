import { isDeepStrictEqual } from 'node:util';
import type { Coordinates } from '@guide/core/geo';
import { tallyReports } from '@guide/core/road-events';
import type { Clock } from '@guide/core/time';
import { and, eq, isNull, sql } from 'drizzle-orm';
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
import {
  getEventId,
  listEventRows,
  matchEventIds,
  matchEventsWithRow,
  type EventRows,
} from './event-rows';
import { roadEventFeed } from './road-event-feed';
import { roadEvents, roadEventVotes, type RoadEventRow } from './tables';

const TALLY_PROPERTIES = [
  'id',
  'status',
  'validTo',
  'lastConfirmedAt',
  'confirmations',
  'goneVotes',
];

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

/** `id` is that of the event or of any of its rows. Rejects with a 404 problem if all are removed. */
export async function getEventRows(executor: SqlExecutor, id: string): Promise<EventRows> {
  const [rows] = await listEventRows(executor, matchEventsWithRow(eq(roadEvents.id, id)));
  if (!rows) throw createNotFoundError('Road event', id);
  return rows;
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

/** Returns the rows of one event whose counts, end or status differ from what `votes` give. */
function listChangedRows(
  rows: EventRows,
  votes: (typeof roadEventVotes.$inferSelect)[],
  nowMs: number,
): RoadEventRow[] {
  const isEventActive = rows.some((row) => row.status === 'active');
  return tallyReports(rows, votes).flatMap((talliedRow, index) => {
    const hasEnded = talliedRow.validTo !== null && Date.parse(talliedRow.validTo) <= nowMs;
    const row: RoadEventRow = { ...talliedRow, status: hasEnded ? 'expired' : 'active' };
    // It keeps its final counts, so that a vote on a fixed camera does not rewrite every old report.
    const isOutlived =
      isEventActive &&
      hasEnded &&
      talliedRow.status === 'expired' &&
      row.validTo === rows[index]?.validTo;
    return isOutlived || isDeepStrictEqual(row, rows[index]) ? [] : row;
  });
}

/** Derives each row's counts, end and status after a write to an event's rows or votes, and publishes it. */
export async function recountEvents(
  transaction: Transaction,
  eventIds: readonly string[],
  clock: Clock,
): Promise<void> {
  for (const rows of await listEventRows(transaction, matchEventIds(eventIds))) {
    const votes = await transaction
      .select()
      .from(roadEventVotes)
      .where(eq(roadEventVotes.eventId, getEventId(rows[0])));
    const changedRows = listChangedRows(rows, votes, clock.getTimeMs());
    if (changedRows.length === 0) continue;
    await transaction.execute(sql`
      UPDATE ${roadEvents} SET (status, valid_to, last_confirmed_at, confirmations, gone_votes) =
        (tally.status, tally."validTo", tally."lastConfirmedAt", tally.confirmations, tally."goneVotes")
      FROM json_to_recordset(${JSON.stringify(changedRows, TALLY_PROPERTIES)}) AS tally(
        id text, status text, "validTo" timestamptz, "lastConfirmedAt" timestamptz,
        confirmations integer, "goneVotes" integer)
      WHERE ${roadEvents.id} = tally.id`);
  }
  await publishFeedChanges(transaction, roadEventFeed, eventIds);
}

/** Inserts or replaces `row`, and recounts its event. */
export async function saveEvent(
  transaction: Transaction,
  row: RoadEventRow,
  clock: Clock,
): Promise<void> {
  await transaction
    .insert(roadEvents)
    .values(row)
    .onConflictDoUpdate({ target: roadEvents.id, set: row });
  await recountEvents(transaction, [getEventId(row)], clock);
}

/** Completes a new event for `saveEvent`. */
export function createEventRow(
  values: Pick<RoadEventRow, 'id' | 'type' | 'lat' | 'lon' | 'street' | 'createdAt'> &
    Partial<RoadEventRow>,
): RoadEventRow {
  return {
    mergedIntoId: null,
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
    isWithdrawn: false,
    source: null,
    sourceVersion: null,
    extentMeters: null,
    isApproximate: false,
    sourceName: null,
    isEdited: false,
    ...values,
  };
}
