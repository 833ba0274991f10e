import { dayTypeSchema, type DayType } from '@guide/core/calendar';
import { findDayPeriods, formatPaidPeriod, type ZoneTerms } from '@guide/core/parking';
import { MINUTE_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Section, SPACING, Text } from '../../../ui';

export function TariffDetails({ zone }: { zone: ZoneTerms }) {
  const { t } = useTranslation('parking');
  const { formatDate, formatDuration } = useFormatter();
  const formatMinutes = (minutes: number | undefined) =>
    minutes === undefined ? undefined : formatDuration(minutes * MINUTE_MS);
  const { maxMinutes, billingIncrementMinutes, minimumMinutes } = zone;

  function formatHours(dayType: DayType): string | undefined {
    const periods = findDayPeriods(zone, dayType)?.map(formatPaidPeriod);
    return periods && (periods.join(', ') || t('cost.free'));
  }

  const dataDate = zone.dataDate && formatDate(Date.parse(zone.dataDate));
  const attributes = [
    ...dayTypeSchema.options.map((dayType) => ({
      label: t(`tariff.dayTypes.${dayType}`),
      value: formatHours(dayType),
    })),
    {
      label: t('tariff.maximum'),
      value: maxMinutes === null ? t('tariff.noLimit') : formatMinutes(maxMinutes),
    },
    { label: t('tariff.billingIncrement'), value: formatMinutes(billingIncrementMinutes) },
    { label: t('tariff.minimum'), value: formatMinutes(minimumMinutes) },
    { label: t('tariff.dataDate'), value: zone.isSample ? t('tariff.sample') : dataDate },
  ];

  return (
    <Section title={t('tariff.title')}>
      <View style={styles.attributes}>
        {attributes.map(({ label, value }) => (
          <View key={label} style={styles.attribute}>
            <Text color="textMuted" style={styles.label}>
              {label}
            </Text>
            <Text weight="medium" align="right" isTabular style={styles.value}>
              {value ?? t('tariff.unknown')}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  attributes: { gap: SPACING.xs },
  attribute: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
