/** Returns a multiple selection with `item` removed if it was selected, and else appended. */
export function toggleItem<TItem>(selectedItems: readonly TItem[], item: TItem): TItem[] {
  return selectedItems.includes(item)
    ? selectedItems.filter((other) => other !== item)
    : [...selectedItems, item];
}
