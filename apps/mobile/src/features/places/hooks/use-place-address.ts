import type { Place } from '@guide/core/places';
import { useFormatter } from '../../../hooks/use-formatter';
import { useStreet } from '../../../hooks/use-street';

/** Returns `place.address`, else the nearest street and its settlement, else an empty string. */
export function usePlaceAddress(place: Place): string {
  const { formatRoadVicinity } = useFormatter();
  const street = useStreet(place.address === '' ? place : null);
  return street ? formatRoadVicinity(street.name, street.settlement) : place.address;
}
