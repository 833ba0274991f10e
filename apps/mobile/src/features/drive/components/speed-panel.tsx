import { MINUTE_MS } from '@guide/core/time';
import Building from 'lucide-react-native/icons/building';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Satellite from 'lucide-react-native/icons/satellite';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { Badge, SPACING, Text } from '../../../ui';
import { isOverSpeedLimit } from '../service/overspeed-detector';
import { useLiveDriveState } from '../use-live-drive-state';
import { SpeedLimitSign } from './speed-limit-sign';

const OUTDATED_DATA_AGE_MS = 5 * MINUTE_MS;
const GPS_TONES = { searching: 'warning', active: 'neutral', lost: 'danger' } as const;

export function SpeedPanel() {
  const { t } = useTranslation('drive');
  const { formatAge } = useFormatter();
  const { drive, publicData } = useRuntime();
  const { gpsStatus, driveState, timeMs } = useLiveDriveState();
  const dataAgeMs = timeMs - useStore(publicData.roadEvents.store, (state) => state.syncedAtMs);
  const isVoiceEnabled = useStore(drive.settings.store, (state) => state.isVoiceEnabled);

  return (
    <View style={styles.panel}>
      <View style={styles.speedRow}>
        <View role="group" aria-label={t('speed')} style={styles.speed}>
          <Text
            variant="display"
            color={driveState && isOverSpeedLimit(driveState) ? 'danger' : 'text'}
            isTabular
            allowFontScaling={false}
            style={styles.speedDigits}
          >
            {driveState?.speedKmh?.toFixed(0) ?? '–'}
          </Text>
          <Text color="textMuted" maxFontSizeMultiplier={1.4}>
            km/h
          </Text>
        </View>
        {driveState?.speedLimit && <SpeedLimitSign limit={driveState.speedLimit} />}
      </View>
      <View style={styles.badges}>
        <Badge icon={Satellite} label={t(`gps.${gpsStatus}`)} tone={GPS_TONES[gpsStatus]} />
        <Badge
          icon={RefreshCw}
          label={t('dataAge', { age: formatAge(dataAgeMs) })}
          tone={dataAgeMs > OUTDATED_DATA_AGE_MS ? 'warning' : 'neutral'}
        />
        {driveState?.isBuiltUpMode && (
          <Badge icon={Building} label={t('builtUpArea')} tone="success" />
        )}
        {!isVoiceEnabled && <Badge icon={VolumeX} label={t('voiceOff')} tone="warning" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  speedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 92,
  },
  speed: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  speedDigits: { fontSize: 72, lineHeight: 80 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
