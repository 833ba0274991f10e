import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import type { MapCluster, MapMarker } from '../../platform/map/map-component';
import { BottomSheet } from '../../ui';
import { openPlace, PlaceRow, usePlaceQuery } from '../places';
import { hasPin, type MapContent } from './use-map-places';

/** The extent of a cluster at the maximum expansion zoom. */
const CLUSTER_RADIUS_METERS = 40;
const MAX_ROW_COUNT = 100;

interface ClusterSheetProps extends MapContent {
  cluster: MapCluster;
  /** The map's single pins, which can lie within the cluster's radius. */
  markers: MapMarker[];
  onClose: () => void;
}

/** Lists the places that zooming cannot separate, such as the shops of one building. */
export function ClusterSheet({ cluster, markers, onClose, ...content }: ClusterSheetProps) {
  const { categories, search, bankId } = content;
  const { t } = useTranslation('map');
  const timeMs = useCurrentTimeMs();
  const { data } = usePlaceQuery(['cluster', cluster.id, categories, bankId], (places) =>
    places.searchPlaces({
      ...search?.criteria,
      timeMs,
      origin: cluster,
      radiusMeters: CLUSTER_RADIUS_METERS,
      limit: MAX_ROW_COUNT,
      eventsEndAfterMs: timeMs,
      predicate: (place) => hasPin(place, content) && (search?.criteria.predicate?.(place) ?? true),
    }),
  );

  function handlePress(placeId: string): void {
    onClose();
    openPlace(placeId);
  }

  return (
    <BottomSheet isOpen={data !== undefined} title={t('placesHere')} onClose={onClose}>
      {data?.results
        .filter(({ place }) => !markers.some(({ id }) => id === place.id))
        .map(({ place }) => (
          <PlaceRow key={place.id} place={place} timeMs={timeMs} onPress={handlePress} />
        ))}
    </BottomSheet>
  );
}
