import { getPricePerHour, hasDiscount, type Place } from '@guide/core/places';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Banner, Section, Text } from '../../../ui';
import { formatCarParkTariff, formatPricePerHour } from '../place-labels';

export function CarParkSection({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const formatter = useFormatter();
  const { tariffPerHour, tariffNote, capacity } = place.carPark ?? {};
  const price = getPricePerHour(place);
  const notes = [
    tariffPerHour !== undefined &&
      price !== tariffPerHour &&
      t('carPark.regularPrice', { price: formatPricePerHour(tariffPerHour, t, formatter) }),
    price !== undefined && tariffNote,
    capacity !== undefined && t('carPark.capacity', { spaces: formatter.formatNumber(capacity) }),
  ].filter(Boolean);

  return (
    <Section title={t('carPark.tariff')}>
      <View>
        <Text variant={price === undefined ? 'body' : 'title'}>
          {formatCarParkTariff(place, t, formatter)}
        </Text>
        {notes.length > 0 && <Text color="textMuted">{notes.join('\n')}</Text>}
      </View>
      {hasDiscount(place) && (
        <Banner
          tone="success"
          icon={Tag}
          title={t('carPark.howToClaim')}
          message={place.discountText || t('carPark.askOperator')}
        />
      )}
    </Section>
  );
}
