import {
  DAY_MS,
  formatLocalDate,
  fromLocalTimeMs,
  SECOND_MS,
  toLocalTimeMs,
} from '@guide/core/time';
import ICAL from 'ical.js';
import { InvalidRecordError } from '../parsing/errors';
import { getInstantMs, getWallTimeMs, listTimes, type CalendarTime } from './calendar-times';

const RECURRENCE_DAYS = 90;
const MAX_OCCURRENCE_COUNT = 500;
/** Covers a daily event of over fifty years. */
const MAX_ITERATION_COUNT = 20_000;

export interface Occurrence {
  /** The VEVENT that describes it. */
  component: ICAL.Component;
  startMs: number;
  endMs: number;
}

function getStart(component: ICAL.Component): CalendarTime {
  const [start] = listTimes(component, 'dtstart');
  if (!start) throw new InvalidRecordError('DTSTART is missing');
  return start;
}

/** Returns the occurrence of `component` that starts at `startMs`. */
function createOccurrence(
  component: ICAL.Component,
  startMs = getStart(component).timeMs,
): Occurrence {
  const start = getStart(component);
  const [end] = listTimes(component, 'dtend');
  const duration = component.getFirstPropertyValue('duration');
  const statedMs = duration instanceof ICAL.Duration ? duration.toSeconds() * SECOND_MS : 0;
  const durationMs = end ? end.timeMs - start.timeMs : statedMs;
  if (!start.time.isDate) return { component, startMs, endMs: startMs + durationMs };
  // A day on which the clocks change is not 24 hours long.
  const dayCount = Math.round(durationMs / DAY_MS) || 1;
  return { component, startMs, endMs: fromLocalTimeMs(toLocalTimeMs(startMs) + dayCount * DAY_MS) };
}

function listRuleStarts(
  rule: ICAL.Recur,
  start: CalendarTime,
  [minMs, maxMs]: [number, number],
): number[] {
  // The library would compare UNTIL in the wrong zone where the calendar does not define its own.
  const { until } = rule;
  const untilMs = until
    ? getInstantMs(until, start.property) + (until.isDate ? DAY_MS - 1 : 0)
    : Infinity;
  const iterator = Object.assign(rule.clone(), { until: null }).iterator(start.time);
  const startTimesMs: number[] = [];
  for (
    let count = 0;
    count < MAX_ITERATION_COUNT && startTimesMs.length <= MAX_OCCURRENCE_COUNT;
    count++
  ) {
    const time = iterator.next() as ICAL.Time | null;
    if (time && getWallTimeMs(time) < Math.min(minMs, untilMs) - DAY_MS) continue;
    const timeMs = time ? getInstantMs(time, start.property) : Infinity;
    if (timeMs >= maxMs || timeMs > untilMs) return startTimesMs;
    startTimesMs.push(timeMs);
  }
  throw new InvalidRecordError('RRULE repeats too often');
}

/**
 * Expands a series. `ICAL.RecurExpansion` is not used: it omits DTSTART beside RDATE, and overlooks
 * an EXDATE that follows one without an occurrence.
 */
function listSeries(
  component: ICAL.Component,
  overrides: ICAL.Component[],
  dataTimeMs: number,
): Occurrence[] {
  const first = createOccurrence(component);
  if (!component.hasProperty('rrule') && !component.hasProperty('rdate') && overrides.length === 0)
    return [first];

  const windowEndMs = fromLocalTimeMs(toLocalTimeMs(dataTimeMs) + RECURRENCE_DAYS * DAY_MS);
  const ruleStartsMs = component
    .getAllProperties('rrule')
    .flatMap((property) =>
      listRuleStarts(property.getFirstValue() as ICAL.Recur, getStart(component), [
        dataTimeMs - (first.endMs - first.startMs),
        windowEndMs,
      ]),
    );
  const endMsByAddedStart = new Map(
    listTimes(component, 'rdate').map(({ timeMs, endMs }) => [timeMs, endMs]),
  );
  const changes = overrides
    .flatMap((override) => listTimes(override, 'recurrence-id').map((id) => ({ ...id, override })))
    .sort((left, right) => left.timeMs - right.timeMs);
  const rangeChanges = changes.filter(
    ({ property }) => property.getFirstParameter('range') === 'THISANDFUTURE',
  );
  const excludedKeys = new Set(
    [...listTimes(component, 'exdate'), ...changes].map(({ time, timeMs }) =>
      time.isDate ? formatLocalDate(timeMs) : timeMs,
    ),
  );

  return [...new Set([first.startMs, ...ruleStartsMs, ...endMsByAddedStart.keys()])]
    .filter((startMs) => !excludedKeys.has(startMs) && !excludedKeys.has(formatLocalDate(startMs)))
    .map((startMs) => {
      const change = rangeChanges.findLast(({ timeMs }) => timeMs < startMs);
      if (change)
        return createOccurrence(
          change.override,
          startMs + getStart(change.override).timeMs - change.timeMs,
        );
      const occurrence = createOccurrence(component, startMs);
      return { ...occurrence, endMs: endMsByAddedStart.get(startMs) ?? occurrence.endMs };
    })
    .concat(overrides.map((override) => createOccurrence(override)))
    .filter(
      ({ startMs, endMs }) =>
        startMs < windowEndMs && (endMs > dataTimeMs || startMs >= dataTimeMs),
    )
    .sort((left, right) => left.startMs - right.startMs);
}

/** Lists the occurrences of the VEVENTs that share a UID. Only a series is limited to `RECURRENCE_DAYS`. */
export function listOccurrences(components: ICAL.Component[], dataTimeMs: number): Occurrence[] {
  const overrides = components.filter((component) => component.hasProperty('recurrence-id'));
  const series = components.filter((component) => !component.hasProperty('recurrence-id'));
  if (series.length === 0) return overrides.map((override) => createOccurrence(override));
  return series.flatMap((component) => listSeries(component, overrides, dataTimeMs));
}
