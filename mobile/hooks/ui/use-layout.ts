import { useWindowDimensions } from 'react-native';

import { BREAKPOINT, SIZE } from '@/constants/scales';

export type Layout = {
  /** The column is centred, and sheets are dialogs. */
  isRoomy: boolean;
  /** The tabs are a sidebar. */
  isWide: boolean;
  /** A rail stands to the right of the column. */
  hasRail: boolean;
  /** Few lines fit, so whatever is pinned takes less height. */
  isShort: boolean;
  /** A phone's browser, held sideways. */
  isSideways: boolean;
  /** Text is so large for the window, by setting or by zoom, that five words don't fit in a row. */
  hasLargeText: boolean;
  /** How wide every screen is. */
  columnWidth: number;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isRoomy = width >= BREAKPOINT.roomy;
  const columnWidth = isRoomy ? SIZE.column : width;
  return {
    isRoomy,
    isWide: width >= BREAKPOINT.wide,
    hasRail: width >= BREAKPOINT.rail,
    isShort: height / fontScale < BREAKPOINT.short,
    isSideways: height < BREAKPOINT.sideways && width > BREAKPOINT.sideways,
    hasLargeText: columnWidth / fontScale < BREAKPOINT.largeText,
    columnWidth,
  };
}
