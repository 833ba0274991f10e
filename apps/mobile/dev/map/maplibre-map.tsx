import 'maplibre-gl/dist/maplibre-gl.css';
import { createMapStyle, MAP_COLORS } from '@guide/design/map-style';
import { Map as MapLibre, setWorkerUrl, type LngLat, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type {
  MapCamera,
  MapComponent,
  MapComponentProps,
  MapRegion,
} from '../../src/platform/map/map-component';
import {
  FOLLOW_DURATION_MS,
  FOLLOW_TOP_PADDING_RATIO,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  MOVE_DURATION_MS,
} from '../../src/platform/map/map-geometry';
import { getPolygonAppearance } from '../../src/platform/map/marker-appearance';
import { FONT_FAMILIES } from '../../src/ui';
import { MapLibreOverlays } from './maplibre-overlays';

const WORKER_PATH = '/vendor/maplibre/maplibre-gl-worker.mjs';

/** Returns the browser's stand-in for react-native-maps, which draws the server's vector tiles. */
export function createMapLibreMap(serverUrl: string): MapComponent {
  setWorkerUrl(new URL(WORKER_PATH, window.location.origin).href);
  return (props) => <MapLibreMap {...props} serverUrl={serverUrl} />;
}

function createStyle(
  serverUrl: string,
  colorScheme: MapComponentProps['colorScheme'],
  polygons: MapComponentProps['polygons'] = [],
): StyleSpecification {
  const style = createMapStyle({ serverUrl, colorScheme, fontFamily: FONT_FAMILIES.regular });
  const color = MAP_COLORS[colorScheme].zone;
  const features = polygons.map((polygon) => ({
    type: 'Feature' as const,
    geometry: polygon.geometry,
    properties: getPolygonAppearance(polygon),
  }));
  style.sources.polygons = { type: 'geojson', data: { type: 'FeatureCollection', features } };
  style.layers.push(
    {
      id: 'polygon-fill',
      type: 'fill',
      source: 'polygons',
      paint: { 'fill-color': color, 'fill-opacity': ['get', 'fillOpacity'] },
    },
    {
      id: 'polygon-outline',
      type: 'line',
      source: 'polygons',
      paint: { 'line-color': color, 'line-width': ['get', 'lineWidth'] },
    },
  );
  return style;
}

function toCoordinates(lngLat: LngLat) {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

function getRegion(map: MapLibre): MapRegion {
  const bounds = map.getBounds();
  return {
    center: toCoordinates(map.getCenter()),
    zoom: map.getZoom(),
    bounds: {
      minLat: bounds.getSouth(),
      minLon: bounds.getWest(),
      maxLat: bounds.getNorth(),
      maxLon: bounds.getEast(),
    },
  };
}

function MapLibreMap({ ref, serverUrl, ...props }: MapComponentProps & { serverUrl: string }) {
  const { label, initialCamera, colorScheme, polygons, isFollowing, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const style = useMemo(
    () => createStyle(serverUrl, colorScheme, polygons),
    [serverUrl, colorScheme, polygons],
  );

  function toCameraOptions({ center, zoom, headingDegrees = 0 }: MapCamera) {
    const height = containerRef.current?.clientHeight ?? 0;
    const top = isFollowing ? height * FOLLOW_TOP_PADDING_RATIO : 0;
    return {
      center,
      zoom,
      bearing: headingDegrees,
      padding: { top, right: 0, bottom: 0, left: 0 },
    };
  }

  const reportRegion = useEffectEvent((instance: MapLibre) => {
    // A screen that is covered by another has no size. An interrupted animation also ends.
    const isVisible = instance.getContainer().clientWidth > 0;
    if (isVisible && !instance.isMoving()) props.onRegionChange?.(getRegion(instance));
  });
  const reportPress = useEffectEvent((lngLat: LngLat) => props.onPress?.(toCoordinates(lngLat)));

  const updatePadding = useEffectEvent((instance: MapLibre) => {
    if (isFollowing) instance.jumpTo(toCameraOptions(initialCamera));
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const instance = new MapLibre({
      container,
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      maxPitch: 0,
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
      locale: { 'Map.Title': label },
    });
    instance.touchZoomRotate.disableRotation();
    instance.on('moveend', () => queueMicrotask(() => reportRegion(instance)));
    instance.on('resize', () => updatePadding(instance));
    instance.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === instance.getCanvas()) reportPress(lngLat);
    });
    // As on a phone, a tile that fails to load leaves a blank area.
    instance.on('error', (event) => {
      if (!('tile' in event)) console.error(event.error);
    });
    return instance.jumpTo(toCameraOptions(initialCamera));
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const instance = createMap(containerRef.current);
    setMap(instance);
    return () => instance.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(style);
  }, [map, style]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      const animation = isFollowing
        ? { duration: FOLLOW_DURATION_MS, easing: (progress: number) => progress }
        : { duration: MOVE_DURATION_MS };
      map?.easeTo({ ...toCameraOptions(camera), ...animation });
    },
  }));

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map && <MapLibreOverlays {...props} map={map} />}
    </div>
  );
}
