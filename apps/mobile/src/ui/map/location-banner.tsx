import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/use-runtime';
import { Banner } from '../banner';
import { useAsyncAction } from '../use-async-action';

/** Explains what is unavailable without precise location, and how to allow it. */
export function LocationBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['map', 'common']);
  const { location, platform } = useRuntime();
  const permission = useStore(location.store, (state) => state.permission);
  const canRequest = permission === 'undetermined';
  const { run: enableLocation } = useAsyncAction(() =>
    canRequest ? location.requestPermission() : platform.links.openAppSettings(),
  );
  if (permission === 'granted') return null;
  return (
    <Banner
      tone={canRequest ? 'success' : 'warning'}
      icon={canRequest ? LocateFixed : LocateOff}
      message={t(`location.${permission}`)}
      action={{
        label: t(canRequest ? 'location.allow' : 'common:actions.openSettings'),
        onPress: enableLocation,
      }}
      maxFontScale={1.3}
      style={style}
    />
  );
}
