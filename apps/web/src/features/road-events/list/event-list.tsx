import { getEventNameKey, type RoadEvent } from '@guide/core/road-events';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useFormatter } from '../../../i18n/use-language';
import { fitPositions, STREET_ZOOM, useMap, useViewport } from '../../../map';
import { CategoryIcon, SectionHeading } from '../../../ui';
import classes from '../road-events.module.css';
import { useEventLocation } from '../use-event-location';
import { useRoadMap } from '../use-road-map';

const PAGE_SIZE = 50;

function EventRow({ event }: { event: RoadEvent }) {
  const { t } = useTranslation('roadEvents');
  const { formatAge, formatShortDate, formatTime } = useFormatter();
  const { isLive, isEventStale, nowMs } = useRoadMap();
  const startMs = Date.parse(event.validFrom);
  const start = isLive
    ? formatAge(nowMs - startMs)
    : `${formatShortDate(startMs)} ${formatTime(startMs)}`;
  return (
    <li>
      <Link to={`/road-events/${event.id}`} className={classes.row}>
        <CategoryIcon kind={`event:${event.type}`} isStale={isEventStale(event)} />
        <Box flex={1} miw={0}>
          <Text fw={500} lh="1.375rem">
            {t(getEventNameKey(event))}
          </Text>
          <Text size="sm" c="dimmed">
            {useEventLocation(event)}
          </Text>
        </Box>
        <Text size="sm" c="dimmed" ta="right">
          {event.isFixed ? t('badges.fixed') : start}
        </Text>
      </Link>
    </li>
  );
}

/** The filtered events within the viewport. Without a map, it lists all of them. */
export function EventList() {
  const { t } = useTranslation('roadEvents');
  const { events, filter } = useRoadMap();
  const map = useMap();
  const viewport = useViewport();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const visibleEvents = events.filter((event) => viewport?.bounds.contains(event) ?? true);
  const emptyAreaKey = filter.types.length > 0 ? 'list.emptyFilteredArea' : 'list.emptyArea';

  return (
    <section>
      <Group justify="space-between" px="md" py="xs">
        <SectionHeading>{t('list.heading')}</SectionHeading>
        <Text size="sm" c="dimmed" role="status">
          {t('eventCount', { count: visibleEvents.length })}
        </Text>
      </Group>
      <ul className={classes.list} aria-label={t('list.heading')}>
        {visibleEvents.slice(0, rowCount).map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </ul>
      {visibleEvents.length > rowCount && (
        <Button
          variant="subtle"
          fullWidth
          my="xs"
          onClick={() => setRowCount(rowCount + PAGE_SIZE)}
        >
          {t('list.showMore')}
        </Button>
      )}
      {visibleEvents.length === 0 && (
        <Stack align="center" p="lg" gap="sm">
          <Text c="dimmed" ta="center">
            {t(events.length > 0 ? emptyAreaKey : 'list.empty')}
          </Text>
          {map && events.length > 0 && (
            <Button
              variant="default"
              onClick={() => fitPositions(map, events, { maxZoom: STREET_ZOOM })}
            >
              {t('list.showAll')}
            </Button>
          )}
        </Stack>
      )}
    </section>
  );
}
