import type { Language } from '@guide/core/text';
import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import type { AlertPlayer, AnnouncementResult } from '../../src/platform/audio/alert-player';

interface FakeAudioState {
  /** What the system makes of each announcement: `tone` simulates a call. */
  result: AnnouncementResult;
  announcements: { text: string; language: Language; result: AnnouncementResult; timeMs: number }[];
  vibrationCount: number;
}

export function createFakeAlertPlayer(clock: Clock) {
  const store = createStore<FakeAudioState>(() => ({
    result: 'spoken',
    announcements: [],
    vibrationCount: 0,
  }));

  const player: AlertPlayer = {
    async playAnnouncement(text, language) {
      const { result, announcements } = store.getState();
      store.setState({
        announcements: [...announcements, { text, language, result, timeMs: clock.getTimeMs() }],
      });
      return result;
    },
    // Announcements take no time here, so none is ever pending.
    stopAnnouncements: async () => undefined,
    vibrateDevice: () =>
      store.setState(({ vibrationCount }) => ({ vibrationCount: vibrationCount + 1 })),
  };
  return { ...player, store };
}
