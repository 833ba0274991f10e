import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import type { ByteReader } from './byte-reader';

export const MINUTES_PER_WEEK = (7 * DAY_MS) / MINUTE_MS;
const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

/** A limit that applies for a part of the time. */
export interface ConditionalLimit {
  limitKmh: number;
  /** Within `periods` it also depends on something else, such as the weather or the season. */
  isUncertain: boolean;
  /** Half-open ranges of `getMinuteOfWeek`. */
  periods: (readonly [startMinute: number, endMinute: number])[];
}

/** Shared by most roads, which saves two arrays per edge. */
export const NO_CONDITIONAL_LIMITS: readonly ConditionalLimit[] = [];

/** Returns the minutes since Monday 00:00. */
export function getMinuteOfWeek(localTimeMs: number): number {
  return Math.floor((localTimeMs - FIRST_MONDAY_MS) / MINUTE_MS) % MINUTES_PER_WEEK;
}

export function packConditionalLimits(limits: readonly ConditionalLimit[]): number[] {
  const integers = limits.flatMap(({ limitKmh, isUncertain, periods }) => [
    limitKmh,
    Number(isUncertain),
    periods.length,
    ...periods.flat(),
  ]);
  return [limits.length, ...integers];
}

export function readConditionalLimits(reader: ByteReader): ConditionalLimit[] {
  return reader.readList(() => ({
    limitKmh: reader.readUnsigned(),
    isUncertain: reader.readUnsigned() !== 0,
    periods: reader.readList(() => [reader.readUnsigned(), reader.readUnsigned()] as const),
  }));
}
