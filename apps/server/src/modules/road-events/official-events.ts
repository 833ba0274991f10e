import { setImmediate } from 'node:timers/promises';
import {
  findDuplicateEvent,
  ROAD_EVENT_TRAITS,
  ROAD_EVENT_TYPES,
  type RoadEvent,
} from '@guide/core/road-events';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import {
  isAnyOf,
  upsertRows,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { lockFeed, publishFeedRecords } from '../../infrastructure/feeds';
import { closeRoadReviews } from '../submissions';
import {
  convertToRoadEvent,
  listEventRows,
  matchEventsWithRow,
  type EventRows,
} from './event-rows';
import { createEventRow, recountEvents } from './event-store';
import { roadEventFeed } from './road-event-feed';
import { EVENT_ID, roadEvents } from './tables';

/** The id of an official event's first row. Its other rows have a suffix. */
const OFFICIAL_ID = sql<string>`split_part(${roadEvents.id}, '_', 1)`;
const IS_ACTIVE = eq(roadEvents.status, 'active');

export type OfficialPart = Pick<
  RoadEvent,
  | 'subtype'
  | 'lat'
  | 'lon'
  | 'street'
  | 'settlement'
  | 'heading'
  | 'isApproximate'
  | 'validFrom'
  | 'validTo'
>;

export interface OfficialEvent extends Pick<RoadEvent, 'type' | 'note' | 'extentMeters'> {
  /** A UUID that is the same in every publication. */
  id: string;
  version: string;
  parts: OfficialPart[];
}

/** Returns what is stored of each of `ids`, also if it has ended. */
export async function readOfficialEvents(executor: SqlExecutor, ids: readonly string[]) {
  const { id, mergedIntoId, source, sourceVersion, createdAt, status } = roadEvents;
  const rows = await executor
    .select({ id, mergedIntoId, source, sourceVersion, createdAt, status })
    .from(roadEvents)
    .where(isAnyOf(id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

function createRows(event: OfficialEvent, source: string, createdAt: string, nowMs: number) {
  return event.parts.map((part, index) =>
    createEventRow({
      id: index === 0 ? event.id : `${event.id}_${String(index).padStart(2, '0')}`,
      type: event.type,
      subtype: part.subtype ?? null,
      lat: part.lat,
      lon: part.lon,
      street: part.street,
      settlement: part.settlement ?? null,
      heading: part.heading ?? null,
      note: event.note ?? null,
      source,
      sourceVersion: event.version,
      extentMeters: event.extentMeters ?? null,
      isApproximate: part.isApproximate ?? false,
      isReviewed: true,
      createdAt,
      validFrom: part.validFrom,
      validTo: part.validTo ?? null,
      status: part.validTo && Date.parse(part.validTo) <= nowMs ? 'expired' : 'active',
    }),
  ) as EventRows;
}

async function listReportedEvents(transaction: Transaction): Promise<RoadEvent[]> {
  const isReport = and(IS_ACTIVE, isNull(roadEvents.source), not(roadEvents.isFixed));
  const events = await listEventRows(transaction, matchEventsWithRow(isReport));
  return events.map(convertToRoadEvent).filter(({ source }) => source === undefined);
}

/** Members often report an accident before its publisher does. The official rows then join their event. */
function takeReportedEventId(rows: EventRows, reportedEvents: RoadEvent[]): string | undefined {
  if (reportedEvents.length === 0) return undefined;
  const officialEvents = [convertToRoadEvent(rows)];
  const index = reportedEvents.findIndex(
    (event) => event.type === rows[0].type && findDuplicateEvent(event, officialEvents),
  );
  return index < 0 ? undefined : reportedEvents.splice(index, 1)[0]?.id;
}

function endRows(transaction: Transaction, condition: SQL | undefined, clock: Clock) {
  return transaction
    .update(roadEvents)
    .set({
      status: 'expired',
      validTo: sql`least(${roadEvents.validTo}, ${formatTimestamp(clock.getTimeMs())})`,
    })
    .where(and(IS_ACTIVE, isNotNull(roadEvents.source), condition))
    .returning({ id: roadEvents.id, officialId: OFFICIAL_ID, eventId: EVENT_ID });
}

/** Inserts or replaces `events`, with a row for each part. Their votes and merged reports stay. */
export async function writeOfficialEvents(
  transaction: Transaction,
  { source, events }: { source: string; events: readonly OfficialEvent[] },
  clock: Clock,
): Promise<void> {
  if (events.length === 0) return;
  const headRevision = await lockFeed(transaction, roadEventFeed);
  const ids = events.map(({ id }) => id);
  const [reportedEvents, storedById] = await Promise.all([
    listReportedEvents(transaction),
    readOfficialEvents(transaction, ids),
  ]);
  const nowMs = clock.getTimeMs();
  const newEvents: RoadEvent[] = [];
  const existingEventIds: string[] = [];
  const rows = events.flatMap((event) => {
    const stored = storedById.get(event.id);
    if (stored?.status === 'removed') return [];
    const eventRows = createRows(event, source, stored?.createdAt ?? formatTimestamp(nowMs), nowMs);
    const eventId =
      (stored ? stored.mergedIntoId : takeReportedEventId(eventRows, reportedEvents)) ?? event.id;
    for (const row of eventRows) row.mergedIntoId = row.id === eventId ? null : eventId;
    if (stored || eventId !== event.id) existingEventIds.push(eventId);
    else newEvents.push(convertToRoadEvent(eventRows));
    return eventRows;
  });
  // The new content can have fewer parts than the rows that it overwrites.
  if (storedById.size > 0)
    await endRows(transaction, isAnyOf(OFFICIAL_ID, [...storedById.keys()]), clock);
  const records = newEvents.filter(({ status }) => status === 'active');
  const changedIds = records.map(({ id }) => id);
  // The records are validated and serialized while PostgreSQL inserts the rows.
  await Promise.all([
    upsertRows(transaction, roadEvents, sql`id`, rows),
    setImmediate().then(() =>
      publishFeedRecords(transaction, roadEventFeed, headRevision, { changedIds, records }),
    ),
  ]);
  await recountEvents(transaction, existingEventIds, clock);
}

/** Resolves to the number of ended events. Unlike one that a moderator ended, each can return unchanged. */
async function endEvents(
  transaction: Transaction,
  condition: SQL | undefined,
  clock: Clock,
): Promise<number> {
  await lockFeed(transaction, roadEventFeed);
  const rows = await endRows(transaction, condition, clock);
  if (rows.length === 0) return 0;
  const officialIds = [...new Set(rows.map(({ officialId }) => officialId))];
  await transaction
    .update(roadEvents)
    .set({ sourceVersion: null })
    .where(isAnyOf(roadEvents.id, officialIds));
  await recountEvents(
    transaction,
    rows.map(({ eventId }) => eventId),
    clock,
  );
  await closeRoadReviews(
    transaction,
    rows.map(({ id }) => id),
  );
  return officialIds.length;
}

export function endOmittedEvents(
  transaction: Transaction,
  { source, listedIds }: { source: string; listedIds: readonly string[] },
  clock: Clock,
): Promise<number> {
  return endEvents(
    transaction,
    and(eq(roadEvents.source, source), not(isAnyOf(OFFICIAL_ID, listedIds))),
    clock,
  );
}

/** Ends the open-ended events of `source` whose type's lifetime is at most `ageMs`, the age of its data. */
export function endUnconfirmedEvents(
  transaction: Transaction,
  { source, ageMs }: { source: string; ageMs: number },
  clock: Clock,
): Promise<number> {
  const types = ROAD_EVENT_TYPES.filter((type) => ROAD_EVENT_TRAITS[type].lifetimeMs <= ageMs);
  const isUnconfirmed = and(
    eq(roadEvents.source, source),
    isNull(roadEvents.validTo),
    isAnyOf(roadEvents.type, types),
  );
  return endEvents(transaction, isUnconfirmed, clock);
}
