import type { Language } from '@guide/core/text';
import { SECOND_MS } from '@guide/core/time';
import type * as Audio from 'expo-audio';
import type * as Speech from 'expo-speech';
import type { AnnouncementResult } from './alert-player';
import type { AnnouncementOutput } from './queued-alert-player';

/**
 * The tone file continues with silence while the text is spoken. Its playback holds the audio
 * focus that ducks music, which Android's speech does not request, and its progress replaces the
 * JavaScript timers that Android suspends in the background.
 */
export const TONE_FILE = { toneSeconds: 0.4, durationSeconds: 12 };

const SPEECH_START_DEADLINE_SECONDS = 4;
const PROGRESS_INTERVAL_MS = 100;
/** The timeout for a player that emits no progress event. */
const PLAYBACK_TIMEOUT_MS = (TONE_FILE.durationSeconds + 1) * SECOND_MS;

export interface ToneAndSpeechOptions {
  audio: Pick<typeof Audio, 'createAudioPlayer' | 'setAudioModeAsync' | 'setIsAudioActiveAsync'>;
  speech: Pick<typeof Speech, 'speak' | 'stop'>;
  toneSource: Audio.AudioSource;
  voiceLocales: Record<Language, string>;
}

export function createToneAndSpeechOutput({
  audio,
  speech,
  toneSource,
  voiceLocales,
}: ToneAndSpeechOptions): AnnouncementOutput {
  /** Resolves to `false` when the system rejects, as iOS can during a call. */
  async function activateAudioSession(): Promise<boolean> {
    // On Android this would also turn on the speakerphone, had app.config.ts not blocked the
    // MODIFY_AUDIO_SETTINGS permission.
    await audio.setAudioModeAsync({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
    return audio.setIsAudioActiveAsync(true).then(
      () => true,
      () => false,
    );
  }

  function playToneThenSpeech(
    player: Audio.AudioPlayer,
    text: string,
    language: Language,
    finishPlayback: (result: AnnouncementResult) => void,
  ): void {
    let phase: 'loading' | 'tone' | 'speechRequested' | 'speech' = 'loading';
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        finishPlayback('failed');
      } else if (status.didJustFinish) {
        finishPlayback(phase === 'speech' ? 'spoken' : 'tone');
      } else if (!status.playing) {
        // An incoming call has taken the audio focus. The alert must not resume after it.
        if (phase !== 'loading' && !status.isBuffering) finishPlayback('tone');
      } else if (phase === 'loading') {
        if (status.currentTime > 0) phase = 'tone';
      } else if (phase === 'tone' && status.currentTime >= TONE_FILE.toneSeconds) {
        phase = 'speechRequested';
        speech.speak(text, {
          language: voiceLocales[language],
          onStart: () => void (phase = 'speech'),
          onDone: () => finishPlayback('spoken'),
          onStopped: () => finishPlayback('tone'),
          onError: () => finishPlayback('speechFailed'),
        });
      } else if (
        phase === 'speechRequested' &&
        status.currentTime >= SPEECH_START_DEADLINE_SECONDS
      ) {
        // expo-speech reports no error when Android's speech engine has crashed or been updated.
        finishPlayback('speechFailed');
      }
    });
    player.play();
  }

  return async (text, language, signal) => {
    if (!(await activateAudioSession())) return 'suppressed';
    const player = audio.createAudioPlayer(toneSource, {
      updateInterval: PROGRESS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    try {
      if (signal.aborted) return 'suppressed';
      return await new Promise<AnnouncementResult>((resolve) => {
        timeoutId = setTimeout(() => resolve('failed'), PLAYBACK_TIMEOUT_MS);
        signal.addEventListener('abort', () => resolve('suppressed'));
        playToneThenSpeech(player, text, language, resolve);
      });
    } finally {
      clearTimeout(timeoutId);
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
      await speech.stop();
      // iOS reports an error, but still deactivates, while the last audio buffer is playing.
      await audio.setIsAudioActiveAsync(false).catch(() => undefined);
    }
  };
}
