import { getOpeningHours } from '@guide/core/compiled-hours';
import type { Place } from '@guide/core/places';
import { DAY_MS, formatLocalDate, HOUR_MS, toLocalTimeMs } from '@guide/core/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Text } from '../../ui';

/** A change within this duration is shown without its weekday, even after midnight. */
const NEAR_CHANGE_MS = { open: 20 * HOUR_MS, closed: 12 * HOUR_MS };

interface OpeningStatusTextProps {
  place: Place;
  timeMs: number;
  variant: 'caption' | 'body';
}

/** Shows the opening state and its next change. Renders nothing when the state is `unknown`. */
export function OpeningStatusText({ place, timeMs, variant }: OpeningStatusTextProps) {
  const { t } = useTranslation('places');
  const { formatTime, formatWeekday } = useFormatter();
  const status = useMemo(() => getOpeningHours(place)?.getStatus(timeMs), [place, timeMs]);
  if (!status || status.state === 'unknown') return null;
  const { state, changeMs } = status;
  const nearChangeMs = NEAR_CHANGE_MS[state];

  function formatChange(timestampMs: number): string {
    const isEndOfDay = state === 'open' && toLocalTimeMs(timestampMs) % DAY_MS === 0;
    const dayMs = isEndOfDay ? timestampMs - 1 : timestampMs;
    const timeText = isEndOfDay ? '24:00' : formatTime(timestampMs);
    const isNear =
      timestampMs - timeMs < nearChangeMs || formatLocalDate(dayMs) === formatLocalDate(timeMs);
    return isNear ? timeText : `${formatWeekday(dayMs)} ${timeText}`;
  }

  return (
    <Text variant={variant} weight="medium" color={state === 'open' ? 'primary' : 'danger'}>
      {state === 'closed' && t('hours.closed')}
      {state === 'closed' && changeMs !== null && (
        <Text variant={variant} color="textMuted">
          {` · ${t('hours.opensAt', { time: formatChange(changeMs) })}`}
        </Text>
      )}
      {state === 'open' &&
        (changeMs === null
          ? t('hours.alwaysOpen')
          : t('hours.openUntil', { time: formatChange(changeMs) }))}
    </Text>
  );
}
