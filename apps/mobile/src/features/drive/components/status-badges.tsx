import { MINUTE_MS } from '@guide/core/time';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Satellite from 'lucide-react-native/icons/satellite';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { Badge, SPACING } from '../../../ui';
import { useDriveService } from '../context';
import { useLiveDriveState } from '../use-live-drive-state';

const OUTDATED_DATA_AGE_MS = 5 * MINUTE_MS;

/** Shows only what is wrong. A lost GPS signal has a banner instead. */
export function StatusBadges() {
  const { t } = useTranslation('drive');
  const { formatAge } = useFormatter();
  const { publicData } = useRuntime();
  const drive = useDriveService();
  const { gpsStatus, timeMs } = useLiveDriveState();
  const dataAgeMs = timeMs - useStore(publicData.roadEvents.store, (state) => state.syncedAtMs);
  const isVoiceEnabled = useStore(drive.settings.store, (state) => state.isVoiceEnabled);

  return (
    <View style={styles.badges}>
      {gpsStatus === 'searching' && (
        <Badge icon={Satellite} label={t('searchingForGps')} tone="warning" />
      )}
      {dataAgeMs > OUTDATED_DATA_AGE_MS && (
        <Badge
          icon={RefreshCw}
          label={t('dataAge', { age: formatAge(dataAgeMs) })}
          tone="warning"
        />
      )}
      {!isVoiceEnabled && <Badge icon={VolumeX} label={t('voiceOff')} tone="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
