import { type Ends, POSITIONS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { EndLabels } from '@/components/positions/end-labels';
import { positionColor, GradientTrack } from '@/components/positions/gradient-track';
import { Text } from '@/components/ui/text';
import { BORDER, GUTTER, RADIUS, SIZE, SPACE } from '@/constants/scales';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';
import { LAST_STOP, positionAt } from '@/lib/spectrum/stops';

type OrderBarProps = {
  /** The arguments' letters, from left to right. */
  order: string[];
  ends: Ends;
  isLocked: boolean;
  onMove: (letter: string, place: number) => void;
};

const SLIDE = { duration: 160 };
const LIFTED_SCALE = 1.15;

/** All four fit in view, however long the arguments. Screen readers use the cards' arrows. */
export function OrderBar({ order, ends, isLocked, onMove }: OrderBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.rail}>
        <GradientTrack />
        {[...order].sort().map((letter) => (
          <Letter
            key={letter}
            letter={letter}
            place={order.indexOf(letter)}
            isLocked={isLocked}
            onMove={onMove}
          />
        ))}
      </View>
      <EndLabels ends={ends} />
    </View>
  );
}

type LetterProps = Pick<OrderBarProps, 'isLocked' | 'onMove'> & { letter: string; place: number };

function Letter({ letter, place, isLocked, onMove }: LetterProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const spacing = (useLayout().columnWidth - 2 * GUTTER) / POSITIONS.length;
  const grabbed = useSharedValue({ x: 0, place });
  /** The dragged letter's position, measured in stops along the bar. */
  const held = useSharedValue<number | null>(null);

  const pan = Gesture.Pan()
    .enabled(!isLocked)
    .onBegin((event) => grabbed.set({ x: event.absoluteX, place }))
    .onUpdate((event) => {
      const pulled = grabbed.get().place + (event.absoluteX - grabbed.get().x) / spacing;
      const now = Math.min(LAST_STOP, Math.max(0, pulled));
      const before = held.get() ?? grabbed.get().place;
      held.set(now);
      if (Math.round(now) !== Math.round(before)) scheduleOnRN(onMove, letter, Math.round(now));
    })
    .onFinalize(() => held.set(null));

  const motion = useAnimatedStyle(() => {
    const at = held.get();
    const x = ((at ?? place) + 0.5) * spacing - SIZE.target / 2;
    return {
      zIndex: at === null ? 0 : 1,
      transform: [
        { translateX: at === null ? withTiming(x, SLIDE) : x },
        { scale: withTiming(at === null ? 1 : LIFTED_SCALE, SLIDE) },
      ],
    };
  });

  const backgroundColor = colors[positionColor(positionAt(place))];
  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID={`letter-${letter}`}
        style={[styles.letter, { backgroundColor }, motion]}
      >
        <Text variant="section" color="canvas" allowFontScaling={false}>
          {letter}
        </Text>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { gap: SPACE.xxs },
  rail: { height: SIZE.target, justifyContent: 'center' },
  letter: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: BORDER.thick,
    borderColor: colors.canvas,
    cursor: 'pointer',
  },
}));
