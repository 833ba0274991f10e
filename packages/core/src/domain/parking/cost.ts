import { DAY_MS, MINUTE_MS } from '../../lib/time';
import type { SwappedDay } from '../calendar';
import { iteratePaidIntervals, type TimeInterval } from './paid-time';
import type { Tariff } from './parking-zone';

const DEFAULT_BILLING_INCREMENT_MINUTES = 15;
const DEFAULT_MINIMUM_MINUTES = 15;
/** Bounds the iteration count when the clock has jumped by years. */
const MAX_ESTIMATED_DURATION_MS = 31 * DAY_MS;

/**
 * Returns whole forints. The estimate continues past the zone's `maxMinutes`, because that limit may
 * be out of date.
 */
export function estimateCost(
  {
    tariffPerHour,
    paidPeriods,
    billingIncrementMinutes = DEFAULT_BILLING_INCREMENT_MINUTES,
    minimumMinutes = DEFAULT_MINIMUM_MINUTES,
  }: Tariff,
  { startMs, endMs }: TimeInterval,
  swappedDays: readonly SwappedDay[],
): number {
  const range = { startMs, endMs: Math.min(endMs, startMs + MAX_ESTIMATED_DURATION_MS) };
  const paidIntervals = paidPeriods?.length
    ? [...iteratePaidIntervals(paidPeriods, range, swappedDays)]
    : [range];
  const paidMs = paidIntervals.reduce(
    (sum, interval) => sum + interval.endMs - interval.startMs,
    0,
  );
  if (paidMs <= 0) return 0;

  const incrementCount = Math.ceil(paidMs / (billingIncrementMinutes * MINUTE_MS));
  const billedMinutes = Math.max(minimumMinutes, incrementCount * billingIncrementMinutes);
  return Math.round((billedMinutes * tariffPerHour) / 60);
}
