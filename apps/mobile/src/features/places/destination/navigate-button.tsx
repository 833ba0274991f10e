import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { Button, useAsyncAction } from '../../../ui';
import type { Destination } from './destination';

export function NavigateButton({ destination: { lat, lon } }: { destination: Destination }) {
  const { t } = useTranslation('places');
  const { links } = useRuntime().platform;
  const { run: openNavigation } = useAsyncAction(
    () => links.openNavigation({ lat, lon }, 'driving'),
    () => t('detail.noApp'),
  );
  return <Button label={t('detail.navigate')} icon={Navigation} onPress={openNavigation} />;
}
