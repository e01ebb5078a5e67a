import type { Palette } from '@opinion-spectrum/contract';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { SPACE } from '@/constants/scales';
import { useTheme } from '@/hooks/ui/use-theme';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const GROUND_OPACITY = 0.18;
const GROWTH = { duration: 500, easing: Easing.out(Easing.cubic) };

type ShareBarProps = {
  percent: number;
  color: keyof Palette;
  height?: number;
};

/** One bar of a chart. It grows to its share, and the text beside it gives the figure. */
export function ShareBar(props: ShareBarProps): ReactNode {
  const { percent, color, height = SPACE.sm } = props;
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const drawn = useSharedValue(isStill ? percent : 0);
  useEffect(() => drawn.set(withTiming(percent, GROWTH)), [drawn, percent]);
  const grown = useAnimatedProps(() => ({ width: `${drawn.get()}%` }));

  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={height / 2}
          fill={colors[color]}
          opacity={GROUND_OPACITY}
        />
        <AnimatedRect
          testID="share-bar"
          animatedProps={grown}
          height={height}
          rx={height / 2}
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
}
