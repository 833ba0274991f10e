import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { Banner, useAsyncAction } from '../../../ui';

/** Blocks no screen, since the user may need a card or the STOP button before they can update. */
export function UpdateBanner() {
  const { t } = useTranslation('map');
  const { connectivity, platform } = useRuntime();
  const isUpdateRequired = useStore(connectivity.store, (state) => state.isUpdateRequired);
  const { run: openUrl } = useAsyncAction((url: string) => platform.links.openUrl(url));
  if (!isUpdateRequired) return null;

  const { storeUrl } = platform.application;
  return (
    <Banner
      tone="warning"
      icon={Download}
      title={t('update.required')}
      message={t('update.requiredHint')}
      action={
        storeUrl ? { label: t('update.action'), onPress: () => openUrl(storeUrl) } : undefined
      }
    />
  );
}
