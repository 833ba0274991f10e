import type { Clock } from '@guide/core/time';

/** A Wednesday, 10:00 in Budapest. */
const DEFAULT_START_TIME = '2027-03-10T09:00:00Z';

export interface TestClock extends Clock {
  advanceTime(durationMs: number): void;
  setTime(timestamp: string): void;
}

/** Creates a clock that only the test advances. */
export function createTestClock(startTime = DEFAULT_START_TIME): TestClock {
  let timeMs = Date.parse(startTime);
  return {
    getTimeMs: () => timeMs,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
    setTime(timestamp) {
      timeMs = Date.parse(timestamp);
    },
  };
}
