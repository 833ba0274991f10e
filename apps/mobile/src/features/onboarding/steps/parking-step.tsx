import { formatPlate, parsePlate } from '@guide/core/parking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import { Button, Section, Text, useAsyncAction } from '../../../ui';
import { CarrierChips, createPlateInput, PlateFields } from '../../parking';
import { useParkingService } from '../../parking/context';
import { useOnboardingService } from '../context';
import { ParkingIllustration } from '../illustrations/parking-illustration';
import { StepLayout } from './step-layout';

const EXAMPLE_PLATE = 'ABC123';

export function ParkingStep() {
  const { t } = useTranslation(['onboarding', 'parking']);
  const { createUuid } = useRuntime().platform;
  const { preferences, vehicles } = useParkingService();
  const { completeOnboarding } = useOnboardingService();
  const { carrier } = useStore(preferences.store);
  const savedPlates = useStore(vehicles.store).vehicles.map((vehicle) => vehicle.plate);
  const [input, setInput] = useState(() => createPlateInput(savedPlates[0]));
  const plate = parsePlate(input.text, input);

  const finishAction = useAsyncAction(async () => {
    if (plate && !savedPlates.includes(plate))
      await vehicles.saveVehicle({ id: createUuid(), plate, label: '' });
    await completeOnboarding();
  });

  return (
    <StepLayout
      stepName="parking"
      illustration={<ParkingIllustration plate={formatPlate(plate ?? EXAMPLE_PLATE)} />}
      mainAction={
        <Button
          label={t('finish')}
          isDisabled={plate === null && input.text.trim() !== ''}
          isLoading={finishAction.isRunning}
          onPress={finishAction.run}
        />
      }
    >
      <PlateFields value={input} onChange={setInput} />
      <Section>
        <Text weight="medium">{t('parking:start.carrier')}</Text>
        <CarrierChips carrier={carrier} />
      </Section>
    </StepLayout>
  );
}
