import type { SharedValue } from 'react-native-reanimated';
import type { CarouselItemAnimation } from 'react-native-reanimated-carousel';

const TILT_RADIANS = 0.1;
const COVERED = { shrink: 0.07, fade: 0.6 };
/** A tilted card reaches further than its width. */
const EXIT_WIDTHS = 1.12;

/** Pages side by side, earlier ones to the left in every language. */
export function stripLayout(width: number): CarouselItemAnimation {
  return (distance) => {
    'worklet';
    return { transform: [{ translateX: distance * width }] };
  };
}

/** Whichever way the finger goes, the top card leaves with it and uncovers the next. */
export function deckLayout(width: number, origin: SharedValue<number>): CarouselItemAnimation {
  return (distance, index) => {
    'worklet';
    const heading = index - distance < origin.get() ? -1 : 1;
    const isLeaving = distance * heading <= 0;
    const away = Math.min(1, Math.abs(distance));
    const travel = isLeaving ? away * heading : 0;
    const depth = isLeaving ? 0 : away;
    return {
      zIndex: isLeaving ? 1 : 0,
      opacity: away === 1 ? 0 : 1 - depth * COVERED.fade,
      transform: [
        { translateX: travel * width * EXIT_WIDTHS ** away },
        // It sinks as far as the tilt lifts its trailing corner, which would be cut off.
        { translateY: (Math.abs(travel) * TILT_RADIANS * width) / 2 },
        { rotate: `${travel * TILT_RADIANS}rad` },
        { scale: 1 - depth * COVERED.shrink },
      ],
    };
  };
}
