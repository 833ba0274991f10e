import type { Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { useStreet } from '../../../hooks/use-street';

/** Returns `place.address`, else the nearest street and its settlement, else an empty string. */
export function usePlaceAddress(place: Place): string {
  const { t } = useTranslation('places');
  const street = useStreet(place.address === '' ? place : null);
  if (!street) return place.address;
  const streetName = street.name || street.roadNumber;
  const { settlement } = street;
  if (!streetName) return settlement ?? '';
  return settlement
    ? t('nearStreetInSettlement', { street: streetName, settlement })
    : t('nearStreet', { street: streetName });
}
