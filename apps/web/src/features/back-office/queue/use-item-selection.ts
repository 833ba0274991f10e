import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import { useState } from 'react';
import { useShortcut } from '../shared';
import { SHORTCUT_KEYS } from './shortcut-keys';

/** The selection follows its item through reloads. Once that is gone, the next one takes its index. */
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
