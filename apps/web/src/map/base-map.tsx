import 'maplibre-gl/dist/maplibre-gl.css';
import type { Coordinates } from '@guide/core/geo';
import { createMapStyle } from '@guide/design/map-style';
import { ActionIcon, Anchor, Badge, Center, useComputedColorScheme } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Minus, Plus } from 'lucide-react';
import { Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { datasetQuery, websiteSettingsQuery } from '../api';
import { convertToLngLatBounds, MapContext, STREET_ZOOM } from './map-context';
import classes from './map.module.css';

setWorkerUrl(workerUrl);

const HUNGARY_BOUNDS = { minLat: 45.7, minLon: 16.1, maxLat: 48.6, maxLon: 22.9 };

interface BaseMapProps {
  label: string;
  /** The default view is the whole dataset. */
  initialCenter?: Coordinates;
  /** For a page that provides `MapContext` to components outside the map. */
  onMapCreate?: (map: MapLibre) => void;
  /** Markers. */
  children?: ReactNode;
}

/** The road atlas map in the current theme. It fills its parent, which needs a height. */
export function BaseMap({ label, initialCenter, onMapCreate, children }: BaseMapProps) {
  const { t } = useTranslation();
  const colorScheme = useComputedColorScheme();
  const dataset = useQuery(datasetQuery);
  const settings = useQuery(websiteSettingsQuery);
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const [isUnsupported, setIsUnsupported] = useState(false);
  const isConfigured = dataset.isFetched && settings.isFetched;
  const mapStyleUrl = settings.data?.mapStyleUrl;

  const createMap = useEffectEvent((container: HTMLElement) => {
    const instance = new MapLibre({
      container,
      ...(initialCenter
        ? { center: initialCenter, zoom: STREET_ZOOM }
        : { bounds: convertToLngLatBounds(dataset.data?.bounds ?? HUNGARY_BOUNDS) }),
      minZoom: 4,
      maxZoom: 19,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      // An external style brings its own attribution.
      attributionControl: mapStyleUrl ? {} : false,
      locale: { 'Map.Title': label },
    });
    instance.touchZoomRotate.disableRotation();
    instance.keyboard.disableRotation();
    setMap(instance);
    onMapCreate?.(instance);
    return instance;
  });

  useEffect(() => {
    if (!isConfigured || !containerRef.current) return;
    try {
      const instance = createMap(containerRef.current);
      return () => instance.remove();
    } catch (error) {
      console.warn('MapLibre could not start', error);
      setIsUnsupported(true);
    }
  }, [isConfigured]);

  useEffect(() => {
    map?.setStyle(
      mapStyleUrl ??
        createMapStyle({ serverUrl: window.location.origin, colorScheme, fontFamily: 'Fira Sans' }),
    );
  }, [map, mapStyleUrl, colorScheme]);

  return (
    <div className={classes.frame}>
      {isUnsupported ? (
        <Center h="100%" p="md" c="dimmed">
          {t('map.unavailable')}
        </Center>
      ) : (
        <div ref={containerRef} className={classes.container} />
      )}
      {map && (
        <ActionIcon.Group orientation="vertical" className={classes.zoomButtons}>
          <ActionIcon
            variant="default"
            size={44}
            aria-label={t('map.zoomIn')}
            onClick={() => map.zoomIn()}
          >
            <Plus size={20} />
          </ActionIcon>
          <ActionIcon
            variant="default"
            size={44}
            aria-label={t('map.zoomOut')}
            onClick={() => map.zoomOut()}
          >
            <Minus size={20} />
          </ActionIcon>
        </ActionIcon.Group>
      )}
      {dataset.data?.isSample && (
        <Badge color="warning" className={classes.sampleBadge}>
          {t('map.sample')}
        </Badge>
      )}
      {!mapStyleUrl && (
        <Anchor
          href="https://www.openstreetmap.org/copyright"
          size="xs"
          c="dimmed"
          className={classes.attribution}
        >
          {t('map.attribution')}
        </Anchor>
      )}
      <MapContext value={map}>{children}</MapContext>
    </div>
  );
}
