import { getFormatter } from '@guide/core/format';
import { getEventNameKey, isCameraType, type RoadEvent } from '@guide/core/road-events';
import type { RouteNotice, SpeedLimit, UpcomingEvent } from '@guide/streets';
import { getAppLanguage } from '../../../i18n/app-language';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { SpeechHistory } from './speech-history';
import { formatSpokenStreet } from './spoken-street';

const NOTIFICATION_ID_PREFIX = 'drive-alert-';
const NOTICE_ID_PREFIX = 'drive-notice-';
const METERS_PER_KILOMETER = 1000;
const DISTANCE_STEPS = [
  { belowMeters: 100, stepMeters: 10 },
  { belowMeters: 500, stepMeters: 50 },
  { belowMeters: 1000, stepMeters: 100 },
  { belowMeters: 2000, stepMeters: 500 },
];

function roundSpokenDistance(distanceMeters: number): number {
  const stepMeters =
    DISTANCE_STEPS.find(({ belowMeters }) => distanceMeters < belowMeters)?.stepMeters ??
    METERS_PER_KILOMETER;
  return Math.max(stepMeters, Math.round(distanceMeters / stepMeters) * stepMeters);
}

export function getAlertNotificationId({ event }: UpcomingEvent): string {
  return NOTIFICATION_ID_PREFIX + event.id;
}

/** Converts the engine's output to speech, vibration and notifications. */
export function createAnnouncer(
  { i18n, platform }: RuntimeContext,
  speakSentences: (...sentences: string[]) => Promise<boolean>,
  speechHistory: SpeechHistory,
) {
  const { audio, notifications, reportError } = platform;

  function describeDistance(distanceMeters: number): string {
    return distanceMeters % METERS_PER_KILOMETER === 0
      ? i18n.t('drive:speech.kilometers', { count: distanceMeters / METERS_PER_KILOMETER })
      : i18n.t('drive:speech.meters', { distanceMeters });
  }

  /** An assumed limit is never announced: a sign may state a lower one. */
  function describeLimit(limit: SpeedLimit | null): string {
    return limit && !limit.isAssumed
      ? i18n.t('drive:speech.limit', { speedKmh: limit.speedKmh })
      : '';
  }

  /** An announcement that a call or the voice setting silenced does not count as spoken. */
  async function speakIfDue(event: RoadEvent, ...sentences: string[]): Promise<void> {
    if (speechHistory.isSpeechDue(event) && (await speakSentences(...sentences)))
      await speechHistory.recordSpeech(event);
  }

  function describeEvent({ event, distanceMeters, streetName }: RouteNotice | UpcomingEvent) {
    const language = getAppLanguage(i18n);
    const typeName = i18n.t(`roadEvents:${getEventNameKey(event)}`);
    const roundedMeters = roundSpokenDistance(distanceMeters);
    const { formatDistance, formatRoadName } = getFormatter(language);
    return {
      typeName,
      sentence: i18n.t('drive:speech.alert', {
        typeName,
        distance: describeDistance(roundedMeters),
        street: formatSpokenStreet(streetName, language),
      }),
      caveat: event.isApproximate ? i18n.t('drive:speech.approximate') : '',
      body: [formatDistance(roundedMeters), formatRoadName(streetName)].filter(Boolean).join(', '),
    };
  }

  /** The outputs are independent: during a call the system may silence the audio. */
  async function accompanySpeech(
    speech: Promise<unknown>,
    content: { id: string; title: string; body: string },
  ): Promise<void> {
    const notification = notifications.scheduleNotification({
      ...content,
      channel: 'road',
      path: '/drive',
    });
    audio.vibrateDevice();
    await Promise.all([speech.catch(reportError), notification.catch(reportError)]);
  }

  return {
    async announceAlert(alert: UpcomingEvent): Promise<void> {
      const { event, speedLimit } = alert;
      const { typeName, sentence, caveat, body } = describeEvent(alert);
      const limit = isCameraType(event.type) ? describeLimit(speedLimit) : '';
      await accompanySpeech(speakIfDue(event, sentence, limit, caveat), {
        id: getAlertNotificationId(alert),
        title: typeName,
        body,
      });
    },
    async announceNotice(notice: RouteNotice): Promise<void> {
      const { typeName, sentence, caveat, body } = describeEvent(notice);
      await accompanySpeech(speakSentences(i18n.t('drive:speech.usualRoute'), sentence, caveat), {
        id: NOTICE_ID_PREFIX + notice.event.id,
        title: i18n.t('drive:routeNotice.notification', { typeName }),
        body,
      });
    },
    /** Without `eventId`, it dismisses all of them. */
    dismissNotices: (eventId = '') =>
      notifications.cancelNotifications(NOTICE_ID_PREFIX + eventId).catch(reportError),
    async announceOverspeed(limit: SpeedLimit | null): Promise<void> {
      audio.vibrateDevice();
      await speakSentences(i18n.t('drive:speech.overspeed'), describeLimit(limit)).catch(
        reportError,
      );
    },
    dismissNotifications: () =>
      notifications.cancelNotifications(NOTIFICATION_ID_PREFIX).catch(reportError),
  };
}
