import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Destination } from '../destination/destination';
import { PlaceRow } from '../list/place-row';
import { createPlaceDestination } from '../place-labels';
import { AddressRow } from './address-row';
import type { SearchRow } from './search-rows';

interface ResultRowProps {
  row: SearchRow;
  timeMs: number;
  hasPicture?: boolean;
  onSelect: (destination: Destination) => void;
}

export const ResultRow = memo(function ResultRow({
  row,
  timeMs,
  hasPicture,
  onSelect,
}: ResultRowProps) {
  const { t } = useTranslation('places');
  const { place, address, distanceMeters } = row;
  return place ? (
    <PlaceRow
      place={place}
      distanceMeters={distanceMeters}
      timeMs={timeMs}
      hasPicture={hasPicture}
      onPress={() => onSelect(createPlaceDestination(place, t))}
    />
  ) : (
    <AddressRow
      address={address}
      distanceMeters={distanceMeters}
      onPress={() => onSelect(address)}
    />
  );
});
