import { isUnverifiedSaturday } from '@guide/core/calendar';
import { findPaidInterval, type PaidPeriod, type ParkingZone } from '@guide/core/parking';
import { formatLocalDate, MINUTE_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { Banner, Section, SPACING, Text } from '../../../ui';
import { useSwappedDays } from '../use-parking-state';

function formatMinuteOfDay(minuteOfDay: number): string {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

/** Appears outside the zone's paid hours. Its text never states that parking is free. */
export function PaidHoursNotice({ zone, timeMs }: { zone: ParkingZone; timeMs: number }) {
  const { t } = useTranslation('parking');
  const swappedDays = useSwappedDays();
  const { formatDeadline } = useCompactDateFormatter();
  const { startMs } = findPaidInterval(zone, timeMs, swappedDays);
  if (startMs <= timeMs) return null;
  return (
    <Section>
      {isUnverifiedSaturday(formatLocalDate(timeMs), swappedDays) ? (
        <Banner tone="warning" message={t('tariff.unverifiedSaturday')} />
      ) : (
        <Banner message={t('tariff.outsidePaidHours', { time: formatDeadline(startMs) })} />
      )}
    </Section>
  );
}

export function TariffDetails({ zone }: { zone: ParkingZone }) {
  const { t } = useTranslation('parking');
  const { formatDate, formatDuration } = useFormatter();

  const formatPeriod = ({ dayType, startMinute, endMinute }: PaidPeriod) =>
    `${t(`tariff.dayTypes.${dayType}`)} ${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;
  const dataDate = zone.dataDate && formatDate(Date.parse(zone.dataDate));
  const attributes = [
    { label: t('tariff.paidHours'), value: zone.paidPeriods?.map(formatPeriod).join('\n') },
    {
      label: t('tariff.maximum'),
      value: zone.maxMinutes && formatDuration(zone.maxMinutes * MINUTE_MS),
    },
    { label: t('tariff.dataDate'), value: zone.isSample ? t('tariff.sample') : dataDate },
  ];

  return (
    <Section title={t('tariff.title')}>
      <View style={styles.attributes}>
        {attributes.map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <Text variant="caption" color="textMuted" style={styles.cell}>
              {label}
            </Text>
            <Text variant="caption" weight="medium" align="right" isTabular style={styles.cell}>
              {value || t('tariff.unknown')}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  attributes: { gap: SPACING.xs },
  fact: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.lg },
  cell: { flexShrink: 1 },
});
