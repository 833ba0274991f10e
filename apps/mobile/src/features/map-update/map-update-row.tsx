import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/use-formatter';
import { useRuntime } from '../../hooks/use-runtime';
import { ListRow, ProgressBar, Text, useAsyncAction } from '../../ui';
import { useMapUpdateService } from './context';
import { convertToMegabytes } from './megabytes';

export function MapUpdateRow() {
  const { t } = useTranslation('mapUpdate');
  const { formatDate } = useFormatter();
  const dataDate = useStore(useRuntime().installedMap.store, (map) => map.dataDate);
  const mapUpdate = useMapUpdateService();
  const state = useStore(mapUpdate.store);
  const downloadAction = useAsyncAction(mapUpdate.approveDownload);
  const needsUserAction = ['available', 'diskFull', 'appOutdated'].includes(state.status);

  function formatStatus(): string {
    switch (state.status) {
      case 'paused':
        return t('paused', { percent: Math.floor(state.progress * 100) });
      case 'available':
        return t('available', { megabytes: convertToMegabytes(state.sizeBytes) });
      case 'diskFull':
        return t('diskFull', { megabytes: convertToMegabytes(state.missingBytes) });
      default:
        return t(state.status);
    }
  }

  return (
    <ListRow
      icon={MapIcon}
      title={
        dataDate ? t('datedTitle', { date: formatDate(Date.parse(dataDate)) }) : t('undatedTitle')
      }
      onPress={state.status === 'available' ? downloadAction.run : undefined}
    >
      {state.status === 'downloading' ? (
        <ProgressBar label={formatStatus()} percent={Math.floor(state.progress * 100)} />
      ) : (
        <Text
          variant="caption"
          weight={needsUserAction ? 'medium' : 'regular'}
          color={needsUserAction ? 'warning' : 'textMuted'}
        >
          {formatStatus()}
        </Text>
      )}
    </ListRow>
  );
}
