import 'maplibre-gl/dist/maplibre-gl.css';
import { createMapStyle, MAP_COLORS } from '@guide/design/map-style';
import { Layer, Map as MapLibre, Source, type MapRef } from '@vis.gl/react-maplibre';
import * as mapLibrary from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import type {
  MapCamera,
  MapComponent,
  MapComponentProps,
  MapRegion,
} from '../../src/platform/map/map-component';
import {
  FOLLOW_DURATION_MS,
  FOLLOW_PITCH_DEGREES,
  getMapPadding,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  MOVE_DURATION_MS,
} from '../../src/platform/map/map-geometry';
import { getPolygonAppearance, WATCHED_ROAD_LINES } from '../../src/platform/map/marker-appearance';
import { FONT_FAMILIES } from '../../src/ui';
import { MapLibreOverlays } from './maplibre-overlays';

const WORKER_PATH = '/vendor/maplibre/maplibre-gl-worker.mjs';

/** Returns the browser's stand-in for react-native-maps, which draws the server's vector tiles. */
export function createMapLibreMap(serverUrl: string): MapComponent {
  mapLibrary.setWorkerUrl(new URL(WORKER_PATH, window.location.origin).href);
  return (props) => <MapLibreMap {...props} serverUrl={serverUrl} />;
}

function Polygons({ polygons, colorScheme }: MapComponentProps) {
  const color = MAP_COLORS[colorScheme].zone;
  const features = (polygons ?? []).map((polygon) => ({
    type: 'Feature' as const,
    geometry: polygon.geometry,
    properties: getPolygonAppearance(polygon),
  }));
  return (
    <Source type="geojson" data={{ type: 'FeatureCollection', features }}>
      <Layer type="fill" paint={{ 'fill-color': color, 'fill-opacity': ['get', 'fillOpacity'] }} />
      <Layer
        type="line"
        paint={{
          'line-color': color,
          'line-width': ['get', 'lineWidth'],
          'line-opacity': ['get', 'lineOpacity'],
        }}
      />
    </Source>
  );
}

function WatchedRoad({ watchedRoad = [], colorScheme }: MapComponentProps) {
  const color = MAP_COLORS[colorScheme].watchedRoad;
  const coordinates = watchedRoad.map(({ lat, lon }) => [lon, lat]);
  return (
    <Source
      type="geojson"
      data={{ type: 'MultiLineString', coordinates: coordinates.length > 1 ? [coordinates] : [] }}
    >
      {WATCHED_ROAD_LINES.map(({ width, opacity }) => (
        <Layer
          key={width}
          type="line"
          layout={{ 'line-cap': 'round', 'line-join': 'round' }}
          paint={{ 'line-color': color, 'line-width': width, 'line-opacity': opacity }}
        />
      ))}
    </Source>
  );
}

function toCoordinates(lngLat: mapLibrary.LngLat) {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

function getRegion(map: mapLibrary.Map): MapRegion {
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
  const { label, initialCamera, colorScheme, isFollowing, isInteractive } = props;
  const { center, zoom } = initialCamera;
  const [map, setMap] = useState<MapRef | null>(null);
  const [creationError, setCreationError] = useState<Error>();
  const mapStyle = useMemo(
    () => createMapStyle({ serverUrl, colorScheme, fontFamily: FONT_FAMILIES.regular }),
    [serverUrl, colorScheme],
  );

  function toCameraOptions({ center, zoom, headingDegrees = 0 }: MapCamera) {
    const height = (map?.getContainer().clientHeight ?? 0) - (props.bottomInsetDp ?? 0);
    return {
      center,
      zoom,
      bearing: headingDegrees,
      pitch: isFollowing ? FOLLOW_PITCH_DEGREES : 0,
      padding: getMapPadding(props, Math.max(0, height)),
    };
  }

  function reportRegion(instance: mapLibrary.Map): void {
    // A covered screen has a width of 0, and an interrupted animation also emits `moveend`.
    const isVisible = instance.getContainer().clientWidth > 0;
    if (isVisible && !instance.isMoving()) props.onRegionChange?.(getRegion(instance));
  }

  const initializeMap = useEffectEvent(() => {
    map?.getMap().touchZoomRotate.disableRotation();
    map?.jumpTo(toCameraOptions(initialCamera));
  });
  useEffect(() => initializeMap(), [map]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      const animation = isFollowing
        ? { duration: FOLLOW_DURATION_MS, easing: (progress: number) => progress }
        : { duration: props.isMotionReduced ? 0 : MOVE_DURATION_MS };
      map?.easeTo({ ...toCameraOptions(camera), ...animation, essential: true });
    },
  }));

  // An error boundary replaces the map with its fallback.
  if (creationError) throw creationError;
  return (
    <MapLibre
      ref={setMap}
      mapLib={mapLibrary}
      mapStyle={mapStyle}
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
      initialViewState={{ latitude: center.lat, longitude: center.lon, zoom }}
      minZoom={MIN_MAP_ZOOM}
      maxZoom={MAX_MAP_ZOOM}
      maxPitch={isFollowing ? FOLLOW_PITCH_DEGREES : 0}
      interactive={isInteractive}
      dragRotate={false}
      attributionControl={false}
      locale={{ 'Map.Title': label }}
      onMoveEnd={({ target }) => queueMicrotask(() => reportRegion(target))}
      onResize={() => isFollowing && map?.jumpTo(toCameraOptions(initialCamera))}
      onClick={({ lngLat, originalEvent, target }) => {
        if (originalEvent.target === target.getCanvas()) props.onPress?.(toCoordinates(lngLat));
      }}
      onError={(event) => {
        if (!event.target) setCreationError(event.error);
        // As on a phone, a tile that fails to load leaves a blank area.
        else if (!('tile' in event)) console.error(event.error);
      }}
    >
      {props.polygons && <Polygons {...props} />}
      {props.watchedRoad && <WatchedRoad {...props} />}
      <MapLibreOverlays {...props} />
    </MapLibre>
  );
}
