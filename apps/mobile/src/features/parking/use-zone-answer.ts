import { isUnverifiedSaturday } from '@guide/core/calendar';
import {
  findDayPeriods,
  isTariffCurrent,
  type PaymentState,
  type ZoneTerms,
} from '@guide/core/parking';
import { capitalizeText } from '@guide/core/text';
import { DAY_MS, formatLocalDate, MINUTE_MS, toLocalTimeMs } from '@guide/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { formatOldPrice } from './format-old-price';
import { useSwappedDays } from './use-parking-state';

const MAX_WEEKDAY_DISTANCE_MS = 6 * DAY_MS;

export interface ZoneAnswerProps {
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

/** Returns the texts that say whether `zone` must be paid for now, until when, and at what price. */
export function useZoneAnswer(props: ZoneAnswerProps) {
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

  const rate = t('tariff.perHour', { price: formatter.formatPrice(zone.tariffPerHour) });
  // Unknown hours displace the caveat about old data.
  const price =
    payment.status === 'unknown' && !isTariffCurrent(zone, timeMs)
      ? formatOldPrice(rate, zone)
      : rate;
  const terms = [
    payment.status === 'unpaid' ? t('answer.laterPrice', { price }) : price,
    maxMinutes && t('answer.limit', { duration: formatter.formatDuration(maxMinutes * MINUTE_MS) }),
    maxMinutes === null && t('answer.noLimit'),
  ];
  const headlineKey = getHeadlineKey(props);
  const time = payment.endMs === Infinity ? '' : formatEnd(payment.endMs);
  return {
    headline: capitalizeText(t(`answer.${headlineKey}`, { time })),
    isFree: payment.status === 'unpaid' && isTariffCurrent(zone, timeMs),
    terms: headlineKey === 'alwaysFree' ? null : terms.filter(Boolean).join(' · '),
    caveat: findCaveat(),
  };
}
