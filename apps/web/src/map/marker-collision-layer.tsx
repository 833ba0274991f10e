import { useQuery } from '@tanstack/react-query';
import { Layer, Source } from '@vis.gl/react-maplibre';
import { websiteSettingsQuery } from '../api';

/**
 * Markers are HTML, which label placement ignores. An invisible symbol of the same size at each of
 * `points` ([lon, lat]) moves a settlement's name to a free side of the marker.
 */
export function MarkerCollisionLayer({ points }: { points: number[][] }) {
  // An external style may have no other positions for its labels, which would then be hidden.
  if (useQuery(websiteSettingsQuery).data?.mapStyleUrl) return null;
  return (
    <Source type="geojson" data={{ type: 'MultiPoint', coordinates: points }}>
      <Layer
        type="symbol"
        layout={{
          'text-field': '00',
          'text-font': ['Fira Sans'],
          'text-size': 27,
          'text-line-height': 1,
          'text-padding': 0,
          'text-allow-overlap': true,
        }}
        paint={{ 'text-opacity': 0 }}
      />
    </Source>
  );
}
