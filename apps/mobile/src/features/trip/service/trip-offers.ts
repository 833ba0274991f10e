import { getFormatter } from '@guide/core/format';
import type { Coordinates } from '@guide/core/geo';
import { formatPlate, isTariffCurrent, type ParkingSession } from '@guide/core/parking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { getAppLanguage } from '../../../i18n/app-language';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { getStopPath, getZonePath, type ParkingService } from '../../parking/runtime';

const NOTIFICATION_ID_PREFIX = 'trip-offer-';
const OFFER_LIFETIME_MS = HOUR_MS;
/** The STOP offer displaces drive mode's other prompts, and a driver on the move cannot dismiss it. */
const MAX_MOVING_DURATION_MS = MINUTE_MS;

/** An offer only opens the parking screen or asks. It never sends an SMS by itself. */
export interface TripOffer {
  type: 'start' | 'stop';
  /** Returns them in the current language. */
  getTexts: () => { title: string; body: string; actionLabel: string };
  path: string;
  createdAtMs: number;
  expiresAtMs: number;
}

/** Absent outside drive mode's screen. */
export interface DriveConditions {
  hasAlert?: boolean;
  isMoving?: boolean;
}

/** A hidden STOP offer returns whenever the car stands, which is when it is safe to accept. */
export function isOfferVisible(
  { type, createdAtMs, expiresAtMs }: Pick<TripOffer, 'type' | 'createdAtMs' | 'expiresAtMs'>,
  timeMs: number,
  { hasAlert, isMoving }: DriveConditions,
): boolean {
  if (timeMs > expiresAtMs) return false;
  if (type === 'start' || !isMoving) return true;
  return !hasAlert && timeMs - createdAtMs < MAX_MOVING_DURATION_MS;
}

type ZoneMatch = NonNullable<ReturnType<ParkingService['zones']['findParkingAt']>>;

function getArrivalStatus({ zone, payment, isInside }: ZoneMatch, timeMs: number) {
  if (!isInside) return 'unknown';
  if (payment.status !== 'unpaid') return payment.status;
  // Paid hours tend to grow, so old data cannot show that they have not begun.
  return payment.nextStatus === 'paid' && isTariffCurrent(zone, timeMs) ? 'paidSoon' : 'unknown';
}

function formatArrivalMessage(i18n: I18n, { zone, payment }: ZoneMatch, timeMs: number): string {
  const zoneCode = zone.code;
  if (!isTariffCurrent(zone, timeMs)) return i18n.t('trip:arrival.oldDataMessage', { zoneCode });
  const { formatPrice, formatTime } = getFormatter(getAppLanguage(i18n));
  const price = formatPrice(zone.tariffPerHour);
  const { status, nextStatus, endMs } = payment;
  if (status === 'unknown' || nextStatus === 'unknown' || endMs >= timeMs + DAY_MS) {
    return i18n.t('trip:arrival.message', { zoneCode, price });
  }
  const key = status === 'paid' ? 'messageWithEnd' : 'messageWithStart';
  return i18n.t(`trip:arrival.${key}`, { zoneCode, price, time: formatTime(endMs) });
}

/** Keeps the current offer in `store` for the screens, and in a notification for the background. */
export function createTripOffers({ i18n, platform }: RuntimeContext, { zones }: ParkingService) {
  const { clock, notifications } = platform;
  const store = createStore<{ offer: TripOffer | null }>(() => ({ offer: null }));

  function showOffer(offer: TripOffer): Promise<void> {
    store.setState({ offer });
    return notifications.scheduleNotification({
      ...offer.getTexts(),
      id: NOTIFICATION_ID_PREFIX + offer.type,
      channel: 'parking',
      path: offer.path,
    });
  }

  return {
    store,
    /** Does nothing outside the zones, or when the zone is known to be free for the next hour. */
    async offerStart(carPosition: Coordinates): Promise<void> {
      const match = zones.findParkingAt(carPosition);
      if (!match) return;
      const { zone, payment } = match;
      const timeMs = clock.getTimeMs();
      const maxExpiryMs = timeMs + OFFER_LIFETIME_MS;
      const isFree = payment.status === 'unpaid' && payment.endMs > maxExpiryMs;
      if (isFree && isTariffCurrent(zone, timeMs)) return;
      await showOffer({
        type: 'start',
        getTexts: () => ({
          title: i18n.t(`trip:arrival.title.${getArrivalStatus(match, timeMs)}`),
          body: formatArrivalMessage(i18n, match, timeMs),
          actionLabel: i18n.t('trip:arrival.action'),
        }),
        path: getZonePath(zone.code),
        createdAtMs: timeMs,
        expiresAtMs: Math.min(
          payment.nextStatus === 'unpaid' ? payment.endMs : Infinity,
          maxExpiryMs,
        ),
      });
    },
    offerStop: ({ id, plate }: ParkingSession) =>
      showOffer({
        type: 'stop',
        getTexts: () => ({
          title: i18n.t('trip:departure.title'),
          body: i18n.t('trip:departure.message', { plate: formatPlate(plate) }),
          actionLabel: i18n.t('parking:active.sendStop'),
        }),
        path: getStopPath(id),
        createdAtMs: clock.getTimeMs(),
        // Home then shows the session again, with its state and its own Stop button.
        expiresAtMs: clock.getTimeMs() + OFFER_LIFETIME_MS,
      }),
    /** Also withdraws the notification of an earlier process. */
    withdrawOffer: (type: TripOffer['type']): Promise<void> => {
      if (store.getState().offer?.type === type) store.setState({ offer: null });
      return notifications.cancelNotifications(NOTIFICATION_ID_PREFIX + type);
    },
  };
}
