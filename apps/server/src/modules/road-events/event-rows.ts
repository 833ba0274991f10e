import { getFormatter } from '@guide/core/format';
import {
  combineReports,
  hasGoneMajority,
  isApprovalRequired,
  isConfirmationRequired,
  isNotePublic,
  type RoadEvent,
} from '@guide/core/road-events';
import { and, ne, sql, type SQL } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import type { SqlExecutor } from '../../infrastructure/database';
import { EVENT_ID, roadEvents, type RoadEventRow } from './tables';

/** The rows of one event that are not removed, oldest first. */
export type EventRows = [RoadEventRow, ...RoadEventRow[]];

export const IS_NOT_REMOVED = ne(roadEvents.status, 'removed');

export function getEventId({ id, mergedIntoId }: RoadEventRow): string {
  return mergedIntoId ?? id;
}

export function matchEventIds(eventIds: readonly string[]): SQL {
  return sql`${EVENT_ID} = ANY(${sql.param(eventIds)})`;
}

/** Returns an SQL array with the id of each event that has a row with one of `conditions`. */
export function selectEventIds(conditions: readonly (SQL | undefined)[]): SQL {
  // Unlike OR, a union lets each condition use its own index.
  const queries = conditions.map(
    (condition) => sql`SELECT ${EVENT_ID} FROM ${roadEvents} WHERE ${condition}`,
  );
  return sql`ARRAY(${sql.join(queries, sql` UNION `)})`;
}

/** Matches all rows of each event that has a row with `condition`. */
export function matchEventsWithRow(condition: SQL | undefined): SQL {
  return sql`${EVENT_ID} = ANY(${selectEventIds([condition])})`;
}

/** Orders the events by their first occurrence in `rows`. */
export function groupByEvent(rows: readonly RoadEventRow[]): EventRows[] {
  const rowsByEventId = new Map<string, EventRows>();
  for (const row of rows) {
    const eventRows = rowsByEventId.get(getEventId(row));
    if (eventRows) eventRows.push(row);
    else rowsByEventId.set(getEventId(row), [row]);
  }
  return [...rowsByEventId.values()].map((eventRows) =>
    eventRows.sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        Number(first.mergedIntoId !== null) - Number(second.mergedIntoId !== null) ||
        (first.id < second.id ? -1 : 1),
    ),
  );
}

export async function listEventRows(executor: SqlExecutor, condition: SQL): Promise<EventRows[]> {
  return groupByEvent(
    await executor.select().from(roadEvents).where(and(condition, IS_NOT_REMOVED)),
  );
}

/** Returns the public representation of one row, as if no other were merged with it. */
export function convertToReport(row: RoadEventRow): RoadEvent {
  const hasRequestedEnd = row.status === 'active' && row.requestedValidTo !== null;
  const needsConfirmation = hasRequestedEnd && isConfirmationRequired(row);
  const isEndPending = needsConfirmation || (hasRequestedEnd && isApprovalRequired(row));
  return {
    id: row.id,
    type: row.type,
    subtype: row.subtype ?? undefined,
    lat: row.lat,
    lon: row.lon,
    street: row.street,
    settlement: row.settlement ?? undefined,
    heading: row.heading ?? undefined,
    speedLimit: row.speedLimit ?? undefined,
    note: isNotePublic(row.type) ? (row.note ?? undefined) : undefined,
    source: row.source ?? undefined,
    extentMeters: row.extentMeters ?? undefined,
    isApproximate: row.isApproximate || undefined,
    isFixed: row.isFixed,
    isReviewed: row.isReviewed,
    createdAt: row.createdAt,
    validFrom: row.validFrom,
    validTo: row.validTo ?? undefined,
    pendingValidTo: (isEndPending && row.requestedValidTo) || undefined,
    needsConfirmation: needsConfirmation || undefined,
    lastConfirmedAt: row.lastConfirmedAt ?? undefined,
    confirmations: row.confirmations,
    goneVotes: row.goneVotes,
    status: row.status,
  };
}

/** Adds the fields that only the reporter and moderators may read. */
export function convertToPrivateRoadEvent(row: RoadEventRow) {
  return {
    ...convertToReport(row),
    mergedIntoId: row.mergedIntoId ?? undefined,
    note: row.note ?? undefined,
    requestedValidTo: row.requestedValidTo ?? undefined,
    removalReason: row.removalReason ?? undefined,
    holdReason: row.holdReason ?? undefined,
    isWithdrawn: row.isWithdrawn,
  };
}

/** Whether "gone" votes or their review ended `row`. Only its publisher reactivates an official one. */
export function isVotedGone(row: RoadEventRow): boolean {
  return (
    row.status === 'expired' &&
    row.source === null &&
    (row.endedAt !== null || hasGoneMajority(row))
  );
}

export function convertToModeratedRoadEvent(row: RoadEventRow) {
  const { type, subtype, lat, lon, heading, speedLimit, note, status } = row;
  const version = computeVersion([type, subtype, lat, lon, heading, speedLimit, note, status]);
  return { ...convertToPrivateRoadEvent(row), isVotedGone: isVotedGone(row), version };
}

/** Returns the row that gives an event its pin: the oldest, preferring active and then reviewed ones. */
export function selectPinRow(rows: EventRows): RoadEventRow {
  const getRank = (row: RoadEventRow) =>
    2 * Number(row.status === 'active') + Number(row.isReviewed);
  return rows.reduce((best, row) => (getRank(row) > getRank(best) ? row : best));
}

export function convertToRoadEvent(rows: EventRows): RoadEvent {
  const pinRow = selectPinRow(rows);
  // A fixed camera collects expired reports without end. Only those that precede it add anything.
  const otherRows = rows.filter(
    (row) =>
      row !== pinRow &&
      (row.status === pinRow.status || Date.parse(row.validFrom) < Date.parse(pinRow.validFrom)),
  );
  const pin = { ...convertToReport(pinRow), id: getEventId(pinRow) };
  return combineReports([pin, ...otherRows.map(convertToReport)]);
}

/** The title is stored, so it is Hungarian for every reader, as street names are. */
export function formatEventTitle({ street, settlement, lat, lon }: RoadEventRow): string {
  return (
    getFormatter('hu').formatRoadLocation(street, settlement) ||
    `${lat.toFixed(5)}, ${lon.toFixed(5)}`
  );
}
