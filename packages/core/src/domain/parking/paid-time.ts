import {
  DAY_MS,
  formatUtcDate,
  fromLocalTimeMs,
  getDayStartMs,
  MINUTE_MS,
  toLocalTimeMs,
} from '../../lib/time';
import {
  dayTypeSchema,
  getDayType,
  isUnverifiedSaturday,
  type DayType,
  type SwappedDays,
} from '../calendar';
import { MINUTES_PER_DAY, type PaidHours, type PaidPeriod } from './parking-zone';

/** Longer than any gap between two days of one type. */
const SEARCH_WINDOW_MS = 28 * DAY_MS;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

type PaymentStatus = 'paid' | 'unpaid' | 'unknown';

/** A time for which the operator charges, or may charge. */
export interface BillableInterval extends TimeInterval {
  status: Exclude<PaymentStatus, 'unpaid'>;
}

export interface PaymentState {
  status: PaymentStatus;
  /** When `nextStatus` begins, or `Infinity` if the status never changes. */
  endMs: number;
  nextStatus: PaymentStatus;
}

/** Returns `undefined` if the hours of `dayType` are unknown, and `[]` if it is unpaid. */
export function findDayPeriods(
  { paidPeriods, unknownDayTypes }: PaidHours,
  dayType: DayType,
): PaidPeriod[] | undefined {
  const periods = paidPeriods?.filter((period) => period.dayType === dayType);
  return periods?.length === 0 && unknownDayTypes?.includes(dayType) ? undefined : periods;
}

/** The inverse of `findDayPeriods`. */
export function createPaidHours(
  getPeriods: (dayType: DayType) => Omit<PaidPeriod, 'dayType'>[] | undefined,
): PaidHours {
  const paidPeriods: PaidPeriod[] = [];
  const unknownDayTypes: DayType[] = [];
  for (const dayType of dayTypeSchema.options) {
    const periods = getPeriods(dayType);
    if (periods) paidPeriods.push(...periods.map((period) => ({ dayType, ...period })));
    else unknownDayTypes.push(dayType);
  }
  if (unknownDayTypes.length === dayTypeSchema.options.length) return {};
  return unknownDayTypes.length > 0 ? { paidPeriods, unknownDayTypes } : { paidPeriods };
}

function getStatusAtMinute(hours: PaidHours, dayType: DayType, minute: number): PaymentStatus {
  const periods = findDayPeriods(hours, dayType);
  if (!periods) return 'unknown';
  const isPaid = periods.some(
    (period) => period.startMinute <= minute && minute < period.endMinute,
  );
  return isPaid ? 'paid' : 'unpaid';
}

/** Splits the day so that no day type changes its status within a part. */
function listDayParts(hours: PaidHours) {
  const boundaries = (hours.paidPeriods ?? []).flatMap((period) => [
    period.startMinute,
    period.endMinute,
  ]);
  const startMinutes = [...new Set([0, ...boundaries])]
    .filter((minute) => minute < MINUTES_PER_DAY)
    .sort((first, second) => first - second);
  return startMinutes.map((startMinute, index) => {
    const workingDay = getStatusAtMinute(hours, 'workingDay', startMinute);
    const saturday = getStatusAtMinute(hours, 'saturday', startMinute);
    const statuses: Record<DayType | 'unverifiedSaturday', PaymentStatus> = {
      workingDay,
      saturday,
      restDay: getStatusAtMinute(hours, 'restDay', startMinute),
      // It may be a swapped working day.
      unverifiedSaturday: saturday === 'unpaid' && workingDay !== 'unpaid' ? 'unknown' : saturday,
    };
    return { startMinute, endMinute: startMinutes[index + 1] ?? MINUTES_PER_DAY, statuses };
  });
}

/** Yields the parts of `range` that are paid or unknown, in order. Adjacent equal ones are merged. */
export function* iterateBillableIntervals(
  hours: PaidHours,
  range: TimeInterval,
  swappedDays: SwappedDays,
): Generator<BillableInterval, undefined> {
  const parts = listDayParts(hours);
  const [firstStatus, otherStatus] = new Set(parts.flatMap((part) => Object.values(part.statuses)));
  if (firstStatus && !otherStatus) {
    if (firstStatus !== 'unpaid') yield { ...range, status: firstStatus };
    return;
  }

  const firstDayMs = getDayStartMs(toLocalTimeMs(range.startMs));
  let interval: BillableInterval | undefined;
  for (let dayMs = firstDayMs; dayMs < toLocalTimeMs(range.endMs); dayMs += DAY_MS) {
    const date = formatUtcDate(dayMs);
    const dayType = isUnverifiedSaturday(date, swappedDays)
      ? 'unverifiedSaturday'
      : getDayType(date, swappedDays);
    for (const { startMinute, endMinute, statuses } of parts) {
      const status = statuses[dayType];
      if (status === 'unpaid') continue;
      const startMs = Math.max(range.startMs, fromLocalTimeMs(dayMs + startMinute * MINUTE_MS));
      const endMs = Math.min(range.endMs, fromLocalTimeMs(dayMs + endMinute * MINUTE_MS));
      if (startMs >= endMs) continue;
      if (interval?.status === status && startMs <= interval.endMs) {
        interval.endMs = Math.max(interval.endMs, endMs);
      } else {
        if (interval) yield interval;
        interval = { startMs, endMs, status };
      }
    }
  }
  if (interval) yield interval;
}

/** Returns a range from `startMs` in which every status of a zone occurs. */
export function createSearchRange(startMs: number): TimeInterval {
  return { startMs, endMs: startMs + SEARCH_WINDOW_MS };
}

/** Returns whether parking must be paid for at `timeMs`, and until when that holds. */
export function getPaymentState(
  hours: PaidHours,
  timeMs: number,
  swappedDays: SwappedDays,
): PaymentState {
  const range = createSearchRange(timeMs);
  const [first, second] = iterateBillableIntervals(hours, range, swappedDays);
  if (!first) return { status: 'unpaid', endMs: Infinity, nextStatus: 'unpaid' };
  const { status, startMs, endMs } = first;
  if (startMs > timeMs) return { status: 'unpaid', endMs: startMs, nextStatus: status };
  if (endMs === range.endMs) return { status, endMs: Infinity, nextStatus: status };
  return { status, endMs, nextStatus: second?.startMs === endMs ? second.status : 'unpaid' };
}

/** Returns the first instant from `timeMs` that is known to be paid. */
export function findNextPaidTimeMs(
  hours: PaidHours,
  timeMs: number,
  swappedDays: SwappedDays,
): number | null {
  for (const interval of iterateBillableIntervals(hours, createSearchRange(timeMs), swappedDays)) {
    if (interval.status === 'paid') return interval.startMs;
  }
  return null;
}
