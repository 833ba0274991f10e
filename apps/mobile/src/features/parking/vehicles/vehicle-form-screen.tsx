import {
  formatPlate,
  MAX_VEHICLE_LABEL_LENGTH,
  parsePlate,
  type Vehicle,
} from '@guide/core/parking';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  IconButton,
  Screen,
  Section,
  TextField,
  useAsyncAction,
  useDiscardGuard,
  useToast,
} from '../../../ui';
import { createPlateInput, PlateFields } from '../components/plate-fields';
import { useParkingService } from '../context';
import { useVehicles } from '../use-parking-state';

/** Edits the vehicle in the `id` parameter, or else adds one. */
export function VehicleFormScreen() {
  const { t } = useTranslation(['parking', 'common']);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const showToast = useToast();
  const { platform } = useRuntime();
  const parking = useParkingService();
  const vehicles = useVehicles();
  const [vehicle] = useState(() => vehicles.find((other) => other.id === id));
  const initialInput = createPlateInput(vehicle?.plate);
  const initialLabel = vehicle?.label ?? '';
  const [input, setInput] = useState(initialInput);
  const [label, setLabel] = useState(initialLabel);
  const [vehicleId] = useState(() => vehicle?.id ?? platform.createUuid());
  const disableDiscardGuard = useDiscardGuard(
    input.text !== initialInput.text || label !== initialLabel,
  );

  const plate = parsePlate(input.text, input);
  const isDuplicate = vehicles.some((other) => other.plate === plate && other.id !== vehicleId);

  function closeScreen(): void {
    disableDiscardGuard();
    router.back();
  }

  const saveAction = useAsyncAction(async (validPlate: string) => {
    await parking.vehicles.saveVehicle({ id: vehicleId, plate: validPlate, label: label.trim() });
    closeScreen();
  });
  const restoreAction = useAsyncAction(parking.vehicles.saveVehicle);
  const deleteAction = useAsyncAction(async (deletedVehicle: Vehicle) => {
    await parking.vehicles.deleteVehicle(deletedVehicle.id);
    closeScreen();
    showToast({
      message: t('vehicles.deleted', { plate: formatPlate(deletedVehicle.plate) }),
      action: { label: t('common:actions.undo'), onPress: () => restoreAction.run(deletedVehicle) },
    });
  });

  return (
    <Screen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      headerActions={
        vehicle && (
          <IconButton
            icon={Trash}
            label={t('common:actions.delete')}
            color="danger"
            onPress={() => deleteAction.run(vehicle)}
          />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={plate === null || isDuplicate}
          onPress={() => plate && saveAction.run(plate)}
        />
      }
    >
      <PlateFields
        value={input}
        onChange={setInput}
        error={isDuplicate ? t('vehicles.duplicate') : undefined}
      />
      <Section>
        <TextField
          label={t('vehicles.name')}
          placeholder={t('vehicles.namePlaceholder')}
          value={label}
          onChangeText={setLabel}
          maxLength={MAX_VEHICLE_LABEL_LENGTH}
        />
      </Section>
    </Screen>
  );
}
