import { formatPlate, type ParkingMonth, type ParkingRecord } from '@guide/core/parking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Badge, ListRow, SectionHeading, CodeLabel, SPACING, Text } from '../../../ui';

export function MonthHeading({ month: { month, totalCost } }: { month: ParkingMonth }) {
  const { formatMonth, formatPrice } = useFormatter();
  return (
    <View style={styles.month}>
      <SectionHeading title={formatMonth(Date.parse(`${month}-01`))} />
      <Text weight="bold" isTabular>
        {formatPrice(totalCost)}
      </Text>
    </View>
  );
}

export function RecordRow({ record }: { record: ParkingRecord }) {
  const { t } = useTranslation('parking');
  const { formatDuration, formatPrice, formatShortDate, formatTime } = useFormatter();
  const startMs = Date.parse(record.startAt);
  const startText = `${formatShortDate(startMs)} ${formatTime(startMs)}`;
  const description = `${formatPlate(record.plate)} · ${record.city}`;
  const codeLabel = <CodeLabel label={record.zoneCode} color="primary" />;

  if (record.endAt === null) {
    // An unfinished record does not prove that the car is still paid for, so none gets `success`.
    const tone = record.state === 'failed' ? 'danger' : 'warning';
    return (
      <ListRow leading={codeLabel} title={startText} subtitle={description}>
        <Badge label={t(`history.states.${record.state}`)} tone={tone} />
      </ListRow>
    );
  }
  const endMs = Date.parse(record.endAt);
  return (
    <ListRow
      leading={codeLabel}
      title={`${startText}–${formatTime(endMs)}`}
      subtitle={description}
      value={formatPrice(record.costEstimate)}
      secondaryValue={formatDuration(endMs - startMs)}
    >
      {!record.isStartConfirmed && <Badge label={t('history.unconfirmed')} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingRight: SPACING.lg,
  },
});
