import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import { useState } from 'react';
import { useShortcut } from '../shared';
import { SHORTCUT_KEYS } from './shortcut-keys';

/** Selects by id across refetches, and by the previous index once that id is not in `items`. */
export function useItemSelection(items: QueueItem[]) {
  const [selection, setSelection] = useState<{ index: number; id?: string }>({ index: 0 });
  const foundIndex = items.findIndex(({ id }) => id === selection.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, items.length - 1);
  const selectedItem = items[index];
  if (selectedItem && (selectedItem.id !== selection.id || index !== selection.index))
    setSelection({ index, id: selectedItem.id });

  const selectIndex = (newIndex: number) => setSelection({ index: Math.max(0, newIndex) });
  useShortcut(SHORTCUT_KEYS.next, () => selectIndex(index + 1));
  useShortcut(SHORTCUT_KEYS.previous, () => selectIndex(index - 1));
  return [selectedItem, selectIndex] as const;
}
