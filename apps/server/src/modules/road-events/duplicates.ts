import { getBoundingBox, getDistanceMeters } from '@guide/core/geo';
import {
  addsNote,
  areOverlapping,
  coversPart,
  findDuplicateEvent,
  getReportedValidity,
  getRoadEventTraits,
  listReportPeriodIssues,
  MAX_DUPLICATE_DISTANCE_METERS,
  type RoadEventReport,
} from '@guide/core/road-events';
import { DAY_MS } from '@guide/core/time';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import {
  convertToPrivateRoadEvent,
  convertToReport,
  convertToRoadEvent,
  getEventId,
  IS_NOT_REMOVED,
  type EventRows,
} from './event-rows';
import type { EventSet } from './event-set';
import { roadEvents, VALIDITY_RANGE, type RoadEventRow } from './tables';

/**
 * Matches at least the rows into which `report` can merge, and those of `reporterKey` that it can be
 * chained to. The exact period is not known yet, since a correction takes the start of a stored row.
 */
export function matchNearbyRows(
  report: RoadEventReport,
  reporterKey: string,
  nowMs: number,
): (SQL | undefined)[] {
  const validity = getReportedValidity(report, nowMs);
  const { lifetimeMs, maxUnreviewedDurationMs } = getRoadEventTraits(validity);
  // PostgreSQL rejects the year 0, which would fail the other writes of the batch.
  const starts = listReportPeriodIssues(report, nowMs).some(({ field }) => field === 'validFrom')
    ? []
    : [sql`${validity.validFrom}::timestamptz`];
  if (report.replacesId && !report.validFrom) {
    starts.push(sql`coalesce((SELECT valid_from FROM ${roadEvents}
      WHERE id = ${report.replacesId} AND reporter_key = ${reporterKey}), 'infinity')`);
  }
  const { minLat, maxLat, minLon, maxLon } = getBoundingBox(report, MAX_DUPLICATE_DISTANCE_METERS);
  const isNearby = and(
    eq(roadEvents.type, report.type),
    between(roadEvents.lat, minLat, maxLat),
    between(roadEvents.lon, minLon, maxLon),
  );
  const durationMs = validity.requestedValidTo ? maxUnreviewedDurationMs : lifetimeMs;
  return starts.flatMap((start) => {
    const shiftStart = (offsetMs: number) => sql`${start} + ${offsetMs} * interval '1 ms'`;
    const isInPeriod = sql`${VALIDITY_RANGE} && tstzrange(${start}, ${shiftStart(durationMs)})`;
    const isCandidate = and(isNearby, isInPeriod, IS_NOT_REMOVED);
    if (!validity.requestedValidTo) return [isCandidate];
    const isWithinDay = between(roadEvents.validFrom, shiftStart(-DAY_MS), shiftStart(DAY_MS));
    return [isCandidate, and(isNearby, isWithinDay, eq(roadEvents.reporterKey, reporterKey))];
  });
}

/** Returns the event into which `draft` merges. */
export function findDuplicateRows(events: EventSet, draft: RoadEventRow): EventRows | undefined {
  const nearbyRows = events
    .listRows()
    .filter(
      (row) =>
        row.type === draft.type && getDistanceMeters(row, draft) <= MAX_DUPLICATE_DISTANCE_METERS,
    );
  const candidates = [...new Set(nearbyRows.map(getEventId))]
    .map(events.findEventRows)
    .filter((rows) => rows !== undefined);
  const duplicate = findDuplicateEvent(convertToReport(draft), candidates.map(convertToRoadEvent));
  return duplicate && events.findEventRows(duplicate.id);
}

/** Lists the `rows` that the mailbox of `draft` reported for the same traffic and time. */
export function listRepeatedRows(
  draft: RoadEventRow,
  rows: readonly RoadEventRow[],
): RoadEventRow[] {
  return rows.filter(
    (row) =>
      row.reporterKey === draft.reporterKey &&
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
