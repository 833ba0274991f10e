import { getFormatter } from '@guide/core/format';
import { isCameraType } from '@guide/core/road-events';
import { selectLanguage } from '@guide/core/text';
import type { SpeedLimit, UpcomingEvent } from '@guide/streets';
import type { RuntimeContext } from '../../../runtime/runtime-context';

const ALERT_NOTIFICATION_ID = 'drive-alert';

function roundSpokenDistance(distanceMeters: number): number {
  const stepMeters = distanceMeters < 100 ? 10 : 50;
  return Math.max(stepMeters, Math.round(distanceMeters / stepMeters) * stepMeters);
}

/** Turns the engine's output into speech, vibration and notifications. */
export function createAnnouncer({ i18n, platform }: RuntimeContext, isVoiceEnabled: () => boolean) {
  const { audio, notifications, reportError } = platform;
  const getLanguage = () => selectLanguage([i18n.language]);

  async function speakSentences(...sentences: string[]): Promise<void> {
    if (isVoiceEnabled()) await audio.playAnnouncement(sentences.join(' ').trim(), getLanguage());
  }

  /** An assumed limit is never announced: a sign may state a lower one. */
  function describeLimit(limit: SpeedLimit | null): string {
    return limit && !limit.isAssumed
      ? i18n.t('drive:speech.limit', { speedKmh: limit.speedKmh })
      : '';
  }

  return {
    /** The outputs are independent: during a call the system may silence the audio. */
    async announceAlert({
      event,
      distanceMeters,
      streetName,
      speedLimit,
    }: UpcomingEvent): Promise<void> {
      const typeName = i18n.t(`roadEvents:types.${event.type}`);
      const roundedMeters = roundSpokenDistance(distanceMeters);
      const speech = speakSentences(
        i18n.t(streetName ? 'drive:speech.alertOnStreet' : 'drive:speech.alert', {
          typeName,
          distanceMeters: roundedMeters,
          streetName,
        }),
        isCameraType(event.type) ? describeLimit(speedLimit) : '',
      );
      const notification = notifications.scheduleNotification({
        id: ALERT_NOTIFICATION_ID,
        channel: 'road',
        title: typeName,
        body: [getFormatter(getLanguage()).formatDistance(roundedMeters), streetName]
          .filter(Boolean)
          .join(', '),
        path: '/drive',
      });
      audio.vibrateDevice();
      await Promise.all([speech.catch(reportError), notification.catch(reportError)]);
    },
    async announceOverspeed(limit: SpeedLimit | null): Promise<void> {
      audio.vibrateDevice();
      await speakSentences(i18n.t('drive:speech.overspeed'), describeLimit(limit)).catch(
        reportError,
      );
    },
    playSoundTest: () => audio.playAnnouncement(i18n.t('drive:speech.soundTest'), getLanguage()),
    dismissNotification: () =>
      notifications.cancelNotifications(ALERT_NOTIFICATION_ID).catch(reportError),
  };
}
