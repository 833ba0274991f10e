import type { Place } from '@guide/core/places';
import { DAY_MS, HOUR_MS, toLocalTimeMs } from '@guide/core/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Text } from '../../ui';
import { getOpeningHours } from './opening-hours-cache';

/** A closing time this near needs no weekday, even after midnight. */
const NEAR_CLOSING_MS = 20 * HOUR_MS;

interface OpeningStatusTextProps {
  place: Place;
  timeMs: number;
  variant: 'caption' | 'body';
}

/** "Open until 20:00" and the like. Renders nothing when the state is unknown. */
export function OpeningStatusText({ place, timeMs, variant }: OpeningStatusTextProps) {
  const { t } = useTranslation('places');
  const { formatTime, formatWeekday } = useFormatter();
  const status = useMemo(() => getOpeningHours(place)?.getStatus(timeMs), [place, timeMs]);
  if (!status || status.state === 'unknown') return null;
  const { state, changeMs } = status;

  function formatChange(timestampMs: number): string {
    const getDayIndex = (value: number) => Math.floor(toLocalTimeMs(value) / DAY_MS);
    const isNear =
      getDayIndex(timestampMs) === getDayIndex(timeMs) ||
      (state === 'open' && timestampMs - timeMs < NEAR_CLOSING_MS);
    return isNear
      ? formatTime(timestampMs)
      : `${formatWeekday(timestampMs)} ${formatTime(timestampMs)}`;
  }

  return (
    <Text variant={variant} weight="medium" color={state === 'open' ? 'primary' : 'danger'}>
      {changeMs === null
        ? t(`hours.${state}`)
        : t(`hours.${state}Until`, { time: formatChange(changeMs) })}
    </Text>
  );
}
