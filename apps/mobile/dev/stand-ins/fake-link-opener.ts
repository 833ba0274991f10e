import type { Clock } from '@guide/core/time';
import { createStore } from 'zustand/vanilla';
import type { LinkOpener } from '../../src/platform/links/link-opener';
import type { NavigatorId } from '../../src/platform/links/navigators';
import type { createFakeDeviceState } from './fake-device-state';

interface OpenedLink {
  kind: 'url' | 'navigation' | 'settings' | 'share';
  /** The URL, the shared text, or for navigation `searchText` or `lat,lon travelMode`. */
  target: string;
  timeMs: number;
}

interface FakeLinkState {
  hasHandler: boolean;
  installedNavigatorIds: NavigatorId[];
  /** The navigator that covers the app, until the app returns to the foreground. */
  openNavigatorId: NavigatorId | null;
  openedLinks: OpenedLink[];
}

export function createFakeLinkOpener(
  clock: Clock,
  device: ReturnType<typeof createFakeDeviceState>,
) {
  const store = createStore<FakeLinkState>(() => ({
    hasHandler: true,
    installedNavigatorIds: ['waze', 'google'],
    openNavigatorId: null,
    openedLinks: [],
  }));
  device.addForegroundListener((isInForeground) => {
    if (isInForeground) store.setState({ openNavigatorId: null });
  });

  async function openLink(kind: OpenedLink['kind'], target: string): Promise<void> {
    const { hasHandler, openedLinks } = store.getState();
    if (!hasHandler) throw new Error(`No app handles ${kind} "${target}"`);
    store.setState({ openedLinks: [...openedLinks, { kind, target, timeMs: clock.getTimeMs() }] });
  }

  const opener: LinkOpener = {
    openUrl: (url) => openLink('url', url),
    listNavigators: async () => store.getState().installedNavigatorIds,
    async openNavigation(navigatorId, { destination: { lat, lon, searchText }, travelMode }) {
      if (!store.getState().installedNavigatorIds.includes(navigatorId)) {
        throw new Error(`The navigator "${navigatorId}" is not installed`);
      }
      await openLink('navigation', searchText ?? `${lat},${lon} ${travelMode}`);
      device.setForeground(false);
      store.setState({ openNavigatorId: navigatorId });
    },
    openAppSettings: () => openLink('settings', 'app-settings:'),
    shareText: (text) => openLink('share', text),
  };
  return { ...opener, store };
}
