import type { DayType } from '@guide/core/calendar';
import { findDayPeriods, formatPaidPeriod, type PaidHours } from '@guide/core/parking';
import type { TFunction } from 'i18next';

/** Returns `undefined` if the hours of `dayType` are unknown. */
export function formatDayHours(
  hours: PaidHours,
  dayType: DayType,
  t: TFunction<'backOffice'>,
): string | undefined {
  const periods = findDayPeriods(hours, dayType);
  return periods && (periods.map(formatPaidPeriod).join(', ') || t('parkingRules.free'));
}
