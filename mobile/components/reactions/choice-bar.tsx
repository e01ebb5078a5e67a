import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BORDER, SPACE } from '@/constants/scales';
import { TYPE } from '@/constants/type';
import { useTheme } from '@/hooks/ui/use-theme';

type ChoiceBarProps = {
  percent: number;
  /** The largest of the five percentages, whose bar has the full height. */
  largest: number;
  isChosen: boolean;
  height: number;
};

const GROWTH = { duration: 500, easing: Easing.out(Easing.cubic) };
const CORNER = SPACE.sm;

/** One bar of the breakdown, which grows from the baseline with its figure on top. */
export function ChoiceBar({ percent, largest, isChosen, height }: ChoiceBarProps): ReactNode {
  const fill = useTheme().colors[isChosen ? 'accent' : 'outline'];
  const room = height - TYPE.hintStrong.lineHeight - BORDER.thick;
  const full = (room * percent) / largest;
  const drawn = useSharedValue(useReducedMotion() ? full : 0);
  useEffect(() => drawn.set(withTiming(full, GROWTH)), [drawn, full]);
  const grown = useAnimatedStyle(() => ({ height: drawn.get() }));

  return (
    <View style={[styles.chart, { minHeight: height, borderBottomColor: fill }]}>
      <View style={styles.figure}>
        {isChosen && <Icon source="check" size="sm" color="accent" />}
        <Text variant="hintStrong" color={isChosen ? 'accent' : 'ink'} style={styles.whole}>
          {` ${percent}%`}
        </Text>
      </View>
      <Animated.View aria-hidden testID="choice-bar" style={[styles.bar, grown]}>
        <Svg width="100%" height={room} style={styles.whole}>
          <Rect width="100%" height={room + CORNER} rx={CORNER} fill={fill} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'flex-end', borderBottomWidth: BORDER.thick },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  whole: { flexShrink: 0 },
  bar: { overflow: 'hidden' },
});
