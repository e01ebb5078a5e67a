import type { Palette } from '@opinion-spectrum/contract';

import { SIZE } from '@/constants/scales';

/** public/global.css sets the thumb inside the track, as phones draw it. */
export function switchLook(colors: Palette): object {
  return {
    trackColor: { false: colors.outline, true: colors.accent },
    thumbColor: colors.marker,
    activeThumbColor: colors.marker,
    style: SIZE.toggle,
    dataSet: { toggle: true },
  };
}
