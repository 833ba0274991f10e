import { parseOpeningHours } from '@guide/core/opening-hours';
import { MINUTE_MS } from '@guide/core/time';
import { getMinuteOfWeek, MINUTES_PER_WEEK, type ConditionalLimit } from '@guide/streets/encoder';

type Schedule = Omit<ConditionalLimit, 'limitKmh'>;

const OTHER_VEHICLE_PATTERN =
  /^((max)?weight(rating)?|axleload|length|width|height) ?>|^(hgv|bus|psv|trailer|caravan|hazmat)$/;
const WEEKDAYS_PATTERN = /^((Mo|Tu|We|Th|Fr|Sa|Su|PH)[-, ]*)+$/;
const UNKNOWN_SCHEDULE: Schedule = { isUncertain: true, periods: [[0, MINUTES_PER_WEEK]] };
/** Any year shows whether a condition depends on seasons or holidays. */
const SAMPLE_START_MS = Date.UTC(2027, 0, 4);
const SAMPLE_WEEK_COUNT = 52;
const SAMPLE_END_MS = SAMPLE_START_MS + SAMPLE_WEEK_COUNT * MINUTES_PER_WEEK * MINUTE_MS;

const scheduleByTerm = new Map<string, Schedule>();

/** Returns the minutes of the week at which `term`, in `opening_hours` syntax, can hold. */
function compileSchedule(term: string): Schedule {
  const hours = parseOpeningHours(WEEKDAYS_PATTERN.test(term) ? `${term} 00:00-24:00` : term);
  const intervals = hours?.getIntervals(SAMPLE_START_MS, SAMPLE_END_MS);
  if (!intervals?.length) return UNKNOWN_SCHEDULE;

  const weekCountByMinute = new Uint8Array(MINUTES_PER_WEEK);
  for (const { startMs, endMs } of intervals) {
    for (let timeMs = startMs; timeMs < endMs; timeMs += MINUTE_MS) {
      weekCountByMinute[getMinuteOfWeek(timeMs)]!++;
    }
  }
  const periods: [number, number][] = [];
  weekCountByMinute.forEach((weekCount, minute) => {
    if (weekCount === 0) return;
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.[1] === minute) lastPeriod[1]++;
    else periods.push([minute, minute + 1]);
  });
  const isUncertain = weekCountByMinute.some((count) => count > 0 && count < SAMPLE_WEEK_COUNT);
  return { isUncertain, periods };
}

function getSchedule(term: string): Schedule {
  const schedule = scheduleByTerm.get(term) ?? compileSchedule(term);
  scheduleByTerm.set(term, schedule);
  return schedule;
}

/**
 * Parses the part of a conditional value after `@`, and returns `null` if it excludes cars. A
 * condition that the time does not decide, such as `wet`, is uncertain: it may hold.
 */
export function parseCondition(condition: string): Schedule | null {
  const terms = condition
    .replace(/[()]/g, '')
    .split(/ and /i)
    .map((term) => term.trim());
  if (terms.some((term) => OTHER_VEHICLE_PATTERN.test(term))) return null;
  const schedule = terms.map(getSchedule).find((candidate) => candidate !== UNKNOWN_SCHEDULE);
  if (!schedule) return UNKNOWN_SCHEDULE;
  return terms.length === 1 ? schedule : { ...schedule, isUncertain: true };
}
