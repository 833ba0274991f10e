import { createStore } from 'zustand/vanilla';
import type { ScreenController } from '../../src/platform/screen/screen-controller';

interface FakeScreenState {
  keepAwakeTags: string[];
  isMaximumBrightness: boolean;
  isLandscapeAllowed: boolean;
}

export function createFakeScreenController() {
  const store = createStore<FakeScreenState>(() => ({
    keepAwakeTags: [],
    isMaximumBrightness: false,
    isLandscapeAllowed: false,
  }));

  const controller: ScreenController = {
    async setKeepAwake(tag, isEnabled) {
      const otherTags = store.getState().keepAwakeTags.filter((other) => other !== tag);
      store.setState({ keepAwakeTags: isEnabled ? [...otherTags, tag] : otherTags });
    },
    setMaximumBrightness: async (isMaximumBrightness) => store.setState({ isMaximumBrightness }),
    setLandscapeAllowed: async (isLandscapeAllowed) => store.setState({ isLandscapeAllowed }),
  };
  return { ...controller, store };
}
