import type { Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../ui';
import { PromotionRow } from './promotion-row';
import { usePlacePromotions } from './use-promotions';

export function PlacePromotions({ place }: { place: Place }) {
  const { t } = useTranslation('promotions');
  const promotions = usePlacePromotions(place);
  if (promotions.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('title')} />
      {promotions.map((promotion) => (
        <PromotionRow key={promotion.id} promotion={promotion} />
      ))}
    </>
  );
}
