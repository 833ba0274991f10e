import { useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { SPACING } from '../../../ui';
import { CARD_ASPECT_RATIO } from '../components/card-photo';

export const COLUMN_COUNT = 2;
const MAX_ROW_HEIGHT_DP = 150;
/** A lower bound for the title, search field, button and tab bar, so the first page can scroll. */
const MIN_BARS_HEIGHT_DP = 200;
const PRELOADED_PAGE_COUNT = 2;

/** Limits the grid to one screen until it scrolls, so that its opening time has a fixed bound. */
export function useGridPaging() {
  const { width, height } = useWindowDimensions();
  const [pageCount, setPageCount] = useState(1);
  const columnWidth = (width - 2 * SPACING.md) / COLUMN_COUNT;
  const rowHeight = Math.min(Math.round(columnWidth / CARD_ASPECT_RATIO), MAX_ROW_HEIGHT_DP);
  const pageHeight = Math.max(height - MIN_BARS_HEIGHT_DP, rowHeight);

  return {
    rowHeight,
    maxCardCount: COLUMN_COUNT * Math.ceil((pageCount * pageHeight) / rowHeight),
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const pageNumber = Math.floor(nativeEvent.contentOffset.y / pageHeight) + 1;
      setPageCount((count) => Math.max(count, pageNumber + PRELOADED_PAGE_COUNT));
    },
  };
}
