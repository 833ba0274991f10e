import { getDistanceMeters, type LocationFix } from '@guide/core/geo';
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import type { DriveState } from '@guide/streets';
import { z } from 'zod';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';

const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
/** A car that stands on a motorway or trunk road is in a jam. */
const EXPRESSWAY_IDLE_TIMEOUT_MS = 3 * HOUR_MS;
/** About 10 km/h, which excludes walking away from the car. */
const MIN_DRIVING_SPEED_MPS = 2.8;
const DISPLACEMENT_WINDOW_MS = MINUTE_MS;
/** A phone indoors reports spikes of speed, and without a speed it reports jumps of position. */
const MIN_DISPLACEMENT_METERS = { withSpeed: 25, withoutSpeed: 200 };

const activitySchema = z.object({
  drivenAtMs: z.number().optional(),
  isOnExpressway: z.boolean().default(false),
});

export function hasDrivingSpeed({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps >= MIN_DRIVING_SPEED_MPS;
}

function hasDriven(origin: LocationFix, fix: LocationFix): boolean {
  const displacementMeters =
    getDistanceMeters(origin, fix) - (origin.accuracyMeters ?? 0) - (fix.accuracyMeters ?? 0);
  return fix.speedMps === null
    ? displacementMeters >= MIN_DISPLACEMENT_METERS.withoutSpeed
    : displacementMeters >= MIN_DISPLACEMENT_METERS.withSpeed && hasDrivingSpeed(fix);
}

/** Tracks when the car last drove. That is stored, because drive updates outlive even a reboot. */
export async function openIdleMonitor({ platform, userDatabase }: RuntimeContext) {
  const { clock, reportError } = platform;
  const storedActivity = await openPersistentStore(userDatabase, 'drive-activity', activitySchema);
  let activity = { drivenAtMs: clock.getTimeMs(), ...storedActivity.store.getState() };
  let savedActivity: typeof activity | null = null;
  let origin: LocationFix | null = null;

  async function updateActivity(change: Partial<typeof activity>): Promise<void> {
    activity = { ...activity, ...change };
    const isSaveDue =
      activity.isOnExpressway !== savedActivity?.isOnExpressway ||
      Math.abs(activity.drivenAtMs - savedActivity.drivenAtMs) >= MINUTE_MS;
    if (!isSaveDue) return;
    savedActivity = activity;
    await storedActivity.updateState(activity).catch(reportError);
  }

  return {
    resetIdleTime(): Promise<void> {
      origin = null;
      return updateActivity({ drivenAtMs: clock.getTimeMs() });
    },
    observeFix(fix: LocationFix): void {
      const isDriving = origin !== null && hasDriven(origin, fix);
      if (isDriving) void updateActivity({ drivenAtMs: clock.getTimeMs() });
      const originAgeMs = Math.abs(fix.timestampMs - (origin?.timestampMs ?? Infinity));
      if (isDriving || originAgeMs >= DISPLACEMENT_WINDOW_MS) origin = fix;
    },
    observeRoad({ roadClass }: DriveState): void {
      void updateActivity({ isOnExpressway: roadClass === 'motorway' || roadClass === 'trunk' });
    },
    hasTimedOut: () =>
      Math.abs(clock.getTimeMs() - activity.drivenAtMs) >=
      (activity.isOnExpressway ? EXPRESSWAY_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS),
  };
}
