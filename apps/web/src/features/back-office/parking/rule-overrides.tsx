import { dayTypeSchema } from '@guide/core/calendar';
import type { Tariff } from '@guide/core/parking';
import { Alert, Group } from '@mantine/core';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { formatDayHours } from './format-day-hours';

function getValuesByLabel(tariff: Tariff, t: TFunction<'backOffice'>) {
  const { tariffPerHour, maxMinutes, billingIncrementMinutes, minimumMinutes } = tariff;
  return new Map<string, string | number | undefined>([
    [t('fields.tariffPerHour'), tariffPerHour],
    [t('zones.maxMinutes'), maxMinutes === null ? t('parkingRules.noLimit') : maxMinutes],
    [t('zones.billingIncrementMinutes'), billingIncrementMinutes],
    [t('zones.minimumMinutes'), minimumMinutes],
    ...dayTypeSchema.options.map(
      (dayType) => [t(`zones.dayTypes.${dayType}`), formatDayHours(tariff, dayType, t)] as const,
    ),
  ]);
}

/** Lists the values of `terms` that replace the zone's own in the app. */
export function RuleOverrides({ zone, terms }: { zone: Tariff; terms: Tariff }) {
  const { t } = useTranslation('backOffice');
  const ownValues = getValuesByLabel(zone, t);
  const overrides = [...getValuesByLabel(terms, t)].filter(
    ([label, value]) => value !== ownValues.get(label),
  );
  if (overrides.length === 0) return null;
  return (
    <Alert role="note" color="neutral" title={t('zones.overrides')}>
      <Group gap="0 1.5rem">
        {overrides.map(([label, value]) => (
          <span key={label}>
            {label}: <b>{value}</b>
          </span>
        ))}
      </Group>
    </Alert>
  );
}
