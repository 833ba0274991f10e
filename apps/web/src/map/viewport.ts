import type { BoundingBox, Coordinates } from '@guide/core/geo';
import { useMap as useMapCollection, type MapRef } from '@vis.gl/react-maplibre';
import { LngLatBounds, type FitBoundsOptions } from 'maplibre-gl';
import { useEffect, useState } from 'react';

/** The zoom level at which street names and unclustered markers are visible. */
export const STREET_ZOOM = 15;

/** Returns `undefined` until the map exists, and in a browser without WebGL. */
export function useMap(): MapRef | undefined {
  const maps = useMapCollection();
  return maps.current ?? maps.default;
}

export function convertToLngLatBounds(box: BoundingBox): [number, number, number, number] {
  return [box.minLon, box.minLat, box.maxLon, box.maxLat];
}

export function fitPositions(
  map: Pick<MapRef, 'fitBounds'>,
  positions: Coordinates[],
  options: FitBoundsOptions,
): void {
  const bounds = positions.reduce((box, position) => box.extend(position), new LngLatBounds());
  if (!bounds.isEmpty()) map.fitBounds(bounds, { padding: 48, ...options });
}

function getViewport(map: MapRef) {
  return { bounds: map.getBounds(), zoom: map.getZoom() };
}

/** Returns the bounds and zoom at the latest `moveend`. */
export function useViewport() {
  const map = useMap();
  const [viewport, setViewport] = useState(() => map && getViewport(map));
  useEffect(() => {
    if (!map) return;
    const updateViewport = () => setViewport(getViewport(map));
    updateViewport();
    const subscription = map.on('moveend', updateViewport);
    return () => subscription.unsubscribe();
  }, [map]);
  return viewport;
}
