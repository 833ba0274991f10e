import { getEventNameKey, isCameraType } from '@guide/core/road-events';
import { getEventLegendKind, LEGEND, LEGEND_GLYPH_COLOR } from '@guide/design/map-style';
import type { SpeedLimit, UpcomingEvent } from '@guide/streets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { CategoryIcon, FLOATING_SHADOW, RADIUS, SlideIn, SPACING, Text } from '../../../ui';
import { useLiveDriveState } from '../use-live-drive-state';
import { SpeedLimitSign } from './speed-limit-sign';

/** Returns the camera's speed limit if it differs from the limit in the speed panel. */
function findDifferingLimit({ event, speedLimit }: UpcomingEvent, currentLimit: SpeedLimit | null) {
  const isDiffering = !speedLimit?.isAssumed && speedLimit?.speedKmh !== currentLimit?.speedKmh;
  return isCameraType(event.type) && isDiffering ? speedLimit : null;
}

export function AlertCard() {
  const { t } = useTranslation(['drive', 'roadEvents']);
  const { formatDistance, formatRoadName } = useFormatter();
  const { driveState } = useLiveDriveState();
  if (!driveState?.nextEvent) return null;

  const { event, streetName, distanceMeters, alertDistanceMeters } = driveState.nextEvent;
  const remainingPercent = 100 * Math.min(1, distanceMeters / alertDistanceMeters);
  const limit = findDifferingLimit(driveState.nextEvent, driveState.speedLimit);
  const kind = getEventLegendKind(event);
  return (
    <SlideIn
      key={event.id}
      from="top"
      style={[styles.card, { backgroundColor: LEGEND[kind].color }]}
    >
      <View role="group" aria-label={t('nextAlert')} style={styles.alert}>
        <View style={styles.row}>
          <CategoryIcon kind={kind} size={56} isOutlined />
          <View style={styles.texts}>
            <View style={styles.row}>
              <Text
                variant="display"
                isTabular
                allowFontScaling={false}
                style={[styles.text, styles.texts]}
              >
                {formatDistance(distanceMeters)}
              </Text>
              {limit && <SpeedLimitSign limit={limit} size={48} />}
            </View>
            <View style={styles.names}>
              <Text variant="heading" numberOfLines={2} style={styles.text}>
                {t(`roadEvents:${getEventNameKey(event)}`)}
              </Text>
              {streetName ? (
                <Text numberOfLines={1} style={styles.text}>
                  {formatRoadName(streetName)}
                </Text>
              ) : null}
            </View>
          </View>
        </View>
        <View style={styles.track}>
          <View style={[styles.remainder, { width: `${remainingPercent}%` }]} />
        </View>
      </View>
      {driveState.followingEvent && <FollowingEvent {...driveState.followingEvent} />}
    </SlideIn>
  );
}

function FollowingEvent({ event, distanceMeters }: UpcomingEvent) {
  const { t } = useTranslation(['drive', 'roadEvents']);
  const { formatDistance } = useFormatter();
  return (
    <View role="group" aria-label={t('followingAlert')} style={styles.following}>
      <Text style={styles.text}>{t('followingAlert')}</Text>
      <CategoryIcon kind={getEventLegendKind(event)} size={28} isOutlined />
      <Text weight="medium" numberOfLines={2} style={[styles.text, styles.texts]}>
        {t(`roadEvents:${getEventNameKey(event)}`)}
      </Text>
      <Text weight="bold" isTabular style={styles.text}>
        {formatDistance(distanceMeters)}
      </Text>
    </View>
  );
}

// Legend colours are the same in both themes.
const SHADE_COLOR = '#00000055';
const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, ...FLOATING_SHADOW },
  alert: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  // The street moves to the next line as a whole.
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  text: { color: LEGEND_GLYPH_COLOR },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: SHADE_COLOR },
  remainder: { flex: 1, borderRadius: 3, backgroundColor: LEGEND_GLYPH_COLOR },
  following: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: SHADE_COLOR,
  },
});
