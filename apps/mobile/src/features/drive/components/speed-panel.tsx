import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, getFloatingStyle, RADIUS, SPACING, Text } from '../../../ui';
import { isOverSpeedLimit } from '../service/overspeed-detector';
import { useLiveDriveState } from '../use-live-drive-state';
import { SpeedLimitSign } from './speed-limit-sign';

export function SpeedPanel() {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const { driveState } = useLiveDriveState();
  const isOverLimit = driveState !== null && isOverSpeedLimit(driveState);
  const limit = driveState?.speedLimit;

  return (
    <View style={styles.panel}>
      {limit && <SpeedLimitSign limit={limit} size={limit.isAssumed ? 64 : 84} />}
      <View
        role="group"
        aria-label={t('speed')}
        style={[styles.speed, isOverLimit && styles.overLimit]}
      >
        <Text
          variant="display"
          color={isOverLimit ? 'onDanger' : 'text'}
          isTabular
          allowFontScaling={false}
          style={styles.speedDigits}
        >
          {driveState?.speedKmh?.toFixed(0) ?? '–'}
        </Text>
        <Text
          variant="caption"
          allowFontScaling={false}
          color={isOverLimit ? 'onDanger' : 'textMuted'}
        >
          km/h
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    ...getFloatingStyle(colors),
  },
  speed: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  overLimit: { backgroundColor: colors.danger },
  speedDigits: { marginBottom: -SPACING.xs, letterSpacing: -1 },
}));
