import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, useAsyncAction } from '../../ui';
import { useMapUpdateService } from './context';
import { convertToMegabytes } from './megabytes';

/** Offers a map that awaits approval, which on some home networks is every map. */
export function MapUpdateBanner() {
  const { t } = useTranslation(['mapUpdate', 'common']);
  const mapUpdate = useMapUpdateService();
  const state = useStore(mapUpdate.store);
  const downloadAction = useAsyncAction(mapUpdate.approveDownload);
  const [isDismissed, setIsDismissed] = useState(false);
  if (state.status !== 'available' || isDismissed) return null;

  const megabytes = convertToMegabytes(state.sizeBytes);
  return (
    <Banner
      icon={MapIcon}
      message={t('offer')}
      action={{ label: t('download', { megabytes }), onPress: downloadAction.run }}
      dismissAction={{ label: t('common:actions.close'), onPress: () => setIsDismissed(true) }}
    />
  );
}
