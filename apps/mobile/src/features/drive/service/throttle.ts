import type { Clock } from '@guide/core/time';

/** Returns a function that is true at most once per `intervalMs`. It needs no timer. */
export function createThrottle(clock: Clock, intervalMs: number): () => boolean {
  let passedAtMs = -Infinity;
  return () => {
    const timeMs = clock.getTimeMs();
    // The absolute value covers a clock that was set back.
    if (Math.abs(timeMs - passedAtMs) < intervalMs) return false;
    passedAtMs = timeMs;
    return true;
  };
}
