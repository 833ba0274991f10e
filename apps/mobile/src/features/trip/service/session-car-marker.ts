import { getDistanceMeters, type Coordinates, type LocationFix } from '@guide/core/geo';
import { getAccuracyMeters, selectZoneFix, type ParkingSession } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { ParkedCarService } from '../../parked-car/runtime';
import type { ParkingService } from '../../parking/runtime';

const SAME_SPOT_METERS = 50;
/** For this long after parking, a distance from the pin is taken for a walk and not for a drive. */
const MAX_WALK_DURATION_MS = 30 * MINUTE_MS;

/**
 * Returns a function that marks the car at the phone's position when a session starts. It keeps a pin
 * that is more likely to be right, since a driver often pays after walking away.
 */
export function createSessionCarMarker(
  { addDisposer, location, platform: { clock } }: RuntimeContext,
  { zones }: ParkingService,
  parkedCar: ParkedCarService,
) {
  // The tracker drops its fix when a permission prompt or the composer covers the app.
  let latestFix = location.store.getState().fix;
  addDisposer(location.store.subscribe(({ fix }) => (latestFix = fix ?? latestFix)));

  function isPinCurrent(pin: Coordinates, isRecent: boolean, fix: LocationFix, zoneCode: string) {
    const isInZone = (position: Coordinates) =>
      zones.findParkingAt(position)?.zone.code === zoneCode;
    return (
      getDistanceMeters(pin, fix) <= SAME_SPOT_METERS + getAccuracyMeters(fix) ||
      (isInZone(pin) && (isRecent || !isInZone(fix)))
    );
  }

  return async ({ zoneCode }: ParkingSession): Promise<void> => {
    const fix = selectZoneFix(null, latestFix, clock.getTimeMs());
    if (!fix) return;
    const { car } = parkedCar.store.getState();
    if (!car) return parkedCar.markCar(fix);

    const isRecent = clock.getTimeMs() - Date.parse(car.parkedAt) <= MAX_WALK_DURATION_MS;
    const isCurrent = car.position ? isPinCurrent(car.position, isRecent, fix, zoneCode) : isRecent;
    if (!isCurrent) await parkedCar.markCar(fix);
  };
}
