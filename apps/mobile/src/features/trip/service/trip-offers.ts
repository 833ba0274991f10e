import { getFormatter } from '@guide/core/format';
import type { Coordinates } from '@guide/core/geo';
import { formatPlate, type ParkingSession } from '@guide/core/parking';
import { DAY_MS, HOUR_MS } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import { getAppLanguage } from '../../../i18n/app-language';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { getStopPath, PARKING_PATH, type ParkingService } from '../../parking/runtime';

const NOTIFICATION_ID_PREFIX = 'trip-offer-';
const START_OFFER_LIFETIME_MS = HOUR_MS;

/** An offer only opens the parking screen or asks. It never sends an SMS by itself. */
export interface TripOffer {
  type: 'start' | 'stop';
  /** Returns them in the current language. */
  getTexts: () => { title: string; body: string; actionLabel: string };
  path: string;
  expiresAtMs: number;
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
    /** Does nothing outside the zones, or when the zone is known to be free of charge now. */
    async offerStart(carPosition: Coordinates): Promise<void> {
      const match = zones.findParkingAt(carPosition);
      if (!match) return;
      const { zone, payment, distanceMeters } = match;
      if (payment.status === 'unpaid') return;
      const timeMs = clock.getTimeMs();
      const status = distanceMeters > 0 ? 'unknown' : payment.status;
      const hasEnd =
        payment.status === 'paid' &&
        payment.nextStatus === 'unpaid' &&
        payment.endMs < timeMs + DAY_MS;
      await showOffer({
        type: 'start',
        getTexts() {
          const { formatPrice, formatTime } = getFormatter(getAppLanguage(i18n));
          const values = { zoneCode: zone.code, price: formatPrice(zone.tariffPerHour) };
          return {
            title: i18n.t(`trip:arrival.title.${status}`),
            body: hasEnd
              ? i18n.t('trip:arrival.messageWithEnd', {
                  ...values,
                  time: formatTime(payment.endMs),
                })
              : i18n.t('trip:arrival.message', values),
            actionLabel: i18n.t('trip:arrival.action'),
          };
        },
        // The driver may have walked into another zone by the time they tap it.
        path: `${PARKING_PATH}?zone=${encodeURIComponent(zone.code)}`,
        expiresAtMs: Math.min(payment.endMs, timeMs + START_OFFER_LIFETIME_MS),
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
        expiresAtMs: Infinity,
      }),
    /** Also withdraws the notification of an earlier process. */
    withdrawOffer: (type: TripOffer['type']): Promise<void> => {
      if (store.getState().offer?.type === type) store.setState({ offer: null });
      return notifications.cancelNotifications(NOTIFICATION_ID_PREFIX + type);
    },
  };
}
