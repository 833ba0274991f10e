import { createStore } from 'zustand/vanilla';
import { createBufferedEmitter } from '../../src/platform/buffered-emitter';
import type { ShortcutId, ShortcutMenu } from '../../src/platform/shortcuts/shortcut-menu';
import type { createFakeDeviceState } from './fake-device-state';

export function createFakeShortcutMenu(device: ReturnType<typeof createFakeDeviceState>) {
  const store = createStore<{ titles: Partial<Record<ShortcutId, string>> }>(() => ({
    titles: {},
  }));
  const selections = createBufferedEmitter<ShortcutId>();
  const menu: ShortcutMenu = {
    setTitles: async (titles) => store.setState({ titles }),
    addSelectionListener: selections.addListener,
  };

  return {
    ...menu,
    store,
    selectShortcut(shortcutId: ShortcutId): void {
      if (!store.getState().titles[shortcutId]) {
        throw new Error(`The app has not published the shortcut "${shortcutId}"`);
      }
      // Both systems deliver the shortcut before they report the app as active.
      selections.emitEvent(shortcutId);
      setTimeout(() => device.setForeground(true), 100);
    },
  };
}
