import {
  DAY_MS,
  formatUtcDate,
  formatUtcTime,
  fromLocalTimeMs,
  getDayStartMs,
  HOUR_MS,
  toLocalTimeMs,
} from '../../lib/time';
import { isPublicHoliday } from '../calendar';
import type { OpenInterval } from './list-intervals';
import type { OpeningHours } from './opening-hours';

const DAYS_PER_WEEK = 7;
/** An opening that ends by this time belongs to the evening before. */
const LATEST_NIGHT_END_MS = 8 * HOUR_MS;

export interface OpeningPeriod extends Pick<OpenInterval, 'isUncertain' | 'comment'> {
  /** `HH:MM`. A period can end at `24:00`, or on the next morning. */
  startTime: string;
  endTime: string;
}

export interface DaySchedule {
  /** The instant at which the day starts in Hungary. */
  dayStartMs: number;
  isPublicHoliday: boolean;
  /** Empty on a closed day. */
  periods: OpeningPeriod[];
}

function splitAtMidnights(interval: OpenInterval): OpenInterval[] {
  const { startMs, endMs } = interval;
  const midnightMs = getDayStartMs(startMs) + DAY_MS;
  const isOneNight = endMs <= midnightMs + LATEST_NIGHT_END_MS && endMs - startMs < DAY_MS;
  if (endMs <= midnightMs || isOneNight) return [interval];
  return [
    { ...interval, endMs: midnightMs },
    ...splitAtMidnights({ ...interval, startMs: midnightMs }),
  ];
}

function createPeriod({ startMs, endMs, ...details }: OpenInterval): OpeningPeriod {
  return {
    startTime: formatUtcTime(startMs),
    endTime: endMs % DAY_MS === 0 ? '24:00' : formatUtcTime(endMs),
    ...details,
  };
}

/** Returns the actual hours of seven days from today. */
export function getWeeklySchedule(hours: OpeningHours, timestampMs: number): DaySchedule[] {
  const todayMs = getDayStartMs(toLocalTimeMs(timestampMs));
  const intervals = hours
    .getIntervals(todayMs - DAY_MS, todayMs + (DAYS_PER_WEEK + 1) * DAY_MS)
    .flatMap(splitAtMidnights);

  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const dayMs = todayMs + dayIndex * DAY_MS;
    return {
      dayStartMs: fromLocalTimeMs(dayMs),
      isPublicHoliday: isPublicHoliday(formatUtcDate(dayMs)),
      periods: intervals
        .filter(({ startMs }) => getDayStartMs(startMs) === dayMs)
        .map(createPeriod),
    };
  });
}
