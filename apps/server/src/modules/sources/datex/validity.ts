import { DAY_MS, fromLocalTimeMs, getDayStartMs, toLocalTimeMs } from '@guide/core/time';
import {
  findChild,
  findElement,
  findText,
  listElements,
  listTexts,
  type XmlElement,
} from '../../../infrastructure/xml';
import { RecordIssue } from './errors';
import { intersectPeriods, subtractPeriods, type Period } from './periods';
import { hasRecurrence, listOccurrences, parseTimestamp } from './recurrence';

/** A phone holds this much of a recurring event. Each day's first publication moves the window. */
const RECURRENCE_WINDOW_MS = 7 * DAY_MS;
const MAX_WINDOW_COUNT = 53;

export interface ReferenceTimes {
  publishedAtMs: number;
  /** Recurring periods are listed from the local day of this instant. */
  dataTimeMs: number;
}

function findTimeMs(parent: XmlElement | undefined, name: string): number | undefined {
  const text = findText(parent, name);
  return text === undefined ? undefined : parseTimestamp(name, text);
}

function hasTrueValue(parent: XmlElement | undefined, ...names: string[]): boolean {
  return listTexts(parent, ...names).some((text) => text === 'true' || text === '1');
}

function expandPeriod(period: XmlElement, window: Period): Period[] {
  const bounds = {
    startMs: findTimeMs(period, 'startOfPeriod') ?? -Infinity,
    endMs: findTimeMs(period, 'endOfPeriod') ?? Infinity,
  };
  if (!hasRecurrence(period)) return [bounds];
  return listOccurrences(period, window).map((occurrence) => intersectPeriods(occurrence, bounds));
}

function listPeriodsInWindow(validity: XmlElement, overall: Period, window: Period): Period[] {
  const hasSpecialDay = (period: XmlElement) => Boolean(findElement(period, 'recurringSpecialDay'));
  const validPeriods = listElements(validity, 'validPeriod');
  if (validPeriods.some(hasSpecialDay))
    throw new RecordIssue('skipped', 'recurringSpecialDay is not supported');
  // An alert on a holiday is a smaller error than no alert on every other day.
  const exceptions = listElements(validity, 'exceptionPeriod').filter(
    (period) => !hasSpecialDay(period),
  );
  // Recurring exceptions are known only within the window.
  const bounds = exceptions.some(hasRecurrence) ? intersectPeriods(overall, window) : overall;
  const included =
    validPeriods.length > 0
      ? validPeriods.flatMap((period) => expandPeriod(period, window))
      : [overall];
  return subtractPeriods(
    included.map((period) => intersectPeriods(period, bounds)),
    exceptions.flatMap((period) => expandPeriod(period, window)),
  );
}

/** Returns the periods from the data date on, or the last ones of a record that has ended. */
function listSpecifiedPeriods(validity: XmlElement, overall: Period, dataTimeMs: number): Period[] {
  const dayStartMs = fromLocalTimeMs(getDayStartMs(toLocalTimeMs(dataTimeMs)));
  const listPeriodsFrom = (startMs: number) =>
    listPeriodsInWindow(validity, overall, { startMs, endMs: startMs + RECURRENCE_WINDOW_MS });
  const windowCount = hasRecurrence(validity) ? MAX_WINDOW_COUNT : 1;
  for (let index = 0; index < windowCount; index++) {
    const startMs = Math.max(dayStartMs, overall.startMs) + index * RECURRENCE_WINDOW_MS;
    if (startMs >= overall.endMs) break;
    const periods = listPeriodsFrom(startMs).filter(({ endMs }) => endMs > dayStartMs);
    if (periods.length > 0) return periods;
  }
  return listPeriodsFrom(Math.min(dayStartMs, overall.endMs) - RECURRENCE_WINDOW_MS);
}

/** Returns when a situation record applies, in ascending order. The list is never empty. */
export function parseValidity(
  record: XmlElement,
  { publishedAtMs, dataTimeMs }: ReferenceTimes,
): Period[] {
  if (hasTrueValue(findChild(record, 'management'), 'end', 'cancel'))
    throw new RecordIssue('skipped', 'ended or cancelled by its publisher');
  const validity = findChild(record, 'validity');
  const startMs = findTimeMs(validity, 'overallStartTime');
  if (!validity || startMs === undefined)
    throw new RecordIssue('error', 'overallStartTime is missing');
  const status = findText(validity, 'validityStatus');
  if (status === 'suspended' || (status === 'planned' && startMs <= publishedAtMs))
    throw new RecordIssue('skipped', `validityStatus is ${status}`);

  const statedEndMs = findTimeMs(validity, 'overallEndTime') ?? Infinity;
  const isInProgress = status === 'active' || hasTrueValue(validity, 'overrunning');
  const endMs = isInProgress && statedEndMs <= publishedAtMs ? Infinity : statedEndMs;
  const periods = listSpecifiedPeriods(validity, { startMs, endMs }, dataTimeMs);

  const isCurrent = (period: Period) =>
    period.startMs <= publishedAtMs && publishedAtMs < period.endMs;
  if (status === 'active' && !periods.some(isCurrent)) {
    // The status overrides the times. Unlike `publishedAtMs`, this start is the same at every poll.
    const versionTimeMs = findTimeMs(record, 'situationRecordVersionTime') ?? publishedAtMs;
    return [{ startMs: Math.min(startMs, versionTimeMs), endMs }];
  }
  if (periods.length === 0) throw new RecordIssue('skipped', 'its validity contains no time');
  return periods;
}
