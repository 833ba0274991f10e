import { LEGEND_COLORS } from '@guide/core/map-style';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { FLOATING_SHADOW, LegendKey, RADIUS, SPACING, Text } from '../../../ui';
import { useLiveDriveState } from '../use-live-drive-state';

export function AlertCard() {
  const { t } = useTranslation(['drive', 'roadEvents']);
  const { formatDistance } = useFormatter();
  const nextEvent = useLiveDriveState().driveState?.nextEvent;
  if (!nextEvent) return null;

  const { event, streetName, distanceMeters } = nextEvent;
  const kind = `event:${event.type}` as const;
  return (
    <View
      role="group"
      aria-label={t('nextAlert')}
      style={[styles.card, { backgroundColor: LEGEND_COLORS[kind] }]}
    >
      <LegendKey kind={kind} size={64} isOutlined />
      <View style={styles.texts}>
        <Text variant="display" isTabular maxFontSizeMultiplier={1.2} style={styles.text}>
          {formatDistance(distanceMeters)}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.text}>
          {t(`roadEvents:types.${event.type}`)}
        </Text>
        {streetName ? (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.text}>
            {streetName}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    ...FLOATING_SHADOW,
  },
  texts: { flex: 1 },
  // Legend colours are the same in both themes.
  text: { color: '#FFFFFF' },
});
