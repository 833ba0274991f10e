import { getDistanceMeters, type LocationFix } from '@guide/core/geo';

/** Above this speed, normal deceleration cannot reach 0 by the next fix. */
const MAX_STOPPING_SPEED_MPS = 4;
/** Drift stays within this multiple of the accuracy. */
const MAX_DRIFT_ACCURACY_RATIO = 4;

/**
 * Android reports a standstill and an unknown speed alike, so both arrive as `null`. The returned
 * function sets the speed to 0 from the end of a measured deceleration until the car leaves the
 * position. Otherwise the drift at a red light would be matched as driving.
 */
export function createStandstillFilter() {
  let stoppingFix: LocationFix | undefined;

  return (fix: LocationFix, accuracyMeters: number): LocationFix => {
    if (fix.speedMps !== null) {
      stoppingFix = fix.speedMps <= MAX_STOPPING_SPEED_MPS ? fix : undefined;
      return fix;
    }
    const maxDriftMeters = MAX_DRIFT_ACCURACY_RATIO * accuracyMeters;
    if (stoppingFix && getDistanceMeters(stoppingFix, fix) > maxDriftMeters)
      stoppingFix = undefined;
    return stoppingFix ? { ...fix, speedMps: 0 } : fix;
  };
}
