import { createStore } from 'zustand/vanilla';
import type { HapticFeedback, Haptics } from '../../src/platform/haptics/haptics';

const MAX_RECORD_COUNT = 20;

export function createFakeHaptics() {
  const store = createStore<{ playedFeedback: HapticFeedback[] }>(() => ({ playedFeedback: [] }));
  const haptics: Haptics = {
    playFeedback: (feedback) =>
      store.setState(({ playedFeedback }) => ({
        playedFeedback: [...playedFeedback, feedback].slice(-MAX_RECORD_COUNT),
      })),
  };
  return { ...haptics, store };
}
