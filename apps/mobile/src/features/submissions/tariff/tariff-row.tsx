import type { Place } from '@guide/core/places';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../ui';

/** Opens the tariff form of a car park. Renders nothing for another place. */
export function TariffRow({ place }: { place: Place }) {
  const { t } = useTranslation('submissions');
  if (place.category !== 'carpark') return null;
  const hasTariff = place.carPark?.tariffPerHour !== undefined || place.carPark?.tariffNote;
  return (
    <ListRow
      icon={Coins}
      title={t(hasTariff ? 'tariff.change' : 'tariff.add')}
      onPress={() =>
        router.push({ pathname: '/submissions/tariff', params: { placeId: place.id } })
      }
    />
  );
}
