import { getEventNameKey, isCameraType } from '@guide/core/road-events';
import { LEGEND, LEGEND_GLYPH_COLOR } from '@guide/design/map-style';
import type { SpeedLimit, UpcomingEvent } from '@guide/streets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { CategoryIcon, RADIUS, SPACING, Text } from '../../../ui';
import { useLiveDriveState } from '../use-live-drive-state';
import { SpeedLimitSign } from './speed-limit-sign';

/** At the default text size. */
export const ALERT_CARD_HEIGHT_DP = 120;

/** Returns the camera's speed limit if it differs from the limit in the speed panel. */
function findDifferingLimit({ event, speedLimit }: UpcomingEvent, currentLimit: SpeedLimit | null) {
  const isDiffering = !speedLimit?.isAssumed && speedLimit?.speedKmh !== currentLimit?.speedKmh;
  return isCameraType(event.type) && isDiffering ? speedLimit : null;
}

export function AlertCard() {
  const { t } = useTranslation(['drive', 'roadEvents']);
  const { formatDistance } = useFormatter();
  const { driveState } = useLiveDriveState();
  if (!driveState?.nextEvent) return null;

  const { event, streetName, distanceMeters, alertDistanceMeters } = driveState.nextEvent;
  const remainingPercent = 100 * Math.min(1, distanceMeters / alertDistanceMeters);
  const limit = findDifferingLimit(driveState.nextEvent, driveState.speedLimit);
  const kind = `event:${event.type}` as const;
  return (
    <View
      role="group"
      aria-label={t('nextAlert')}
      style={[styles.card, { backgroundColor: LEGEND[kind].color }]}
    >
      <View style={styles.row}>
        <CategoryIcon kind={kind} size={64} isOutlined />
        <View style={styles.texts}>
          <Text variant="display" isTabular allowFontScaling={false} style={styles.text}>
            {formatDistance(distanceMeters)}
          </Text>
          <Text variant="heading" style={styles.text}>
            {t(`roadEvents:${getEventNameKey(event)}`)}
          </Text>
          {streetName ? (
            <Text numberOfLines={1} style={styles.text}>
              {streetName}
            </Text>
          ) : null}
        </View>
        {limit && <SpeedLimitSign limit={limit} size={52} />}
      </View>
      <View style={styles.track}>
        <View style={[styles.remainder, { width: `${remainingPercent}%` }]} />
      </View>
    </View>
  );
}

// Legend colours are the same in both themes.
const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  text: { color: LEGEND_GLYPH_COLOR },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: '#00000055' },
  remainder: { flex: 1, backgroundColor: LEGEND_GLYPH_COLOR },
});
