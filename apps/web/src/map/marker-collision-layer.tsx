import { useQuery } from '@tanstack/react-query';
import { Layer, Source } from '@vis.gl/react-maplibre';
import { websiteSettingsQuery } from '../api';
import { MARKER_COLLISION_LAYER } from './marker-collision';

/**
 * Markers are HTML, which label placement ignores. An invisible symbol of the same size at each of
 * `points` ([lon, lat]) moves a settlement's name to a free side of the marker.
 */
export function MarkerCollisionLayer({ points }: { points: number[][] }) {
  // An external style may have no other positions for its labels, which would then be hidden.
  if (useQuery(websiteSettingsQuery).data?.mapStyleUrl) return null;
  return (
    <Source type="geojson" data={{ type: 'MultiPoint', coordinates: points }}>
      <Layer {...MARKER_COLLISION_LAYER} />
    </Source>
  );
}
