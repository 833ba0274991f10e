import { UnstyledButton } from '@mantine/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Supercluster from 'supercluster';
import { MapMarker, useMap, useViewport } from '../../map';
import { LegendKey } from '../../ui';
import classes from './road-events.module.css';
import { useEventLocation } from './use-event-location';
import type { ShownEvent } from './use-road-map';

const CLUSTER_RADIUS_PIXELS = 40;

function EventMarker({ event, hasLink }: { event: ShownEvent; hasLink: boolean }) {
  const { t } = useTranslation('roadEvents');
  const label = `${t(`types.${event.type}`)}, ${useEventLocation(event)}`;
  const pin = <LegendKey kind={`event:${event.type}`} isStale={event.isStale} size={32} />;
  return (
    <MapMarker position={event}>
      {hasLink ? (
        <Link to={`/road-events/${event.id}`} aria-label={label} title={label} draggable={false}>
          {pin}
        </Link>
      ) : (
        pin
      )}
    </MapMarker>
  );
}

interface EventMarkersProps {
  events: ShownEvent[];
  /** The event whose panel draws its own marker. */
  omittedEventId: string | undefined;
  hasLinks: boolean;
}

export function EventMarkers({ events, omittedEventId, hasLinks }: EventMarkersProps) {
  const { t } = useTranslation('roadEvents');
  const map = useMap();
  const viewport = useViewport();
  const clusterIndex = useMemo(
    () =>
      new Supercluster<{ event: ShownEvent }, object>({ radius: CLUSTER_RADIUS_PIXELS }).load(
        events
          .filter((event) => event.id !== omittedEventId)
          .map((event) => ({
            type: 'Feature',
            geometry: { type: 'Point', coordinates: [event.lon, event.lat] },
            properties: { event },
          })),
      ),
    [events, omittedEventId],
  );
  if (!map || !viewport) return null;

  const { bounds, zoom } = viewport;
  const features = clusterIndex.getClusters(
    [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    Math.round(zoom),
  );
  return features.map(({ geometry, properties }) => {
    if ('event' in properties)
      return <EventMarker key={properties.event.id} event={properties.event} hasLink={hasLinks} />;
    const { cluster_id: clusterId, point_count: count } = properties;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const expandCluster = () =>
      map.easeTo({ center: { lat, lon }, zoom: clusterIndex.getClusterExpansionZoom(clusterId) });
    return (
      <MapMarker key={clusterId} position={{ lat, lon }}>
        <UnstyledButton
          className={classes.cluster}
          aria-label={t('eventCount', { count })}
          onClick={expandCluster}
        >
          {count}
        </UnstyledButton>
      </MapMarker>
    );
  });
}
