import CarFront from 'lucide-react-native/icons/car-front';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompactDateFormatter, useFormatter } from '../../hooks/use-formatter';
import { useStreet } from '../../hooks/use-street';
import {
  Button,
  CategoryIcon,
  EmptyState,
  ListRow,
  Screen,
  Section,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../ui';
import { CarDetails } from './car-details';
import { CarSheet } from './car-sheet';
import { useParkedCarService } from './context';
import { NavigateToCarButton } from './navigate-to-car-button';
import type { CarDraft, ParkedCar } from './parked-car-service';
import { useCarDistance, useParkedCar } from './use-parked-car';

const EMPTY_DRAFT: CarDraft = { position: null, note: '', photoBase64: null };

export function ParkedCarScreen() {
  const car = useParkedCar();
  return car ? <MarkedCarScreen car={car} /> : <UnmarkedCarScreen />;
}

function UnmarkedCarScreen() {
  const { t } = useTranslation('trip');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen
      title={t('car.title')}
      footer={<Button label={t('car.mark')} onPress={() => setIsEditing(true)} />}
    >
      <EmptyState icon={CarFront} title={t('car.emptyTitle')} message={t('car.emptyMessage')} />
      {isEditing && <CarSheet savedDraft={EMPTY_DRAFT} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

function MarkedCarScreen({ car: { position, parkedAt } }: { car: ParkedCar }) {
  const { t } = useTranslation('trip');
  const { formatRoadName } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const parkedCar = useParkedCarService();
  const street = useStreet(position);
  const distance = useCarDistance();
  const requestConfirmation = useConfirm();
  const { run: removeCar } = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('car.removeQuestion'),
      message: t('car.removeMessage'),
      confirmLabel: t('car.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await parkedCar.removeCar();
  });

  return (
    <Screen title={t('car.title')} footer={position && <NavigateToCarButton />}>
      <ListRow
        leading={<CategoryIcon kind="car" />}
        title={formatRoadName(street?.name ?? '') || t('car.spot')}
        subtitle={t('car.parkedAt', { time: formatDeadline(Date.parse(parkedAt)) })}
        value={distance}
      />
      <CarDetails mapHeightDp={260} />
      <ListRow icon={MapPinOff} title={t('car.remove')} isDestructive onPress={removeCar} />
      <Section>
        <Text variant="caption" color="textMuted">
          {t('car.privacy')}
        </Text>
      </Section>
    </Screen>
  );
}
