import { getBoundingBox } from '@guide/core/geo';
import {
  addsNote,
  areOverlapping,
  coversPart,
  findDuplicateEvent,
  MAX_DUPLICATE_DISTANCE_METERS,
} from '@guide/core/road-events';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database';
import {
  convertToPrivateRoadEvent,
  convertToReport,
  convertToRoadEvent,
  getEventId,
  IS_NOT_REMOVED,
  listEventRows,
  matchEventsWithRow,
  type EventRows,
} from './event-rows';
import { roadEvents, VALIDITY_RANGE, type RoadEventRow } from './tables';

/** Returns the event into which `draft` merges. */
export async function findDuplicateRows(
  transaction: Transaction,
  draft: RoadEventRow,
): Promise<EventRows | undefined> {
  const { minLat, maxLat, minLon, maxLon } = getBoundingBox(draft, MAX_DUPLICATE_DISTANCE_METERS);
  const isCandidate = and(
    sql`${VALIDITY_RANGE} && tstzrange(${draft.validFrom}, ${draft.validTo})`,
    eq(roadEvents.type, draft.type),
    between(roadEvents.lat, minLat, maxLat),
    between(roadEvents.lon, minLon, maxLon),
    IS_NOT_REMOVED,
  );
  const candidates = await listEventRows(transaction, matchEventsWithRow(isCandidate));
  const duplicate = findDuplicateEvent(convertToReport(draft), candidates.map(convertToRoadEvent));
  return candidates.find(([row]) => getEventId(row) === duplicate?.id);
}

/** Lists the `rows` that the reporter of `draft` made for the same traffic and time. */
export function listRepeatedRows(
  draft: RoadEventRow,
  rows: readonly RoadEventRow[],
): RoadEventRow[] {
  return rows.filter(
    (row) =>
      row.reporterId === draft.reporterId &&
      areOverlapping(convertToReport(row), convertToReport(draft)),
  );
}

/**
 * Whether `draft` states nothing beyond its reporter's own `row`. A default end does not count, or a
 * member could keep a report active alone by repeating it.
 */
export function isRedundantRepeat(draft: RoadEventRow, row: RoadEventRow): boolean {
  const [report, ownReport] = [convertToPrivateRoadEvent(draft), convertToPrivateRoadEvent(row)];
  const isPlanned = Date.parse(report.validFrom) > Date.parse(report.createdAt);
  const statedEnd = report.requestedValidTo ?? (isPlanned ? report.validTo : report.validFrom);
  return (
    !addsNote(report, ownReport) &&
    coversPart(
      { ...ownReport, validTo: ownReport.requestedValidTo ?? ownReport.validTo },
      { ...report, validTo: statedEnd },
    )
  );
}
