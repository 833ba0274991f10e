import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import type { LinkOpener } from '../../src/platform/links/link-opener';

interface OpenedLink {
  kind: 'url' | 'navigation' | 'settings' | 'share';
  /** The URL, the shared text, or `lat,lon travelMode` for navigation. */
  target: string;
  timeMs: number;
}

export function createFakeLinkOpener(clock: Clock) {
  const store = createStore<{ hasHandler: boolean; openedLinks: OpenedLink[] }>(() => ({
    hasHandler: true,
    openedLinks: [],
  }));

  async function openLink(kind: OpenedLink['kind'], target: string): Promise<void> {
    const { hasHandler, openedLinks } = store.getState();
    if (!hasHandler) throw new Error(`No app handles ${kind} "${target}"`);
    store.setState({ openedLinks: [...openedLinks, { kind, target, timeMs: clock.getTimeMs() }] });
  }

  const opener: LinkOpener = {
    openUrl: (url) => openLink('url', url),
    openNavigation: ({ lat, lon }, travelMode) =>
      openLink('navigation', `${lat},${lon} ${travelMode}`),
    openAppSettings: () => openLink('settings', 'app-settings:'),
    shareText: (text) => openLink('share', text),
  };
  return { ...opener, store };
}
