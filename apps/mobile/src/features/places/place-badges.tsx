import { hasDiscount, type Place } from '@guide/core/places';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Badge } from '../../ui';
import { formatPercent } from './place-labels';

export function PlaceBadges({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const formatter = useFormatter();
  const { discountPercent } = place;
  const discountLabel =
    discountPercent === undefined
      ? t('discount.title')
      : t('discount.percent', {
          percent: formatPercent(discountPercent, formatter),
        });
  return (
    <>
      {hasDiscount(place) && <Badge tone="success" icon={Tag} label={discountLabel} />}
      {place.carPark?.isParkAndRide && <Badge label={t('filters.parkAndRide')} />}
      {place.event?.isPositionApproximate && (
        <Badge tone="warning" label={t('approximatePosition')} />
      )}
      {place.isSample && <Badge label={t('sample')} />}
    </>
  );
}
