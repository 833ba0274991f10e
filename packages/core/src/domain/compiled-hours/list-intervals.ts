import { DAY_MS, getDayStartMs, MINUTE_MS } from '../../lib/time';
import type { HoursRule } from './compiled-hours';
import { selectRules } from './select-rules';

/** Both ends are in local time: see `toLocalTimeMs`. */
export interface OpenInterval {
  startMs: number;
  endMs: number;
  /** The hours do not promise that the place is open, as with "by appointment". */
  isUncertain: boolean;
  comment?: string;
}

function subtractInterval(intervals: OpenInterval[], { startMs, endMs }: OpenInterval) {
  const remainders: OpenInterval[] = [];
  for (const interval of intervals) {
    if (interval.endMs <= startMs || interval.startMs >= endMs) {
      remainders.push(interval);
      continue;
    }
    if (interval.startMs < startMs) remainders.push({ ...interval, endMs: startMs });
    if (interval.endMs > endMs) remainders.push({ ...interval, startMs: endMs });
  }
  return remainders;
}

function applyRule(intervals: OpenInterval[], rule: HoursRule, dayMs: number): OpenInterval[] {
  return rule.times.reduce((result, [startMinutes, endMinutes]) => {
    const interval: OpenInterval = {
      startMs: dayMs + startMinutes * MINUTE_MS,
      endMs: dayMs + endMinutes * MINUTE_MS,
      isUncertain: rule.state === 'uncertain',
      comment: rule.comment,
    };
    const additions = rule.state === 'closed' ? [] : [interval];
    return rule.mode === 'fallback'
      ? result.concat(result.reduce(subtractInterval, additions))
      : subtractInterval(result, interval).concat(additions);
  }, intervals);
}

/**
 * Returns the intervals between two local times, in order and clipped to them. A night belongs to
 * the day on which it starts, as its author means: "18:00-02:00; Su off" is open early on Sunday.
 */
export function listIntervals(
  rules: readonly HoursRule[],
  startLocalMs: number,
  endLocalMs: number,
): OpenInterval[] {
  let intervals: OpenInterval[] = [];
  for (let dayMs = getDayStartMs(startLocalMs) - DAY_MS; dayMs < endLocalMs; dayMs += DAY_MS) {
    for (const rule of selectRules(rules, dayMs)) intervals = applyRule(intervals, rule, dayMs);
  }
  intervals.sort((first, second) => first.startMs - second.startMs);

  const mergedIntervals: OpenInterval[] = [];
  for (const { isUncertain, comment, ...interval } of intervals) {
    const startMs = Math.max(interval.startMs, startLocalMs);
    const endMs = Math.min(interval.endMs, endLocalMs);
    if (startMs >= endMs) continue;
    const last = mergedIntervals.at(-1);
    if (last?.endMs === startMs && last.isUncertain === isUncertain && last.comment === comment) {
      last.endMs = endMs;
    } else {
      mergedIntervals.push({ startMs, endMs, isUncertain, comment });
    }
  }
  return mergedIntervals;
}
