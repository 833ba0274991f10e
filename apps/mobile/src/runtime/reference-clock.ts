import type { ApiClientOptions } from '@guide/core/api';
import { SECOND_MS, type Clock } from '@guide/core/time';
import type { Database } from '@guide/replica/sqlite';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/platform-services';
import { openPersistentStore } from '../storage/persistent-store';

/** A smaller difference from the device's clock can be latency, and is not corrected. */
export const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;
const CACHEABLE_PATTERN = /\bmax-age=[1-9]/;

const storedOffsetSchema = z.object({ offsetMs: z.number().default(0) });

/**
 * The true time, by which road events start and end. Alarms and durations use the device's clock,
 * which a user can set hours off.
 */
export interface ReferenceClock extends Clock {
  /** `offsetMs` is the true time minus the device's. */
  store: StoreApi<{ offsetMs: number }>;
  synchronizeTime(trueTimeMs: number): void;
  /** The platform's `fetch`, which also synchronizes with the `Date` header of each response. */
  fetch: ApiClientOptions['fetch'];
}

export async function openReferenceClock(
  { clock, fetch, reportError }: PlatformServices,
  userDatabase: Database,
): Promise<ReferenceClock> {
  const storedOffset = await openPersistentStore(userDatabase, 'clock-offset', storedOffsetSchema);
  const store = createStore(() => storedOffset.store.getState());

  function synchronizeTime(trueTimeMs: number): void {
    const measuredOffsetMs = trueTimeMs - clock.getTimeMs();
    if (Math.abs(measuredOffsetMs - store.getState().offsetMs) <= CLOCK_TOLERANCE_MS) return;
    const offsetMs = Math.abs(measuredOffsetMs) <= CLOCK_TOLERANCE_MS ? 0 : measuredOffsetMs;
    store.setState({ offsetMs });
    // If the user then corrects the clock, a stored positive offset would end events early.
    storedOffset.updateState({ offsetMs: Math.min(0, offsetMs) }).catch(reportError);
  }

  return {
    store,
    synchronizeTime,
    getTimeMs: () => clock.getTimeMs() + store.getState().offsetMs,
    async fetch(url, init) {
      const sentAtMs = clock.getTimeMs();
      const response = await fetch(url, init);
      const serverTimeMs = Date.parse(response.headers.get('date') ?? '');
      // A cached response, or one that waited for a suspended app, has an old date.
      const isCurrent =
        !CACHEABLE_PATTERN.test(response.headers.get('cache-control') ?? '') &&
        Math.abs(clock.getTimeMs() - sentAtMs) < CLOCK_TOLERANCE_MS;
      if (response.ok && isCurrent && Number.isFinite(serverTimeMs)) synchronizeTime(serverTimeMs);
      return response;
    },
  };
}
