import { getEventNameKey, type RoadEvent } from '@guide/core/road-events';
import { spreadCoincidentPins } from '@guide/design/map-style';
import { UnstyledButton } from '@mantine/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Supercluster from 'supercluster';
import {
  MapMarker,
  MARKER_SIZE_PIXELS,
  MarkerCollisionLayer,
  useMap,
  useViewport,
} from '../../map';
import { CategoryIcon } from '../../ui';
import classes from './road-events.module.css';
import { useEventLocation } from './use-event-location';

const CLUSTER_RADIUS_PIXELS = 72;
/** Above this zoom level, no events are clustered. */
const MAX_CLUSTER_ZOOM = 16;
const PIN_SPACING_PIXELS = 36;
const EXPANSION_ZOOM_STEP = 2;

/** Skips the levels far from `zoom`, because the index is rebuilt after each poll. */
function createClusterIndex(events: RoadEvent[], zoom: number) {
  return new Supercluster<{ event: RoadEvent }, object>({
    radius: CLUSTER_RADIUS_PIXELS,
    minZoom: zoom,
    maxZoom: Math.min(zoom + 1, MAX_CLUSTER_ZOOM),
  }).load(
    events.map((event) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [event.lon, event.lat] },
      properties: { event },
    })),
  );
}

interface EventMarkerProps {
  event: RoadEvent;
  isStale: boolean;
  hasLink: boolean;
}

function EventMarker({ event, isStale, hasLink }: EventMarkerProps) {
  const { t } = useTranslation('roadEvents');
  const label = `${t(getEventNameKey(event))}, ${useEventLocation(event)}`;
  const pin = (
    <CategoryIcon kind={`event:${event.type}`} isStale={isStale} size={MARKER_SIZE_PIXELS} />
  );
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
  events: RoadEvent[];
  isEventStale: (event: RoadEvent) => boolean;
  /** The id of the event whose marker `EventPanel` renders. */
  omittedEventId: string | undefined;
  hasLinks: boolean;
}

export function EventMarkers({
  events,
  isEventStale,
  omittedEventId,
  hasLinks,
}: EventMarkersProps) {
  const { t } = useTranslation('roadEvents');
  const map = useMap();
  const viewport = useViewport();
  // Rounding up would draw clusters closer than their radius, and leave no room for names.
  const zoom = Math.floor(viewport?.zoom ?? 0);
  const clusterZoom = Math.min(zoom, MAX_CLUSTER_ZOOM);
  const clusterIndex = useMemo(
    () =>
      createClusterIndex(
        events.filter(({ id }) => id !== omittedEventId),
        clusterZoom,
      ),
    [events, omittedEventId, clusterZoom],
  );
  if (!map || !viewport) return null;

  const { bounds } = viewport;
  const features = clusterIndex.getClusters(
    [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    zoom,
  );
  const singleEvents = spreadCoincidentPins(
    features.flatMap(({ properties }) => ('event' in properties ? properties.event : [])),
    map.unproject([PIN_SPACING_PIXELS, 0]).lng - map.unproject([0, 0]).lng,
  );
  const pins = singleEvents.map((event) => (
    <EventMarker key={event.id} event={event} isStale={isEventStale(event)} hasLink={hasLinks} />
  ));
  const clusters = features.map(({ geometry, properties }) => {
    if ('event' in properties) return null;
    const { cluster_id: clusterId, point_count: count } = properties;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const expandCluster = () =>
      map.easeTo({ center: { lat, lon }, zoom: zoom + EXPANSION_ZOOM_STEP });
    return (
      <MapMarker key={clusterId} position={{ lat, lon }}>
        <UnstyledButton
          className={classes.cluster}
          style={{ width: MARKER_SIZE_PIXELS, height: MARKER_SIZE_PIXELS }}
          aria-label={t('eventCount', { count })}
          onClick={expandCluster}
        >
          {properties.point_count_abbreviated}
        </UnstyledButton>
      </MapMarker>
    );
  });
  return (
    <>
      <MarkerCollisionLayer points={features.map(({ geometry }) => geometry.coordinates)} />
      {pins}
      {clusters}
    </>
  );
}
