import { getDistanceMeters } from '@guide/core/geo';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { Button, SectionHeading, useAsyncAction } from '../../../ui';
import { useSearchService } from '../context';
import type { Destination } from '../destination/destination';
import { usePlaceQuery } from '../hooks/use-place-query';
import { useSearchOrigin } from '../hooks/use-search-origin';
import { PlaceRow } from '../list/place-row';
import { AddressRow } from './address-row';

/** Lists the results that the user opened last, without the places that are no longer listed. */
export function RecentDestinations({ onSelect }: { onSelect: (destination: Destination) => void }) {
  const { t } = useTranslation('places');
  const { store, clearRecentDestinations } = useSearchService();
  const { origin, isUserPosition } = useSearchOrigin();
  const timeMs = useCurrentTimeMs();
  const destinations = useStore(store, (state) => state.recentDestinations);
  const placeIds = destinations.flatMap(({ placeId }) => placeId ?? []);
  const { data: recentPlaces } = usePlaceQuery(['recent', placeIds], (places) =>
    places.getPlaces(placeIds),
  );
  const clearAction = useAsyncAction(clearRecentDestinations);

  if (destinations.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('search.recent')} />
      {destinations.map((destination) => {
        const { name, lat, lon, placeId } = destination;
        const rowProps = {
          distanceMeters: isUserPosition ? getDistanceMeters(origin, destination) : undefined,
          onPress: () => onSelect(destination),
        };
        if (!placeId)
          return <AddressRow key={[name, lat, lon].join()} address={destination} {...rowProps} />;
        const place = recentPlaces?.find(({ id }) => id === placeId);
        return place && <PlaceRow key={placeId} place={place} timeMs={timeMs} {...rowProps} />;
      })}
      <Button label={t('search.clearRecent')} variant="text" onPress={clearAction.run} />
    </>
  );
}
