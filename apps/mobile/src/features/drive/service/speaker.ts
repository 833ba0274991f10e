import { createStore } from 'zustand/vanilla';
import { getAppLanguage } from '../../../i18n/app-language';
import type { AnnouncementResult } from '../../../platform/audio/alert-player';
import type { RuntimeContext } from '../../../runtime/runtime-context';

const NOTIFICATION_ID = 'drive-speech-failure';

/** Speaks in the app's language, and tells the driver once when the speech engine fails. */
export function createSpeaker({ i18n, platform }: RuntimeContext, isVoiceEnabled: () => boolean) {
  const { audio, notifications, reportError } = platform;
  const store = createStore(() => ({ hasSpeechFailed: false }));

  async function setSpeechFailure(hasSpeechFailed: boolean): Promise<void> {
    if (hasSpeechFailed === store.getState().hasSpeechFailed) return;
    store.setState({ hasSpeechFailed });
    if (!hasSpeechFailed) return notifications.cancelNotifications(NOTIFICATION_ID);
    await notifications.scheduleNotification({
      id: NOTIFICATION_ID,
      channel: 'driveStatus',
      title: i18n.t('drive:speechFailure.title'),
      body: i18n.t('drive:speechFailure.message'),
      path: '/drive',
    });
  }

  async function playText(text: string): Promise<AnnouncementResult> {
    const result = await audio.playAnnouncement(text, getAppLanguage(i18n));
    if (result === 'spoken' || result === 'speechFailed')
      await setSpeechFailure(result === 'speechFailed').catch(reportError);
    return result;
  }

  return {
    store,
    /** Resolves to whether the sentences were spoken. */
    speakSentences: async (...sentences: string[]): Promise<boolean> =>
      isVoiceEnabled() && (await playText(sentences.filter(Boolean).join(' '))) === 'spoken',
    playSoundTest: () => playText(i18n.t('drive:speech.soundTest')),
    async stopSpeech(): Promise<void> {
      await audio.stopAnnouncements();
      await setSpeechFailure(false).catch(reportError);
    },
  };
}
