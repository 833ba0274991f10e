import 'maplibre-gl/dist/maplibre-gl.css';
import type { Coordinates } from '@guide/core/geo';
import { createMapStyle } from '@guide/design/map-style';
import { ActionIcon, Anchor, Badge, Center, useComputedColorScheme } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Map as MapLibre, type MapProps, type MapRef } from '@vis.gl/react-maplibre';
import { Minus, Plus } from 'lucide-react';
import * as mapLibrary from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { use, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { datasetQuery, websiteSettingsQuery } from '../api';
import { PortalChildrenContext } from './map-portal';
import classes from './map.module.css';
import { TileRetry } from './tile-retry';
import { convertToLngLatBounds, STREET_ZOOM, useMap } from './viewport';

const HUNGARY_BOUNDS = { minLat: 45.7, minLon: 16.1, maxLat: 48.6, maxLon: 22.9 };

interface BaseMapProps extends PropsWithChildren<Pick<MapProps, 'onStyleData'>> {
  label: string;
  /** The default view is the dataset's bounding box. */
  initialCenter?: Coordinates;
}

function disableRotation(map: MapRef | null): void {
  map?.getMap().touchZoomRotate.disableRotation();
  map?.getMap().keyboard.disableRotation();
}

function ZoomButtons() {
  const { t } = useTranslation();
  const map = useMap();
  const buttonProps = { variant: 'default', size: 44 };
  return (
    <ActionIcon.Group orientation="vertical" className={classes.zoomButtons}>
      <ActionIcon {...buttonProps} aria-label={t('map.zoomIn')} onClick={() => map?.zoomIn()}>
        <Plus size={20} />
      </ActionIcon>
      <ActionIcon {...buttonProps} aria-label={t('map.zoomOut')} onClick={() => map?.zoomOut()}>
        <Minus size={20} />
      </ActionIcon>
    </ActionIcon.Group>
  );
}

/** The map in the current colour scheme. It fills its parent, which needs a height. */
export function BaseMap({ label, initialCenter, onStyleData, children }: BaseMapProps) {
  const { t } = useTranslation();
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const dataset = useQuery(datasetQuery);
  const settings = useQuery(websiteSettingsQuery);
  const [isUnsupported, setIsUnsupported] = useState(false);
  const mapStyleUrl = settings.data?.mapStyleUrl;
  const defaultStyle = useMemo(
    () => createMapStyle({ serverUrl: location.origin, colorScheme, fontFamily: 'Fira Sans' }),
    [colorScheme],
  );

  if (isUnsupported || !dataset.isFetched || !settings.isFetched) {
    return (
      <Center className={classes.frame} p="md" c="dimmed" ta="center">
        {isUnsupported && t('map.unavailable')}
      </Center>
    );
  }
  return (
    <div className={classes.frame}>
      <MapLibre
        ref={disableRotation}
        mapLib={mapLibrary}
        workerUrl={workerUrl}
        mapStyle={mapStyleUrl ?? defaultStyle}
        style={{ font: 'inherit' }}
        initialViewState={
          initialCenter
            ? { latitude: initialCenter.lat, longitude: initialCenter.lon, zoom: STREET_ZOOM }
            : { bounds: convertToLngLatBounds(dataset.data?.bounds ?? HUNGARY_BOUNDS) }
        }
        minZoom={4}
        maxZoom={19}
        maxPitch={0}
        dragRotate={false}
        renderWorldCopies={false}
        // An external style contains its own attribution.
        attributionControl={mapStyleUrl ? {} : false}
        locale={{ 'Map.Title': label }}
        onStyleData={onStyleData}
        onError={({ error, target }) => {
          console.error(error);
          // `target` is null when the constructor has thrown, as it does without WebGL.
          if (!target) setIsUnsupported(true);
        }}
      >
        <TileRetry />
        <ZoomButtons />
        {children}
        {use(PortalChildrenContext)}
      </MapLibre>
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
    </div>
  );
}
