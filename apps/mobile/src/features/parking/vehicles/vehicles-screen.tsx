import { formatPlate, MAX_VEHICLE_COUNT } from '@guide/core/parking';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/use-user';
import { Button, EmptyState, CategoryIcon, ListRow, Screen, Section, Text } from '../../../ui';
import { useVehicles } from '../use-parking-state';

export function VehiclesScreen() {
  const { t } = useTranslation('parking');
  const isMember = useUser() !== null;
  const vehicles = useVehicles();
  const isFull = vehicles.length >= MAX_VEHICLE_COUNT;

  return (
    <Screen
      title={t('vehicles.title')}
      footer={
        <Button
          label={isFull ? t('vehicles.limit', { limit: MAX_VEHICLE_COUNT }) : t('vehicles.add')}
          icon={Plus}
          isDisabled={isFull}
          onPress={() => router.push('/vehicles/edit')}
        />
      }
    >
      {vehicles.map(({ id, plate, label }) => (
        <ListRow
          key={id}
          leading={<CategoryIcon kind="car" />}
          title={formatPlate(plate)}
          subtitle={label}
          onPress={() => router.push({ pathname: '/vehicles/edit', params: { id } })}
        />
      ))}
      {vehicles.length === 0 ? (
        <EmptyState
          icon={CarFront}
          title={t('vehicles.emptyTitle')}
          message={t('vehicles.emptyMessage')}
        />
      ) : (
        <Section>
          <Text variant="caption" color="textMuted">
            {t(isMember ? 'vehicles.memberNotice' : 'vehicles.guestNotice')}
          </Text>
        </Section>
      )}
    </Screen>
  );
}
