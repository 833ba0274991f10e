import { CARRIER_NAMES, carrierSchema, type Carrier } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { ChipGroup, Section, Text, useAsyncAction } from '../../../ui';

const CARRIER_OPTIONS = carrierSchema.options.map((value) => ({
  value,
  label: CARRIER_NAMES[value],
}));

export function CarrierField({ carrier }: { carrier: Carrier | null }) {
  const { t } = useTranslation('parking');
  const { preferences } = useRuntime().parking;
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
