import { capitalizeText } from '@guide/core/text';
import { DAY_MS } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { DAYS, type Day } from './weekly-hours';

const REFERENCE_MONDAY_MS = Date.UTC(2024, 0, 1, 12);

export function useDayName(): (day: Day) => string {
  const { t } = useTranslation('business');
  const { formatWeekday } = useFormatter();
  return (day) => {
    if (day === 'PH') return t('hours.publicHolidays');
    return capitalizeText(formatWeekday(REFERENCE_MONDAY_MS + DAYS.indexOf(day) * DAY_MS));
  };
}
