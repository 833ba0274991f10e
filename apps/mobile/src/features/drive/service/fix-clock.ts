import type { LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import { CLOCK_TOLERANCE_MS } from '../../../runtime/reference-clock';
import type { RuntimeContext } from '../../../runtime/runtime-context';

const DELIVERY_JITTER_MS = 2 * SECOND_MS;
const CONFIRMATION_DURATION_MS = 4 * SECOND_MS;

/**
 * Estimates the clock that stamps the fixes, against which their age is measured. It is either the
 * device's or the satellites'. A difference from the device's clock that stays constant while the
 * timestamps advance is an offset; that of a cached fix or of a backlog does not stay constant.
 */
export function createFixClock({ platform: { clock }, referenceClock }: RuntimeContext) {
  let offsetMs = 0;
  let candidate: { offsetMs: number; timestampMs: number } | null = null;

  return {
    getTimeMs: () => clock.getTimeMs() + offsetMs,
    /** Takes the newest fix of each batch, as it arrives. */
    observeFix({ timestampMs }: LocationFix): void {
      const measuredOffsetMs = timestampMs - clock.getTimeMs();
      if (!candidate || Math.abs(measuredOffsetMs - candidate.offsetMs) > DELIVERY_JITTER_MS) {
        candidate = { offsetMs: measuredOffsetMs, timestampMs };
      }
      const changeMs = Math.abs(measuredOffsetMs - offsetMs);
      const isConfirmed = timestampMs - candidate.timestampMs >= CONFIRMATION_DURATION_MS;
      if (!isConfirmed || changeMs <= DELIVERY_JITTER_MS) return;
      offsetMs = measuredOffsetMs;
      // Only satellite time can move this far against the device's clock, and it needs no network.
      if (changeMs > CLOCK_TOLERANCE_MS) referenceClock.synchronizeTime(timestampMs);
    },
  };
}
