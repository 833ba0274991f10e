import type { SourceParkingZone, SourcePlace, SourceSpeedCamera } from '@guide/core/dataset';
import type { Coordinates } from '@guide/core/geo';
import { createSearchKey } from '@guide/core/text';

// Record ids are derived from these keys. Changing one makes the next import duplicate records.

/** Five decimal places are about a metre. */
function getPositionKey({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function getPlaceKey(place: SourcePlace): string {
  return (
    place.sourceId ?? `${place.category}/${getPositionKey(place)}/${createSearchKey(place.name)}`
  );
}

export function getSpeedCameraKey(camera: SourceSpeedCamera): string {
  return camera.sourceId ?? `${getPositionKey(camera)}/${camera.heading ?? ''}`;
}

export function getParkingZoneKey({ code, smsNumber }: SourceParkingZone): string {
  return `${code.toUpperCase()}/${smsNumber}`;
}
