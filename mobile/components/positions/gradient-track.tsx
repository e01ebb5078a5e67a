import type { Position } from '@opinion-spectrum/contract';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SIZE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';

/** The palette's name for a position's colour. */
export function positionColor(position: Position): `position${Position}` {
  return `position${position}`;
}

/** The blue, violet and red bar, as decoration. It fills its parent's width. */
export function GradientTrack({ size = SIZE.track }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  // A gradient's id is global to a web page, and one in a hidden screen draws nothing.
  const gradient = useId();
  return (
    <View aria-hidden style={{ height: size }}>
      <Svg width="100%" height={size}>
        <Defs>
          <LinearGradient id={gradient}>
            <Stop offset={0} stopColor={colors.trackLeft} />
            <Stop offset={0.5} stopColor={colors.trackMiddle} />
            <Stop offset={1} stopColor={colors.trackRight} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={size} rx={size / 2} fill={`url(#${gradient})`} />
      </Svg>
    </View>
  );
}
