import { formatPlate, type Vehicle } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Section } from '../../../ui';
import { PlateFields } from '../components/plate-fields';
import type { PlateSelection } from './use-plate-selection';

function formatVehicle({ plate, label }: Vehicle): string {
  return label ? `${formatPlate(plate)} · ${label}` : formatPlate(plate);
}

export function VehicleFields({ selection }: { selection: PlateSelection }) {
  const { t } = useTranslation('parking');
  const { vehicles, savedPlate, selectSavedPlate, input, changeInput } = selection;
  return (
    <>
      {vehicles.length > 0 && (
        <Section title={t('start.vehicle')}>
          <ChipGroup
            label={t('start.vehicle')}
            options={[
              ...vehicles.map((vehicle) => ({
                value: vehicle.plate,
                label: formatVehicle(vehicle),
              })),
              { value: null, label: t('start.otherPlate') },
            ]}
            value={savedPlate}
            onChange={selectSavedPlate}
          />
        </Section>
      )}
      {savedPlate === null && <PlateFields value={input} onChange={changeInput} />}
    </>
  );
}
