import {
  getEventNameKey,
  getRoadEventPhase,
  isCameraType,
  isRoadEventStale,
} from '@guide/core/road-events';
import { getEventLegendKind } from '@guide/design/map-style';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { useStreet } from '../../../hooks/use-street';
import {
  Badge,
  Banner,
  IconButton,
  CategoryIcon,
  MapView,
  Screen,
  Section,
  SPACING,
  Text,
  useAsyncAction,
} from '../../../ui';
import type { LocalRoadEvent } from '../event-overlay';
import { useRoadEventTime } from '../use-road-event-time';
import { EventParts } from './event-parts';
import { OwnReportSection } from './own-report-section';
import { RoadEventAttributes } from './road-event-attributes';
import { VotePanel } from './vote-panel';

function getBadgeName(event: LocalRoadEvent, timeMs: number, syncedAtMs: number) {
  if (event.isPending) return 'pending';
  const phase = getRoadEventPhase(event, timeMs);
  return phase === 'active' && isRoadEventStale(event, timeMs, syncedAtMs) ? 'stale' : phase;
}

/** `requestedId` is that of the event, or of the merged report through which it was opened. */
export function RoadEventDetails({
  event,
  requestedId,
}: {
  event: LocalRoadEvent;
  requestedId: string;
}) {
  const { t } = useTranslation('roadEvents');
  const { platform } = useRuntime();
  const { formatDateTime, formatRoadLocation } = useFormatter();
  const { timeMs, syncedAtMs } = useRoadEventTime();
  const nearestStreet = useStreet(event.street ? null : event);

  const typeName = t(getEventNameKey(event));
  const locationName =
    formatRoadLocation(
      event.street || nearestStreet?.name || '',
      event.settlement ?? nearestStreet?.settlement,
    ) || t('detail.unnamedRoad');
  const badgeName = getBadgeName(event, timeMs, syncedAtMs);
  const kind = getEventLegendKind(event);
  const isStale = badgeName === 'stale' || badgeName === 'ended';
  const { id, lat, lon } = event;
  const { run: shareEvent } = useAsyncAction(() =>
    platform.links.shareText(
      `${typeName}: ${locationName}\n${platform.apiUrl}/road-events/${encodeURIComponent(event.id)}`,
    ),
  );

  return (
    <Screen
      title={t('detail.title')}
      headerActions={
        !event.isPending && (
          <IconButton icon={Share2} label={t('detail.share')} onPress={shareEvent} />
        )
      }
      footer={(badgeName === 'active' || badgeName === 'stale') && <VotePanel event={event} />}
    >
      <MapView
        label={locationName}
        camera={{ center: event, zoom: 15 }}
        isInteractive={false}
        markers={[
          { id, lat, lon, kind, label: typeName, appearance: isStale ? 'stale' : undefined },
        ]}
        style={styles.map}
      />
      <Section style={styles.summary}>
        <View style={styles.titleRow}>
          <CategoryIcon kind={kind} size={48} isStale={isStale} />
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="title">
              {typeName}
            </Text>
            <Text color="textMuted">{locationName}</Text>
          </View>
        </View>
        <View style={styles.badges}>
          <Badge
            label={t(`badges.${badgeName}`)}
            tone={badgeName === 'active' ? 'success' : 'warning'}
          />
          {isCameraType(event.type) && (
            <Badge label={t(event.isFixed ? 'badges.fixed' : 'badges.mobile')} />
          )}
        </View>
        {event.note && !event.parts ? <Text>{event.note}</Text> : null}
        {event.pendingValidTo && (
          <Banner
            message={t(event.needsConfirmation ? 'detail.unconfirmedEnd' : 'detail.pendingEnd', {
              end: formatDateTime(Date.parse(event.pendingValidTo)),
            })}
          />
        )}
      </Section>
      {event.parts && <EventParts parts={event.parts} />}
      <RoadEventAttributes event={event} timeMs={timeMs} />
      <OwnReportSection eventId={event.id} reportId={requestedId} timeMs={timeMs} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
  summary: { paddingTop: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
