import type { Place } from '@guide/core/places';

export function usePlaceAddress(place: Place): string {
  return place.address;
}
