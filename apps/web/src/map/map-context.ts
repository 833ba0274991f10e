import type { BoundingBox, Coordinates } from '@guide/core/geo';
import { LngLatBounds, type Map as MapLibre } from 'maplibre-gl';
import { createContext, useContext, useEffect, useState } from 'react';

/** Shows street names and single pins. */
export const STREET_ZOOM = 15;

export const MapContext = createContext<MapLibre | null>(null);

/** Returns `null` until the map exists, and in a browser without WebGL. */
export function useMap(): MapLibre | null {
  return useContext(MapContext);
}

export function convertToLngLatBounds(box: BoundingBox): [number, number, number, number] {
  return [box.minLon, box.minLat, box.maxLon, box.maxLat];
}

export function fitPositions(map: MapLibre, positions: Coordinates[], maxZoom: number): void {
  const bounds = new LngLatBounds();
  for (const { lat, lon } of positions) bounds.extend([lon, lat]);
  map.fitBounds(bounds, { padding: 48, maxZoom });
}

function getViewport(map: MapLibre) {
  return { bounds: map.getBounds(), zoom: map.getZoom() };
}

/** Returns what the map showed at the end of its latest movement. */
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
