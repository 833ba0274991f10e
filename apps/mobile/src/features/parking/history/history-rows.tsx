import { formatPlate, type ParkingMonth, type ParkingRecord } from '@guide/core/parking';
import { formatLocalDate } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Badge, ListRow, SectionHeading, SPACING, Text } from '../../../ui';

export function MonthHeading({ month: { month, totalCost, isExact } }: { month: ParkingMonth }) {
  const { t } = useTranslation('parking');
  const { formatMonth, formatPrice } = useFormatter();
  const cost = formatPrice(totalCost);
  return (
    <View style={styles.month}>
      <SectionHeading title={formatMonth(Date.parse(`${month}-01`))} />
      <Text weight="bold" isTabular style={styles.total}>
        {isExact ? cost : t('cost.about', { cost })}
      </Text>
    </View>
  );
}

export function RecordRow({ record }: { record: ParkingRecord }) {
  const { t } = useTranslation('parking');
  const { formatDuration, formatPrice, formatShortDate, formatTime } = useFormatter();
  const formatDayAndTime = (timeMs: number) => `${formatShortDate(timeMs)} ${formatTime(timeMs)}`;
  const { plate, zoneCode, city, state, costAccuracy = 'estimate' } = record;
  const startMs = Date.parse(record.startAt);
  const cost = formatPrice(record.costEstimate);
  const subtitle = `${formatPlate(plate)} · ${t('zone', { zoneCode })}\n${city}`.trim();
  const caveat = costAccuracy !== 'exact' && costAccuracy !== 'estimate' && (
    <Text variant="caption" color="warning">
      {t(`history.accuracies.${costAccuracy}`)}
    </Text>
  );

  if (record.endAt === null) {
    // An unfinished record does not prove that the car is still paid for, so none gets `success`.
    const tone = state === 'failed' ? 'danger' : 'warning';
    return (
      <ListRow
        title={formatDayAndTime(startMs)}
        subtitle={subtitle}
        value={costAccuracy === 'exact' ? cost : undefined}
      >
        <Badge label={t(`history.states.${state}`)} tone={tone} />
        {caveat}
      </ListRow>
    );
  }
  const endMs = Date.parse(record.endAt);
  const isSameDay = formatLocalDate(startMs) === formatLocalDate(endMs);
  const endText = isSameDay ? `–${formatTime(endMs)}` : ` – ${formatDayAndTime(endMs)}`;
  const qualifierKey = costAccuracy === 'unknownHours' ? 'cost.atMost' : 'cost.about';
  return (
    <ListRow
      title={formatDayAndTime(startMs) + endText}
      subtitle={subtitle}
      value={costAccuracy === 'exact' ? cost : t(qualifierKey, { cost })}
      secondaryValue={formatDuration(endMs - startMs)}
    >
      {caveat}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  total: { paddingHorizontal: SPACING.lg },
});
