import type { LocationFix } from '@guide/core/geo';
import { MINUTE_MS } from '@guide/core/time';
import { z } from 'zod';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';
import { hasDrivingSpeed } from './idle-monitor';
import { createThrottle } from './throttle';

const statisticsSchema = z.object({
  durationMs: z.number().default(0),
  /** The longest time between two usable fixes. */
  maxGapMs: z.number().default(0),
});

/**
 * Measures, for the self-check, how the system delivered fixes to a moving car while the app was in
 * the background. It keeps the figures of the latest such drive, and no time or position.
 */
export async function openBackgroundMonitor({ platform, userDatabase }: RuntimeContext) {
  const { clock, device, reportError } = platform;
  const storedStatistics = await openPersistentStore(
    userDatabase,
    'background-fixes',
    statisticsSchema,
  );
  const isSaveDue = createThrottle(clock, MINUTE_MS);
  let statistics = statisticsSchema.parse({});
  /** `null` unless the previous fix arrived in the background and at driving speed. */
  let previousTimeMs: number | null = null;

  async function saveStatistics(): Promise<void> {
    if (statistics.durationMs > 0)
      await storedStatistics.updateState(statistics).catch(reportError);
  }

  return {
    store: storedStatistics.store,
    observeFix(fix: LocationFix): void {
      const timeMs = clock.getTimeMs();
      const gapMs = timeMs - (previousTimeMs ?? timeMs);
      previousTimeMs = hasDrivingSpeed(fix) && !device.isInForeground() ? timeMs : null;
      if (gapMs <= 0) return;
      statistics = {
        durationMs: statistics.durationMs + gapMs,
        maxGapMs: Math.max(statistics.maxGapMs, gapMs),
      };
      if (isSaveDue()) void saveStatistics();
    },
    async endDrive(): Promise<void> {
      await saveStatistics();
      statistics = statisticsSchema.parse({});
      previousTimeMs = null;
    },
  };
}
