import {
  getEventNameKey,
  getRoadEventPhase,
  isCameraType,
  isRoadEventStale,
  type RoadEvent,
} from '@guide/core/road-events';
import { Alert, Badge, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useFormatter } from '../../../i18n/use-language';
import { MapMarker, MapPortal, STREET_ZOOM, useMap } from '../../../map';
import { CategoryIcon, QueryState } from '../../../ui';
import { BackLink, Panel } from '../panel';
import { createEventQuery } from '../queries';
import { useCurrentTimeMs } from '../use-current-time';
import { useEventLocation } from '../use-event-location';
import { AppSection } from './app-section';
import { CopyLinkButton } from './copy-link-button';
import { EventAttributes } from './event-attributes';
import { EventParts } from './event-parts';
import { VoteSection } from './vote-section';

/** Centres the map on the event, and restores the previous camera on unmount. */
function useEventCamera({ lat, lon }: RoadEvent): void {
  const map = useMap();
  useEffect(() => {
    if (!map) return;
    const previousCamera = { center: map.getCenter(), zoom: map.getZoom() };
    map.easeTo({ center: { lat, lon }, zoom: Math.max(previousCamera.zoom, STREET_ZOOM) });
    return () => void map.jumpTo(previousCamera);
  }, [map, lat, lon]);
}

function EventDetail({ event, dataUpdatedAtMs }: { event: RoadEvent; dataUpdatedAtMs: number }) {
  const { t } = useTranslation('roadEvents');
  const { formatAge, formatDateTime } = useFormatter();
  const nowMs = useCurrentTimeMs();
  const phase = getRoadEventPhase(event, nowMs);
  const isActive = phase === 'active';
  const isStale = isActive && isRoadEventStale(event, nowMs, dataUpdatedAtMs);
  const categoryIcon = (
    <CategoryIcon kind={`event:${event.type}`} size={48} isStale={isStale || phase === 'ended'} />
  );
  useEventCamera(event);

  return (
    <>
      <MapPortal>
        <MapMarker position={event} isRaised>
          {categoryIcon}
        </MapMarker>
      </MapPortal>
      <Group wrap="nowrap" gap="sm">
        {categoryIcon}
        <Box miw={0}>
          <Title>{t(getEventNameKey(event))}</Title>
          <Text c="dimmed">{useEventLocation(event)}</Text>
        </Box>
      </Group>
      <Group gap="xs">
        <Badge color={isActive ? 'primary' : 'neutral'}>{t(`badges.${phase}`)}</Badge>
        {isStale && <Badge color="warning">{t('badges.stale')}</Badge>}
        {isCameraType(event.type) && (
          <Badge color="neutral">{t(event.isFixed ? 'badges.fixed' : 'badges.mobile')}</Badge>
        )}
        {isActive && !event.isFixed && (
          <Text size="sm" c="dimmed" ml="auto">
            {formatAge(nowMs - Date.parse(event.validFrom))}
          </Text>
        )}
      </Group>
      {event.pendingValidTo && (
        <Alert color="neutral" role="status">
          {t(event.needsConfirmation ? 'detail.unconfirmedEnd' : 'detail.pendingEnd', {
            end: formatDateTime(Date.parse(event.pendingValidTo)),
          })}
        </Alert>
      )}
      {event.parts ? <EventParts parts={event.parts} /> : event.note && <Text>{event.note}</Text>}
      <EventAttributes event={event} />
      {isActive && <VoteSection eventId={event.id} />}
      <CopyLinkButton path={`/road-events/${event.id}`} />
    </>
  );
}

export function EventPanel() {
  const { t } = useTranslation('roadEvents');
  const { id = '' } = useParams();
  const query = useQuery(createEventQuery(id));
  return (
    <Panel title={query.data ? t(getEventNameKey(query.data)) : t('title')}>
      <BackLink />
      <Stack p="md" pt="xs">
        <QueryState query={query}>
          {(event) =>
            event ? (
              <EventDetail key={id} event={event} dataUpdatedAtMs={query.dataUpdatedAt} />
            ) : (
              <>
                <Title>{t('detail.notFound')}</Title>
                <Text>{t('detail.notFoundHint')}</Text>
              </>
            )
          }
        </QueryState>
        {query.isFetched && (
          <AppSection path={query.data ? `/road-events/${query.data.id}` : '/'} />
        )}
      </Stack>
    </Panel>
  );
}
