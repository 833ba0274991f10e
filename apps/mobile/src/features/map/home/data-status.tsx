import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { Badge, SPACING } from '../../../ui';

/** Shows a badge for the sample dataset, and one while the device is offline. */
export function DataStatus() {
  const { t } = useTranslation('map');
  const { connectivity, publicData } = useRuntime();
  const isOffline = useStore(connectivity.store, (state) => state.isOffline);
  const isUpdateSuggested = useStore(
    connectivity.store,
    (state) => state.hasSkippedRecords && !state.isUpdateRequired,
  );
  return (
    <View role="status" style={styles.row}>
      {publicData.manifest.isSample && (
        <Badge tone="warning" icon={FlaskConical} label={t('sampleData')} />
      )}
      {isOffline && <Badge tone="warning" icon={CloudOff} label={t('offline')} />}
      {isUpdateSuggested && (
        <Badge tone="warning" icon={Download} label={t('update.skippedRecords')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, maxWidth: '100%' },
});
