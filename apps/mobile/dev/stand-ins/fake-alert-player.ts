import type { Language } from '@guide/core/text';
import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import type { AlertPlayer, AnnouncementResult } from '../../src/platform/audio/alert-player';

interface FakeAudioState {
  /** The playback result of each announcement. `tone` simulates an active call. */
  result: AnnouncementResult;
  announcements: { text: string; language: Language; result: AnnouncementResult; timeMs: number }[];
  vibrationCount: number;
  isMusicDucked: boolean;
}

export function createFakeAlertPlayer(clock: Clock) {
  const store = createStore<FakeAudioState>(() => ({
    result: 'spoken',
    announcements: [],
    vibrationCount: 0,
    isMusicDucked: false,
  }));
  // The focus that an announcement requested during a call is granted when the call ends.
  store.subscribe(({ result, announcements }, previousState) => {
    const hasCallEnded = previousState.result === 'tone' && result !== 'tone';
    if (hasCallEnded && announcements.at(-1)?.result === 'tone')
      store.setState({ isMusicDucked: true });
  });

  const player: AlertPlayer = {
    async playAnnouncement(text, language) {
      const { result, announcements } = store.getState();
      store.setState({
        announcements: [...announcements, { text, language, result, timeMs: clock.getTimeMs() }],
      });
      return result;
    },
    // Playback completes synchronously, so no announcement is ever pending.
    stopAnnouncements: async () => undefined,
    releaseAudioFocus() {
      if (store.getState().isMusicDucked) store.setState({ isMusicDucked: false });
    },
    vibrateDevice: () =>
      store.setState(({ vibrationCount }) => ({ vibrationCount: vibrationCount + 1 })),
  };
  return { ...player, store };
}
