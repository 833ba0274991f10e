import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, Text } from '../../../ui';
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
        <Text color={isOverLimit ? 'onDanger' : 'textMuted'}>km/h</Text>
      </View>
      {limit && <SpeedLimitSign limit={limit} size={limit.isAssumed ? 58 : 76} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  speed: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  overLimit: { backgroundColor: colors.danger },
  speedDigits: { fontSize: 72, lineHeight: 80 },
}));
