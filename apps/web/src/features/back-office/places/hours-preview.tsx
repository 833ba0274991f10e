import { getWeeklySchedule } from '@guide/core/compiled-hours';
import { parseOpeningHours } from '@guide/core/opening-hours';
import { Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-language';

/** Shows the next seven days as the app evaluates `hours`. */
export function HoursPreview({ hours }: { hours: string }) {
  const { t } = useTranslation('backOffice');
  const { formatWeekday } = useFormatter();
  const [nowMs] = useState(Date.now);
  const openingHours = parseOpeningHours(hours);
  const schedule = openingHours && getWeeklySchedule(openingHours, nowMs);
  return (
    <Text component="div" size="sm" c="dimmed">
      {schedule?.map(({ dayStartMs, periods }) => (
        <Group key={dayStartMs} justify="space-between" maw="20rem">
          <span>{formatWeekday(dayStartMs)}</span>
          <span>
            {periods.map(({ startTime, endTime }) => `${startTime}–${endTime}`).join(', ') ||
              t('hoursTerms.off')}
          </span>
        </Group>
      )) ?? t('places.unparsedHours')}
    </Text>
  );
}
