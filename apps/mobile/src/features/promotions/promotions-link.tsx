import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, PromotionIcon } from '../../ui';
import { useActivePromotions } from './use-promotions';

export function PromotionsLink() {
  const { t } = useTranslation('promotions');
  const count = useActivePromotions().length;
  return (
    <ListRow
      title={t('title')}
      leading={<PromotionIcon />}
      subtitle={count > 0 ? t('offerCount', { count }) : undefined}
      onPress={() => router.push('/promotions')}
    />
  );
}
