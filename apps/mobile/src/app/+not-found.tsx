import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../ui';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState
        icon={Signpost}
        title={t('notFound.message')}
        action={{ label: t('notFound.openMap'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
