import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';

/** Returns a clock that runs with `baseClock` at an adjustable offset. */
export function createFakeClock(baseClock: Clock) {
  const store = createStore(() => ({ offsetMs: 0 }));
  const clock: Clock = { getTimeMs: () => baseClock.getTimeMs() + store.getState().offsetMs };
  return { ...clock, store };
}
