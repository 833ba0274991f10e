import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';
import { useQueuedWrongInfo } from './use-queued-wrong-info';

export function WrongInfoRow({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  const entry = useQueuedWrongInfo(placeId);
  return (
    <ListRow
      title={t('wrongInfo.title')}
      subtitle={entry && t(entry.rejectionCode ? 'wrongInfo.rejected' : 'wrongInfo.queued')}
      icon={Flag}
      onPress={() => router.push({ pathname: '/wrong-info', params: { placeId } })}
    />
  );
}
