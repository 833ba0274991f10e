import { DAY_MS, MINUTE_MS } from '../../lib/time';
import type { SwappedDays } from '../calendar';
import { listSessionIntervals } from './operator-end';
import { iterateBillableIntervals, type BillableInterval, type TimeInterval } from './paid-time';
import type { Tariff } from './parking-zone';

const DEFAULT_BILLING_INCREMENT_MINUTES = 15;
const DEFAULT_MINIMUM_MINUTES = 15;
/** Bounds the iteration count when the clock has jumped by years. */
const MAX_ESTIMATED_DURATION_MS = 31 * DAY_MS;

export interface Quote {
  /** Whole forints. */
  cost: number;
  /** `cost` includes minutes of which it is unknown whether they are paid. */
  isUpperBound: boolean;
}

function limitRange({ startMs, endMs }: TimeInterval): TimeInterval {
  return { startMs, endMs: Math.min(endMs, startMs + MAX_ESTIMATED_DURATION_MS) };
}

function quoteIntervals(
  {
    tariffPerHour,
    billingIncrementMinutes = DEFAULT_BILLING_INCREMENT_MINUTES,
    minimumMinutes = DEFAULT_MINIMUM_MINUTES,
  }: Tariff,
  intervals: Iterable<BillableInterval>,
  maxBilledMs: number,
): Quote {
  let billedMs = 0;
  let isUpperBound = false;
  for (const { startMs, endMs, status } of intervals) {
    isUpperBound ||= status === 'unknown' && billedMs < maxBilledMs;
    billedMs = Math.min(maxBilledMs, billedMs + endMs - startMs);
  }
  if (billedMs <= 0) return { cost: 0, isUpperBound: false };

  const incrementCount = Math.ceil(billedMs / (billingIncrementMinutes * MINUTE_MS));
  const billedMinutes = Math.max(minimumMinutes, incrementCount * billingIncrementMinutes);
  return { cost: Math.round((billedMinutes * tariffPerHour) / 60), isUpperBound };
}

/** Returns the price of every billable minute in `range`, however many sessions that takes. */
export function quoteStay(tariff: Tariff, range: TimeInterval, swappedDays: SwappedDays): Quote {
  const intervals = iterateBillableIntervals(tariff, limitRange(range), swappedDays);
  return quoteIntervals(tariff, intervals, Infinity);
}

/** Returns the bill of one session, which the operator ends at the limit or with the paid hours. */
export function quoteSession(tariff: Tariff, range: TimeInterval, swappedDays: SwappedDays): Quote {
  const intervals = listSessionIntervals(tariff, limitRange(range), swappedDays);
  return quoteIntervals(tariff, intervals, (tariff.maxMinutes ?? Infinity) * MINUTE_MS);
}
