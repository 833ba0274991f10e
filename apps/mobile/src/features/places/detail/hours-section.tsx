import { getWeeklySchedule, type DaySchedule, type OpeningPeriod } from '@guide/core/opening-hours';
import type { Place } from '@guide/core/places';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { Badge, Section, SPACING, Text } from '../../../ui';
import { getOpeningHours } from '../opening-hours-cache';

export function HoursSection({ place, timeMs }: { place: Place; timeMs: number }) {
  const { t } = useTranslation('places');
  const schedule = useMemo(() => {
    const hours = getOpeningHours(place);
    return hours && getWeeklySchedule(hours, timeMs);
  }, [place, timeMs]);

  // A week of closed days, as outside a season, says less than the text does.
  const hasOpenDay = schedule?.some(({ periods }) => periods.length > 0);
  return (
    <Section title={t('hours.title')} style={styles.section}>
      {schedule && hasOpenDay ? (
        schedule.map((day, index) => (
          <DayRow key={day.dayStartMs} day={day} isToday={index === 0} />
        ))
      ) : (
        <Text color={place.hours ? 'text' : 'textMuted'}>{place.hours || t('hours.unknown')}</Text>
      )}
    </Section>
  );
}

function DayRow({ day, isToday }: { day: DaySchedule; isToday: boolean }) {
  const { t } = useTranslation('places');
  const { formatWeekday } = useFormatter();
  const weight = isToday ? 'bold' : 'regular';
  const isClosed = day.periods.length === 0;

  function formatPeriod({ startTime, endTime, isUncertain, comment }: OpeningPeriod): string {
    const note = comment ?? (isUncertain ? t('hours.uncertain') : null);
    return note ? `${startTime}–${endTime} (${note})` : `${startTime}–${endTime}`;
  }

  return (
    <View accessible style={styles.day}>
      <Text weight={weight} style={styles.weekday}>
        {formatWeekday(day.dayStartMs)}
      </Text>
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
  day: { flexDirection: 'row', gap: SPACING.sm },
  weekday: { textTransform: 'capitalize' },
  periods: { flex: 1 },
});
