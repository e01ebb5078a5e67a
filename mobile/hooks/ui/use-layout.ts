import { useWindowDimensions } from 'react-native';

import { BREAKPOINT, SIZE } from '@/constants/scales';

export type Layout = {
  /** The column is centred, and sheets are dialogs. */
  isRoomy: boolean;
  /** The tabs are a sidebar. */
  isWide: boolean;
  /** How wide every screen is. */
  columnWidth: number;
};

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isRoomy = width >= BREAKPOINT.roomy;
  return { isRoomy, isWide: width >= BREAKPOINT.wide, columnWidth: isRoomy ? SIZE.column : width };
}
