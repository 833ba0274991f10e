import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { createEventDateFormatter } from '../event-dates';

export function useEventDateFormatter() {
  const { t } = useTranslation('places');
  return createEventDateFormatter(useFormatter(), t, useRuntime().platform.clock.getTimeMs());
}
