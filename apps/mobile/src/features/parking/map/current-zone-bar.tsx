import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useLocationFix } from '../../../hooks/use-location';
import { Button, createThemedStyles, RADIUS, SPACING, Text } from '../../../ui';
import { useParkingService } from '../context';
import { PARKING_PATH } from '../parking-paths';
import { useRuleIndex, useUnresolvedSession, useZoneIndex } from '../use-parking-state';
import { useZoneAnswer, type ZoneAnswerProps } from '../use-zone-answer';

/** Says what parking costs at the user's position. It renders nothing outside a zone or during a session. */
export function CurrentZoneBar() {
  const { zones } = useParkingService();
  const fix = useLocationFix();
  const timeMs = useCurrentTimeMs();
  const session = useUnresolvedSession();
  // These subscribe to the records that `findParkingAt` reads.
  useZoneIndex();
  useRuleIndex();
  const parking = fix && !session ? zones.findParkingAt(fix) : null;
  return parking && <ZoneBar zone={parking.zone} payment={parking.payment} timeMs={timeMs} />;
}

function ZoneBar(props: ZoneAnswerProps) {
  const { t } = useTranslation(['map', 'parking']);
  const styles = useStyles();
  const { headline, isFree, terms, caveat } = useZoneAnswer(props);
  // The line wraps only after a separator.
  const details = [t('parking:zone', { zoneCode: props.zone.code }), terms]
    .filter(Boolean)
    .join(' · ')
    .replace(/([^·]) /g, '$1\u00a0');
  return (
    <View role="group" aria-label={t('currentZone')} style={styles.bar}>
      <View style={styles.lines}>
        <Text weight="bold" color={isFree ? 'primary' : 'text'}>
          {headline}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
        {caveat !== null && (
          <Text variant="caption" color="warning">
            {caveat}
          </Text>
        )}
      </View>
      <Button
        label={t('park')}
        variant="secondary"
        onPress={() => router.navigate(PARKING_PATH)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lines: { flex: 1 },
  button: { paddingHorizontal: SPACING.md },
}));
