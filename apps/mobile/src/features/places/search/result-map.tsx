import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLocationFix } from '../../../hooks/use-location';
import type { MapCamera, MapMarker } from '../../../platform/map/map-component';
import { getMetersPerDp } from '../../../platform/map/map-geometry';
import { MARKER_TOUCH_SIZE_DP } from '../../../platform/map/marker-appearance';
import { Banner, MapView, Section } from '../../../ui';
import type { Destination } from '../destination/destination';
import { useSearchOrigin } from '../hooks/use-search-origin';
import type { PlaceSearch } from '../list/use-place-search';
import { createPlaceDestination } from '../place-labels';
import { ResultRow } from './result-row';
import { getRowKey, PAGE_SIZE } from './search-rows';
import { useSearchRows } from './use-search-rows';

const MAX_MARKER_COUNT = 20;
/** The camera frames this many results, except those that are this far from the first. */
const FRAMED_RESULT_COUNT = 6;
const MAX_FRAME_RADIUS_METERS = 15_000;
const MAX_ZOOM = 15;

function frameResults(positions: Coordinates[], center: Coordinates, sizeDp: number): MapCamera {
  const radiusMeters = Math.max(
    ...positions
      .slice(0, FRAMED_RESULT_COUNT)
      .map((position) => getDistanceMeters(center, position))
      .filter((distanceMeters) => distanceMeters <= MAX_FRAME_RADIUS_METERS),
    1,
  );
  const radiusDp = (sizeDp - MARKER_TOUCH_SIZE_DP) / 2;
  const zoom = Math.log2((getMetersPerDp({ center, zoom: 0 }) * radiusDp) / radiusMeters);
  return { center: { lat: center.lat, lon: center.lon }, zoom: Math.min(zoom, MAX_ZOOM) };
}

interface ResultMapProps {
  search: PlaceSearch;
  onSelect: (destination: Destination) => void;
}

/** Shows the best results as pins around the first, which also has a row below the map. */
export function ResultMap({ search, onSelect }: ResultMapProps) {
  const { t } = useTranslation('places');
  const { width, height } = useWindowDimensions();
  const fix = useLocationFix();
  const { origin } = useSearchOrigin();
  const { data } = useSearchRows(search, origin, Infinity, PAGE_SIZE);
  const rows = data?.rows.slice(0, MAX_MARKER_COUNT) ?? [];
  const results = rows.map((row) => {
    const destination = row.place ? createPlaceDestination(row.place, t) : row.address;
    const { name: label, lat, lon } = destination;
    const kind = row.place ? (`place:${row.place.category}` as const) : 'address';
    return {
      destination,
      marker: { id: getRowKey(row), kind, label, lat, lon } satisfies MapMarker,
    };
  });
  const markers = results.map(({ marker }) => marker);

  function handleMarkerPress({ id }: MapMarker): void {
    const result = results.find(({ marker }) => marker.id === id);
    if (result) onSelect(result.destination);
  }

  return (
    <>
      <MapView
        label={t('search.map')}
        camera={frameResults(markers, markers[0] ?? origin, Math.min(width, height / 2))}
        markers={markers}
        userPosition={fix}
        onMarkerPress={handleMarkerPress}
      />
      {rows[0] && <ResultRow row={rows[0]} timeMs={search.criteria.timeMs} onSelect={onSelect} />}
      {data?.rows.length === 0 && (
        <Section>
          <Banner message={t('list.nothingFound')} />
        </Section>
      )}
    </>
  );
}
