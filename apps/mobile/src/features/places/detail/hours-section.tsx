import {
  getOpeningHours,
  getWeeklySchedule,
  type DaySchedule,
  type OpeningPeriod,
} from '@guide/core/compiled-hours';
import type { Place } from '@guide/core/places';
import { capitalizeText } from '@guide/core/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Badge, Section, SPACING, Text } from '../../../ui';
import { formatHoursText } from './hours-text';

export function HoursSection({ place, timeMs }: { place: Place; timeMs: number }) {
  const { t } = useTranslation('places');
  const formatter = useFormatter();
  const schedule = useMemo(() => {
    const hours = getOpeningHours(place);
    return hours && getWeeklySchedule(hours, timeMs);
  }, [place, timeMs]);
  // The opening status says all there is to `24/7`.
  if (!place.hours || place.hours === '24/7') return null;

  // When all seven days are closed, as outside a season, `place.hours` is more informative.
  const hasOpenDay = schedule?.some(({ periods }) => periods.length > 0);
  return (
    <Section title={t('hours.title')} style={styles.section}>
      {schedule && hasOpenDay ? (
        <ScheduleRows schedule={schedule} />
      ) : (
        <Text>{formatHoursText(place.hours, t, formatter)}</Text>
      )}
    </Section>
  );
}

function ScheduleRows({ schedule }: { schedule: DaySchedule[] }) {
  const { t } = useTranslation('places');
  const { formatWeekday } = useFormatter();
  const isUniform =
    new Set(schedule.map(({ dayStartMs, ...day }) => JSON.stringify(day))).size === 1;
  return (isUniform ? schedule.slice(0, 1) : schedule).map((day, index) => (
    <DayRow
      key={day.dayStartMs}
      day={day}
      label={isUniform ? t('hours.everyDay') : formatWeekday(day.dayStartMs)}
      weight={index === 0 && !isUniform ? 'bold' : 'regular'}
    />
  ));
}

interface DayRowProps {
  day: DaySchedule;
  label: string;
  weight: 'bold' | 'regular';
}

function DayRow({ day, label, weight }: DayRowProps) {
  const { t } = useTranslation('places');
  const isClosed = day.periods.length === 0;

  function formatPeriod({ startTime, endTime, isUncertain, comment }: OpeningPeriod): string {
    const note = comment ?? (isUncertain ? t('hours.uncertain') : null);
    return note ? `${startTime}–${endTime} (${note})` : `${startTime}–${endTime}`;
  }

  return (
    <View accessible style={styles.day}>
      <Text weight={weight}>{capitalizeText(label)}</Text>
      {day.isPublicHoliday && <Badge tone="warning" label={t('hours.publicHoliday')} />}
      <Text
        weight={weight}
        color={isClosed ? 'textMuted' : 'text'}
        align="right"
        isTabular
        style={styles.periods}
      >
        {isClosed ? t('hours.closed') : day.periods.map(formatPeriod).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  periods: { flexGrow: 1 },
});
