import { MINUTE_MS } from '@guide/core/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { Badge, SPACING } from '../../../ui';

/** Shows a badge for each reason why the map's data is not real, current or complete. */
export function DataStatus() {
  const { t } = useTranslation(['map', 'drive']);
  const { connectivity, installedMap, publicData } = useRuntime();
  const isSample = useStore(installedMap.store, (map) => map.isSample);
  const isOffline = useStore(connectivity.store, (state) => state.isOffline);
  const { formatAge } = useFormatter();
  const staleAgeMs = useStore(publicData.lastPollStore, ({ dataAgeMs }) =>
    dataAgeMs < MINUTE_MS ? null : dataAgeMs,
  );
  const isUpdateSuggested = useStore(
    connectivity.store,
    (state) => state.hasSkippedRecords && !state.isUpdateRequired,
  );
  return (
    <View role="status" style={styles.row}>
      {isSample && <Badge tone="warning" icon={FlaskConical} label={t('sampleData')} />}
      {isOffline && <Badge tone="warning" icon={CloudOff} label={t('offline')} />}
      {!isOffline && staleAgeMs !== null && (
        <Badge
          tone="warning"
          icon={RefreshCw}
          label={t('drive:dataAge', { age: formatAge(staleAgeMs) })}
        />
      )}
      {isUpdateSuggested && (
        <Badge tone="warning" icon={Download} label={t('update.skippedRecords')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, width: '100%' },
});
