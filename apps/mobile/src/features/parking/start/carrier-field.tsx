import { CARRIER_NAMES, carrierSchema, type Carrier } from '@guide/core/parking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ChipGroup, ListRow, Section, Text, useAsyncAction } from '../../../ui';
import { useParkingService } from '../context';

const CARRIER_OPTIONS = carrierSchema.options.map((value) => ({
  value,
  label: CARRIER_NAMES[value],
}));

interface CarrierChipsProps {
  carrier: Carrier | null;
  onSaved?: () => void;
}

export function CarrierChips({ carrier, onSaved }: CarrierChipsProps) {
  const { t } = useTranslation('parking');
  const { preferences } = useParkingService();
  const saveAction = useAsyncAction(async (carrier: Carrier | null) => {
    await preferences.updateState({ carrier });
    onSaved?.();
  });
  return (
    <>
      <ChipGroup<Carrier | null>
        label={t('start.carrier')}
        options={CARRIER_OPTIONS}
        value={carrier}
        onChange={saveAction.run}
      />
      <Text variant="caption" color="textMuted">
        {t('start.carrierHint')}
      </Text>
    </>
  );
}

/** Asks for a carrier that is not known yet. */
export function CarrierField() {
  const { t } = useTranslation('parking');
  return (
    <Section title={t('start.carrier')}>
      <CarrierChips carrier={null} />
    </Section>
  );
}

/** Shows the stored carrier, and changes it in a sheet. */
export function CarrierRow({ carrier }: { carrier: Carrier }) {
  const { t } = useTranslation('parking');
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <>
      <ListRow
        title={t('start.carrier')}
        subtitle={CARRIER_NAMES[carrier]}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet isOpen title={t('start.carrier')} onClose={closeSheet}>
          <Section>
            <CarrierChips carrier={carrier} onSaved={closeSheet} />
          </Section>
        </BottomSheet>
      )}
    </>
  );
}
