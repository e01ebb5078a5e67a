import { PALETTES } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { MARK_BARS, MARK_SIZE } from '@/constants/mark';
import { useTheme } from '@/hooks/ui/use-theme';

export function BrandMark({ size }: { size: number }): ReactNode {
  const { scheme } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      {MARK_BARS.map(({ color, ...bar }) => (
        <Rect key={color} {...bar} fill={PALETTES[scheme][color]} />
      ))}
    </Svg>
  );
}
