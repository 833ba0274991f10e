import { CARRIER_NAMES, carrierSchema, type Carrier } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import { Section, SegmentedControl, Text, useAsyncAction } from '../../../ui';

const CARRIER_OPTIONS = carrierSchema.options.map((value) => ({
  value,
  label: CARRIER_NAMES[value],
}));

export function CarrierField({ carrier }: { carrier: Carrier | null }) {
  const { t } = useTranslation('parking');
  const { preferences } = useRuntime().parking;
  const saveAction = useAsyncAction((carrier: Carrier) => preferences.updateState({ carrier }));
  return (
    <Section title={t('start.carrier')}>
      <SegmentedControl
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
