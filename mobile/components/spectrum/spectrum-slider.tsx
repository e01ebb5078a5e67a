import { type Ends, positionLabel, POSITIONS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { BORDER, RADIUS, SIZE } from '@/constants/scales';
import { glideTo, type PagerMotion } from '@/hooks/ui/use-pager-motion';
import { themedStyles, useTheme } from '@/hooks/ui/use-theme';
import { haptics } from '@/lib/platform/haptics';
import { SLOP } from '@/lib/platform/pointer';
import { LAST_STOP, nearestStop, positionAt } from '@/lib/spectrum/stops';

import { positionColor, GradientTrack } from '@/components/positions/gradient-track';
import { STOP_WORDS, StopMark, type StopState } from './stop-mark';

export type SliderProps = {
  stop: number;
  states: StopState[];
  ends: Ends;
  /** Shared with the deck, so the marker and the cards move as one. */
  motion: PagerMotion;
  width: number;
  onChange: (stop: number) => void;
};

/** From the track's end to its outermost stop. */
const INSET = SIZE.track;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** How far each key or screen-reader action moves the marker. */
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -LAST_STOP,
  End: LAST_STOP,
};

type KeyEvent = { key: string; altKey: boolean; metaKey: boolean; preventDefault: () => void };

export function SpectrumSlider(props: SliderProps): ReactNode {
  const { stop, states, ends, motion, width, onChange } = props;
  const { position } = motion;
  const styles = useStyles();
  const outlineColor = useTheme().colors[positionColor(positionAt(stop))];
  const spacing = (width - 2 * INSET) / LAST_STOP;
  const { tick } = haptics;

  useAnimatedReaction(
    () => nearestStop(position.get()),
    (now, before) => {
      if (before !== null && now !== before) scheduleOnRN(tick);
    },
  );

  function settleAt(x: number): void {
    'worklet';
    const nearest = nearestStop((x - INSET) / spacing);
    glideTo(motion, nearest);
    scheduleOnRN(onChange, nearest);
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .onUpdate(({ x }) => position.set(Math.min(LAST_STOP, Math.max(0, (x - INSET) / spacing))))
    .onEnd(({ x }, wasReleased) => {
      if (wasReleased) settleAt(x);
      else glideTo(motion, motion.target.get());
    });
  const tap = Gesture.Tap()
    .maxDistance(SLOP)
    .onEnd(({ x }) => settleAt(x));

  function onKeyDown(event: KeyEvent): void {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    onChange(nearestStop(stop + step));
  }

  function onAction({ nativeEvent }: AccessibilityActionEvent): void {
    onChange(nearestStop(stop + (STEPS[nativeEvent.actionName] ?? 0)));
  }

  const marker = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * spacing }],
  }));

  return (
    <View style={{ width }}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          // iOS gives `role="slider"` no trait. This name works on all three platforms.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label="Position on the spectrum"
          aria-valuemin={POSITIONS[0]}
          aria-valuemax={POSITIONS.length}
          aria-valuenow={positionAt(stop)}
          aria-valuetext={positionLabel(positionAt(stop), ends)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={onAction}
          style={styles.slider}
          {...{ onKeyDown }}
        >
          <GradientTrack />
        </View>
      </GestureDetector>
      {states.map((state, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`${positionLabel(positionAt(index), ends)}: ${STOP_WORDS[state]}`}
          style={[styles.onTrack, { transform: [{ translateX: index * spacing }] }]}
        >
          <StopMark state={state} />
        </View>
      ))}
      <Animated.View
        testID="spectrum-marker"
        style={[styles.onTrack, styles.marker, { outlineColor }, marker]}
      >
        {states[stop] === 'reacted' && (
          <View style={styles.tick}>
            <Icon source="check" size="sm" color="trackMiddle" />
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: {
    height: SIZE.target,
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    cursor: 'pointer',
  },
  onTrack: {
    ...SIZE.marker,
    position: 'absolute',
    top: (SIZE.target - SIZE.marker.height) / 2,
    left: INSET - SIZE.marker.width / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  marker: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.marker,
    outlineWidth: BORDER.thick,
    outlineStyle: 'solid',
  },
  tick: { transform: [{ scale: 0.8 }] },
}));
