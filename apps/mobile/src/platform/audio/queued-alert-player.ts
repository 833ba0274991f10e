import { createSerialQueue } from '@guide/core/async';
import type { Language } from '@guide/core/text';
import type { AlertPlayer, AnnouncementResult } from './alert-player';

/** Plays one announcement. It must settle soon after `signal` aborts. */
export type AnnouncementOutput = (
  text: string,
  language: Language,
  signal: AbortSignal,
) => Promise<AnnouncementResult>;

interface QueuedAlertPlayerOptions extends Pick<AlertPlayer, 'vibrateDevice'> {
  output: AnnouncementOutput;
  deactivateAudio: () => Promise<void>;
  reportError: (error: unknown) => void;
}

export function createQueuedAlertPlayer({
  output,
  deactivateAudio,
  vibrateDevice,
  reportError,
}: QueuedAlertPlayerOptions): AlertPlayer {
  const enqueueTask = createSerialQueue();
  const abortControllers = new Set<AbortController>();
  let hasPlayed = false;

  return {
    playAnnouncement(text, language) {
      const abortController = new AbortController();
      const { signal } = abortController;
      abortControllers.add(abortController);
      hasPlayed = true;
      return enqueueTask(async () => {
        try {
          return signal.aborted ? 'suppressed' : await output(text, language, signal);
        } catch (error) {
          reportError(error);
          return 'failed';
        } finally {
          abortControllers.delete(abortController);
        }
      });
    },
    stopAnnouncements: async () => abortControllers.forEach((controller) => controller.abort()),
    releaseAudioFocus() {
      // iOS can reject this during a call. The next request repeats it.
      if (hasPlayed && abortControllers.size === 0)
        enqueueTask(deactivateAudio).catch(() => undefined);
    },
    vibrateDevice,
  };
}
