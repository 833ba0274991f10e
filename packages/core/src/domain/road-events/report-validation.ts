import { DAY_MS, formatTimestamp } from '../../lib/time';
import { getObservationTimeMs, type RoadEventReport } from './report';
import { hasReportedEnd, isCameraType, ROAD_EVENT_TRAITS } from './road-event-types';

/** How far in the past or the future a reported event may start. */
const MAX_START_OFFSET_DAYS = 366;
const MAX_DURATION_DAYS = 5 * 366;

type ReportFields = Omit<RoadEventReport, 'id'>;

/** Clears the values that a form still holds for fields that `report.type` does not have. */
export function clearInapplicableFields<TReport extends ReportFields>(report: TReport): TReport {
  return {
    ...report,
    ...(!isCameraType(report.type) && { speedLimit: undefined, isFixed: undefined }),
    ...(!ROAD_EVENT_TRAITS[report.type].hasReportedSubtype && { subtype: undefined }),
    ...(!hasReportedEnd(report.type) && { validTo: undefined }),
  };
}

/** Returns the fields that determine when the event of `report`, received at `nowMs`, is active. */
export function getReportedValidity(report: ReportFields, nowMs: number) {
  const { type, subtype, isFixed = false, validFrom, validTo } = clearInapplicableFields(report);
  const startMs = validFrom ? Date.parse(validFrom) : getObservationTimeMs(report, nowMs);
  return {
    type,
    subtype,
    isFixed,
    isReviewed: false,
    validFrom: formatTimestamp(startMs),
    requestedValidTo: validTo ? formatTimestamp(Date.parse(validTo)) : null,
  };
}

/** Checks the rules that depend on `nowMs`, for both forms and the server. */
export function listReportPeriodIssues(report: ReportFields, nowMs: number) {
  const { validFrom, requestedValidTo: validTo } = getReportedValidity(report, nowMs);
  const issues: { field: 'validFrom' | 'validTo'; message: string }[] = [];

  if (Math.abs(Date.parse(validFrom) - nowMs) > MAX_START_OFFSET_DAYS * DAY_MS) {
    issues.push({
      field: 'validFrom',
      message: `validFrom must be within ${MAX_START_OFFSET_DAYS} days of ${formatTimestamp(nowMs)}, received ${validFrom}`,
    });
  }

  const durationMs = validTo === null ? null : Date.parse(validTo) - Date.parse(validFrom);
  const isEndValid =
    durationMs === null
      ? ROAD_EVENT_TRAITS[report.type].reportedEnd !== 'required'
      : durationMs > 0 && durationMs <= MAX_DURATION_DAYS * DAY_MS;
  if (!isEndValid) {
    issues.push({
      field: 'validTo',
      message: `validTo must be within ${MAX_DURATION_DAYS} days after validFrom ${validFrom}, received ${validTo}`,
    });
  }
  return issues;
}
