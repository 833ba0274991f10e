import { CARRIER_NAMES, carrierSchema, type Carrier } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Section, Text, useAsyncAction } from '../../../ui';
import { useParkingService } from '../context';

const CARRIER_OPTIONS = carrierSchema.options.map((value) => ({
  value,
  label: CARRIER_NAMES[value],
}));

export function CarrierField({ carrier }: { carrier: Carrier | null }) {
  const { t } = useTranslation('parking');
  const { preferences } = useParkingService();
  const saveAction = useAsyncAction((carrier: Carrier | null) =>
    preferences.updateState({ carrier }),
  );
  return (
    <Section title={t('start.carrier')}>
      <ChipGroup<Carrier | null>
        label={t('start.carrier')}
        options={CARRIER_OPTIONS}
        value={carrier}
        onChange={saveAction.run}
      />
      {carrier === null && (
        <Text variant="caption" color="textMuted">
          {t('start.carrierHint')}
        </Text>
      )}
    </Section>
  );
}
