import type { Action } from 'expo-quick-actions';
import { expect, it } from 'vitest';
import { createExpoShortcutMenu } from './expo-shortcut-menu';

function createMenu(initialId?: string) {
  let emitAction: (action: Action) => void = expect.unreachable;
  const menu = createExpoShortcutMenu({
    initial: initialId ? { id: initialId, title: '' } : undefined,
    setItems: async () => undefined,
    addListener(listener) {
      emitAction = listener;
      return { remove: () => undefined };
    },
  });
  const selectedIds: string[] = [];
  return {
    selectedIds,
    mountScreens: () => menu.addSelectionListener((id) => selectedIds.push(id)),
    selectShortcut: (id: string) => emitAction({ id, title: '' }),
  };
}

it('reports the shortcut that launched the app once, although the screens mount again', () => {
  const { mountScreens, selectedIds } = createMenu('endDrive');
  const unmountScreens = mountScreens();
  unmountScreens();
  mountScreens();
  expect(selectedIds).toEqual(['endDrive']);
});

it('reports a shortcut that precedes the screens, and ignores an unknown one', () => {
  const { mountScreens, selectShortcut, selectedIds } = createMenu();
  selectShortcut('cards');
  mountScreens();
  selectShortcut('/parking?stop=1');
  selectShortcut('parking');
  expect(selectedIds).toEqual(['cards', 'parking']);
});
