import type { AudioStatus } from 'expo-audio';
import type { SpeechOptions } from 'expo-speech';
import { expect, test } from 'vitest';
import { createQueuedAlertPlayer } from './queued-alert-player';
import { createToneAndSpeechOutput, type ToneAndSpeechOptions } from './tone-and-speech-output';

/** A fake of expo-audio and expo-speech, which report through events only. */
function createTestContext({ isSessionRejected = false } = {}) {
  const state = { isPlaying: false, isSessionActive: false, audioMode: {} };
  const utterances: (SpeechOptions & { text: string })[] = [];
  let statusListener: ((status: Partial<AudioStatus>) => void) | null = null;
  const audio = {
    setAudioModeAsync: async (mode: object) => void (state.audioMode = mode),
    async setIsAudioActiveAsync(isActive: boolean) {
      if (isSessionRejected) throw new Error('Session activation failed');
      state.isSessionActive = isActive;
    },
    createAudioPlayer: () => ({
      addListener: (_eventName: string, listener: typeof statusListener) =>
        (statusListener = listener),
      removeAllListeners: () => (statusListener = null),
      play: () => (state.isPlaying = true),
      pause: () => (state.isPlaying = false),
      remove: () => undefined,
      release: () => undefined,
    }),
  };
  const player = createQueuedAlertPlayer({
    output: createToneAndSpeechOutput({
      audio: audio as unknown as ToneAndSpeechOptions['audio'],
      speech: {
        speak: (text, options) => utterances.push({ text, ...options }),
        stop: async () => undefined,
      },
      toneSource: 1,
      voiceLocales: { en: 'en-GB', hu: 'hu-HU' },
    }),
    deactivateAudio: () => audio.setIsAudioActiveAsync(false),
    vibrateDevice: () => undefined,
    reportError: (error) => expect.unreachable(String(error)),
  });
  const emitStatus = (status: Partial<AudioStatus>) =>
    statusListener?.({ playing: true, ...status });

  async function playUntil(endTimeSeconds: number): Promise<void> {
    await expect.poll(() => state.isPlaying, { interval: 1 }).toBe(true);
    for (let tenthCount = 0; tenthCount <= endTimeSeconds * 10; tenthCount++) {
      emitStatus({ currentTime: tenthCount / 10 });
    }
  }

  return { player, state, utterances, emitStatus, playUntil };
}

test('speaks once after the tone, and ducks music until the speech has ended', async () => {
  const { player, state, utterances, playUntil } = createTestContext();
  const result = player.playAnnouncement('Traffipax', 'hu');

  await playUntil(0.3);
  expect(utterances).toEqual([]);
  expect(state).toMatchObject({ isSessionActive: true, audioMode: { playsInSilentMode: true } });
  await playUntil(1);
  utterances[0]?.onStart?.();
  await playUntil(6);
  expect(utterances).toMatchObject([{ text: 'Traffipax', language: 'hu-HU' }]);
  expect(state).toMatchObject({
    isPlaying: true,
    isSessionActive: true,
    audioMode: { interruptionMode: 'duckOthers', shouldPlayInBackground: true },
  });

  utterances[0]?.onDone?.();
  expect(await result).toBe('spoken');
  expect(state).toMatchObject({ isPlaying: false, isSessionActive: false });
});

test('a speech engine that never responds does not block the next announcement', async () => {
  const { player, utterances, playUntil } = createTestContext();
  const firstResult = player.playAnnouncement('First', 'en');
  const secondResult = player.playAnnouncement('Second', 'en');

  await playUntil(4);
  expect(await firstResult).toBe('speechFailed');
  await playUntil(1);
  utterances[1]?.onDone?.();

  expect(await secondResult).toBe('spoken');
  expect(utterances.map(({ text }) => text)).toEqual(['First', 'Second']);
});

test('an announcement that a call interrupts does not resume', async () => {
  const { player, utterances, emitStatus, playUntil } = createTestContext();
  const result = player.playAnnouncement('Camera', 'en');

  await playUntil(0.2);
  emitStatus({ playing: false });
  expect(await result).toBe('tone');
  emitStatus({ currentTime: 1 });

  expect(utterances).toEqual([]);
});

test('releases the focus that the end of a call grants, but not that of an announcement', async () => {
  const { player, state, utterances, playUntil } = createTestContext();
  const result = player.playAnnouncement('Camera', 'en');
  await playUntil(1);
  player.releaseAudioFocus();
  await playUntil(2);
  expect(state.isSessionActive).toBe(true);
  utterances[0]?.onDone?.();
  await result;

  state.isSessionActive = true;
  player.releaseAudioFocus();

  await expect.poll(() => state.isSessionActive).toBe(false);
});

test('stopping discards the current and the queued announcement', async () => {
  const { player, state, utterances, playUntil } = createTestContext();
  const results = ['First', 'Second'].map((text) => player.playAnnouncement(text, 'en'));

  await playUntil(0.2);
  await player.stopAnnouncements();

  expect(await Promise.all(results)).toEqual(['suppressed', 'suppressed']);
  expect(utterances).toEqual([]);
  expect(state).toMatchObject({ isPlaying: false, isSessionActive: false });
});

test('reports a rejected audio session as suppressed', async () => {
  const { player } = createTestContext({ isSessionRejected: true });
  expect(await player.playAnnouncement('Camera', 'en')).toBe('suppressed');
});
