import { getDistanceMeters, type Coordinates, type LocationFix } from '@guide/core/geo';
import { getAccuracyMeters, selectZoneFix, type ParkingSession } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { ParkedCar, ParkedCarService } from '../../parked-car/runtime';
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

  function isCarCurrent(
    { position, parkedAt }: ParkedCar,
    fix: LocationFix | null,
    zoneCode: string,
  ) {
    const isInZone = (point: Coordinates) => zones.findParkingAt(point)?.zone.code === zoneCode;
    const isRecent = clock.getTimeMs() - Date.parse(parkedAt) <= MAX_WALK_DURATION_MS;
    if (!position) return isRecent;
    if (!fix) return isRecent || isInZone(position);
    return (
      getDistanceMeters(position, fix) <= SAME_SPOT_METERS + getAccuracyMeters(fix) ||
      (isInZone(position) && (isRecent || !isInZone(fix)))
    );
  }

  return async ({ zoneCode }: ParkingSession): Promise<void> => {
    const fix = selectZoneFix(null, latestFix, clock.getTimeMs());
    const { car } = parkedCar.store.getState();
    if (car && isCarCurrent(car, fix, zoneCode)) return;
    if (fix) return parkedCar.markCar(fix);
    // A zone without an outline cannot contradict the pin.
    if (car?.position && zones.getZoneIndex().findZoneByCode(zoneCode, null))
      await parkedCar.removeCar();
  };
}
