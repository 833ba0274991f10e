import { getDistanceMeters, METERS_PER_DEGREE, type Coordinates } from '@guide/core/geo';

/** Pins that are farther apart can be told apart by zooming in. */
const COINCIDENCE_RADIUS_METERS = 10;

/** Lays out pins at one position side by side, `spacingDegrees` of longitude apart. It keeps the order. */
export function spreadCoincidentPins<TPin extends Coordinates>(
  pins: readonly TPin[],
  spacingDegrees: number,
): TPin[] {
  const movedPins = new Map<TPin, TPin>();
  const sortedPins = [...pins].sort((first, second) => first.lat - second.lat);
  sortedPins.forEach((anchor, anchorIndex) => {
    if (movedPins.has(anchor)) return;
    const group = [anchor];
    const maxLat = anchor.lat + COINCIDENCE_RADIUS_METERS / METERS_PER_DEGREE;
    for (let index = anchorIndex + 1; index < sortedPins.length; index += 1) {
      const pin = sortedPins[index]!;
      if (pin.lat > maxLat) break;
      if (!movedPins.has(pin) && getDistanceMeters(anchor, pin) <= COINCIDENCE_RADIUS_METERS)
        group.push(pin);
    }
    if (group.length === 1) return;
    group.forEach((pin, index) => {
      const lon = anchor.lon + (index - (group.length - 1) / 2) * spacingDegrees;
      movedPins.set(pin, { ...pin, lon });
    });
  });
  return pins.map((pin) => movedPins.get(pin) ?? pin);
}
