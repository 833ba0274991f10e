import { isUnverifiedSaturday } from '@guide/core/calendar';
import {
  findDayPeriods,
  isTariffCurrent,
  type PaymentState,
  type ZoneTerms,
} from '@guide/core/parking';
import { DAY_MS, formatLocalDate, MINUTE_MS, toLocalTimeMs } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter';
import { useLocationPermission } from '../../../hooks/use-location';
import { SPACING, Text } from '../../../ui';
import { useSwappedDays } from '../use-parking-state';
import type { ZoneSelection } from './use-zone-selection';

const MAX_WEEKDAY_DISTANCE_MS = 6 * DAY_MS;

interface ZoneAnswerProps {
  zone: ZoneTerms;
  payment: PaymentState;
  timeMs: number;
}

function getHeadlineKey({ zone, payment, timeMs }: ZoneAnswerProps) {
  const { status, endMs, nextStatus } = payment;
  if (status === 'unknown') return 'unknown';
  if (status === 'unpaid') {
    if (endMs === Infinity) return 'alwaysFree';
    return isTariffCurrent(zone, timeMs) ? 'freeUntil' : 'probablyFreeUntil';
  }
  if (endMs === Infinity) return 'alwaysPaid';
  return nextStatus === 'unknown' ? 'paidAtLeastUntil' : 'paidUntil';
}

function ZoneAnswer(props: ZoneAnswerProps) {
  const { zone, payment, timeMs } = props;
  const { t } = useTranslation('parking');
  const formatter = useFormatter();
  const swappedDays = useSwappedDays();
  const { maxMinutes, dataDate } = zone;

  function formatEnd(endMs: number): string {
    const isMidnight = toLocalTimeMs(endMs) % DAY_MS === 0;
    const dayMs = isMidnight ? endMs - 1 : endMs;
    const time = isMidnight ? '24:00' : formatter.formatTime(endMs);
    if (formatLocalDate(dayMs) === formatLocalDate(timeMs)) return time;
    const isNear = endMs - timeMs < MAX_WEEKDAY_DISTANCE_MS;
    return `${isNear ? formatter.formatWeekday(dayMs) : formatter.formatShortDate(dayMs)} ${time}`;
  }

  /** Returns only the most important reason to distrust the answer. */
  function findCaveat(): string | null {
    const unknownMs = payment.status === 'unknown' ? timeMs : payment.endMs;
    const getUnknownText = (key: 'unknownToday' | 'unknownLater') => {
      const mayBeWorkingDay =
        findDayPeriods(zone, 'saturday') &&
        isUnverifiedSaturday(formatLocalDate(unknownMs), swappedDays);
      return t(`answer.${mayBeWorkingDay ? 'unverifiedSaturday' : key}`);
    };
    if (payment.status === 'unknown') return getUnknownText('unknownToday');
    if (!isTariffCurrent(zone, timeMs)) {
      return dataDate
        ? t('answer.oldData', { month: formatter.formatMonth(Date.parse(dataDate)) })
        : t('answer.undatedData');
    }
    return payment.nextStatus === 'unknown' ? getUnknownText('unknownLater') : null;
  }

  const price = t('tariff.perHour', { price: formatter.formatPrice(zone.tariffPerHour) });
  const terms = [
    payment.status === 'unpaid' ? t('answer.laterPrice', { price }) : price,
    maxMinutes && t('answer.limit', { duration: formatter.formatDuration(maxMinutes * MINUTE_MS) }),
    maxMinutes === null && t('answer.noLimit'),
  ];
  const headlineKey = getHeadlineKey(props);
  const time = payment.endMs === Infinity ? '' : formatEnd(payment.endMs);
  const caveat = findCaveat();

  return (
    <>
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        color={headlineKey === 'freeUntil' ? 'primary' : 'text'}
      >
        {t(`answer.${headlineKey}`, { time })}
      </Text>
      {headlineKey !== 'alwaysFree' && (
        <Text variant="heading" weight="regular">
          {terms.filter(Boolean).join(' · ')}
        </Text>
      )}
      {caveat !== null && (
        <Text variant="caption" weight="medium" color="warning">
          {caveat}
        </Text>
      )}
    </>
  );
}

function getMissingZoneKey({ code, detection, fix }: ZoneSelection, canLocate: boolean) {
  if (code.trim() !== '' || detection.zone || detection.neighbors.length > 0) return 'enter';
  if (fix) return 'outside';
  return canLocate ? 'locating' : 'enter';
}

/** Answers whether the driver must pay now, until when, and at what price. */
export function ParkingAnswer({ selection, timeMs }: { selection: ZoneSelection; timeMs: number }) {
  const { t } = useTranslation('parking');
  const missingZoneKey = getMissingZoneKey(selection, useLocationPermission() === 'granted');
  const { zone, payment } = selection;
  return (
    <View aria-live="polite" style={styles.answer}>
      {zone && payment ? (
        <ZoneAnswer zone={zone} payment={payment} timeMs={timeMs} />
      ) : (
        <>
          <Text role="heading" aria-level={2} variant="title">
            {t(`noZone.${missingZoneKey}.title`)}
          </Text>
          <Text color="textMuted">{t(`noZone.${missingZoneKey}.message`)}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
