import {
  DAY_MS,
  formatUtcDate,
  fromLocalTimeMs,
  getDayStartMs,
  toLocalTimeMs,
} from '@guide/core/time';
import {
  findElement,
  findText,
  listElements,
  listTexts,
  type XmlElement,
} from '../../../infrastructure/xml';
import { RecordIssue } from './errors';
import type { Period } from './periods';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const ORDINALS = 'first second third fourth fifth sixth'.split(' ');

/** A time without an offset is Hungarian time. */
export function parseTimestamp(name: string, text: string): number {
  const match = TIMESTAMP_PATTERN.exec(text);
  const timeMs = Date.parse(match?.[1] ? text : `${text}Z`);
  if (!match || Number.isNaN(timeMs))
    throw new RecordIssue('error', `${name} is not an ISO 8601 time`);
  return match[1] ? timeMs : fromLocalTimeMs(timeMs);
}

export function hasRecurrence(element: XmlElement | undefined): boolean {
  return Boolean(findElement(element, 'recurringTimePeriodOfDay', 'recurringDayWeekMonthPeriod'));
}

/** Returns, for each list of a day rule, the values that select the local day `dayMs`. */
function describeDay(dayMs: number): Record<string, (string | false | undefined)[]> {
  const date = new Date(dayMs);
  const dayIndex = date.getUTCDate() - 1;
  const daysSinceMonday = (date.getUTCDay() + 6) % 7;
  const ordinal = ORDINALS[Math.floor(dayIndex / 7)];
  const isInNextMonth = (dayCount: number) =>
    new Date(dayMs + dayCount * DAY_MS).getUTCMonth() !== date.getUTCMonth();
  return {
    applicableDay: [WEEKDAYS[date.getUTCDay()]],
    applicableMonth: [MONTHS[date.getUTCMonth()]],
    applicableWeek: [`${ordinal}WeekOfMonth`],
    applicableInstanceOfDayWithinMonth: [`${ordinal}Instance`, isInNextMonth(7) && 'lastInstance'],
    // The schema has this spelling.
    applicableCalenderWeekWithinMonth: [
      `${ORDINALS[Math.floor((dayIndex - daysSinceMonday + 6) / 7)]}Week`,
      isInNextMonth(7 - daysSinceMonday) && 'lastWeek',
    ],
  };
}

/** An omitted list selects every day. */
function selectsDay(dayRule: XmlElement, dayMs: number): boolean {
  return Object.entries(describeDay(dayMs)).every(([name, dayValues]) => {
    const values = listTexts(dayRule, name);
    return values.length === 0 || values.some((value) => dayValues.includes(value));
  });
}

/** A time range that crosses midnight belongs to the day on which it starts. */
function getOccurrence(timeRange: XmlElement | undefined, dayMs: number): Period {
  const getTimeMs = (name: string, dateMs: number) =>
    parseTimestamp(name, `${formatUtcDate(dateMs)}T${findText(timeRange, name) ?? '00:00'}`);
  const startMs = getTimeMs('startTimeOfPeriod', dayMs);
  const endMs = getTimeMs('endTimeOfPeriod', dayMs);
  return { startMs, endMs: endMs > startMs ? endMs : getTimeMs('endTimeOfPeriod', dayMs + DAY_MS) };
}

/** Lists the whole occurrences of a recurring `period` that overlap `window`. */
export function listOccurrences(period: XmlElement, window: Period): Period[] {
  const timeRanges = listElements(period, 'recurringTimePeriodOfDay');
  const dayRules = listElements(period, 'recurringDayWeekMonthPeriod');
  const occurrences: Period[] = [];
  const firstDayMs = getDayStartMs(toLocalTimeMs(window.startMs)) - DAY_MS;
  for (let dayMs = firstDayMs; dayMs < toLocalTimeMs(window.endMs); dayMs += DAY_MS) {
    if (dayRules.length > 0 && !dayRules.some((dayRule) => selectsDay(dayRule, dayMs))) continue;
    for (const timeRange of timeRanges.length > 0 ? timeRanges : [undefined])
      occurrences.push(getOccurrence(timeRange, dayMs));
  }
  return occurrences.filter(
    ({ startMs, endMs }) => endMs > window.startMs && startMs < window.endMs,
  );
}
