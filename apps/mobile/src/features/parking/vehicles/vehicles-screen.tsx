import { formatPlate, MAX_VEHICLE_COUNT } from '@guide/core/parking';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUser } from '../../../hooks/use-user';
import {
  Banner,
  Button,
  EmptyState,
  CategoryIcon,
  ListRow,
  Screen,
  Section,
  Text,
  useAsyncAction,
} from '../../../ui';
import { useParkingService } from '../context';

export function VehiclesScreen() {
  const { t } = useTranslation(['parking', 'common']);
  const isMember = useUser() !== null;
  const { store, discardRejection } = useParkingService().vehicles;
  const { vehicles, rejections } = useStore(store);
  const discardAction = useAsyncAction(discardRejection);
  const limitText = t('vehicles.limit', { limit: MAX_VEHICLE_COUNT });
  const isFull = vehicles.length >= MAX_VEHICLE_COUNT;

  return (
    <Screen
      title={t('vehicles.title')}
      footer={
        <>
          {isFull && (
            <Text variant="caption" color="textMuted" align="center">
              {limitText}
            </Text>
          )}
          <Button
            label={t('vehicles.add')}
            icon={Plus}
            isDisabled={isFull}
            onPress={() => router.push('/vehicles/edit')}
          />
        </>
      }
    >
      {rejections.map(({ id, plate, rejectionCode }) => (
        <Section key={id}>
          <Banner
            tone="danger"
            title={t('vehicles.rejected', { plate: formatPlate(plate) })}
            message={rejectionCode === 'vehicle-limit' ? limitText : t('common:errors.unknown')}
            dismissAction={{
              label: t('common:actions.close'),
              onPress: () => discardAction.run(id),
            }}
          />
        </Section>
      ))}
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
