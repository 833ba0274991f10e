import type { Clock } from '@guide/core/time';
import { eq, sql } from 'drizzle-orm';
import {
  createReadOnlyView,
  splitIntoBatches,
  type Database,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { lockFeed, publishFeedChanges } from '../../infrastructure/feeds';
import { createNotFoundError } from '../../infrastructure/http';
import { getEventId, listEventRows, matchEventsWithRow, type EventRows } from './event-rows';
import { loadEventSet, type EventSet } from './event-set';
import { roadEventFeed } from './road-event-feed';
import { roadEvents, type RoadEventRow } from './tables';

export const roadEventView = createReadOnlyView(roadEvents);

/**
 * Runs a write under the feed's lock. It serializes all writers on all instances, which is also what
 * makes the duplicate rule, the hourly limits and the vote counts exact.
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

/**
 * Derives each row's counts, end and status after a write to an event's rows or votes, and publishes
 * it. `changeEvents` runs before the count.
 */
export async function recountEvents(
  transaction: Transaction,
  eventIds: readonly string[],
  clock: Clock,
  changeEvents?: (events: EventSet) => void,
): Promise<void> {
  for (const batchIds of splitIntoBatches([...new Set(eventIds)])) {
    const events = await loadEventSet(transaction, sql`${sql.param(batchIds)}`);
    changeEvents?.(events);
    for (const eventId of batchIds) events.recountEvent(eventId, clock.getTimeMs());
    await events.saveChanges();
    await publishFeedChanges(transaction, roadEventFeed, batchIds);
  }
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
    isProvisional: false,
    reporterId: null,
    reporterKey: null,
    validFrom: values.createdAt,
    validTo: null,
    requestedValidTo: null,
    lastConfirmedAt: null,
    confirmations: 0,
    earnedConfirmations: 0,
    goneVotes: 0,
    status: 'active',
    removalReason: null,
    isWithdrawn: false,
    holdReason: null,
    endedAt: null,
    isRestored: false,
    source: null,
    sourceVersion: null,
    extentMeters: null,
    isApproximate: false,
    sourceName: null,
    isEdited: false,
    ...values,
  };
}
