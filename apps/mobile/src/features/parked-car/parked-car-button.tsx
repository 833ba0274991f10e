import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../ui';
import { useCarDistance, useParkedCar } from './use-parked-car';

/** Leads from the home screen to a marked car. */
export function ParkedCarButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('trip');
  const car = useParkedCar();
  const distance = useCarDistance();
  if (!car) return null;
  return (
    <Button
      label={[t('car.title'), distance].filter(Boolean).join(' · ')}
      icon={CarFront}
      variant="secondary"
      onPress={() => router.push('/car')}
      style={style}
    />
  );
}
