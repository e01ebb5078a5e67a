import { useState } from 'react';
import { Easing, makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';

/** Where a pager is, counted in pages. It lives on the UI thread. */
export type PagerMotion = {
  /** What is drawn: fractional during a turn, and a little past an end that is pulled against. */
  position: SharedValue<number>;
  /** The page that the pager rests on, or is on its way to. */
  target: SharedValue<number>;
  /** The page that the present movement set out from. */
  origin: SharedValue<number>;
};

const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };

export function usePagerMotion(firstPage: number): PagerMotion {
  const [motion] = useState(() => ({
    position: makeMutable(firstPage),
    target: makeMutable(firstPage),
    origin: makeMutable(firstPage),
  }));
  return motion;
}

export function jumpTo(motion: PagerMotion, page: number): void {
  'worklet';
  motion.target.set(page);
  motion.origin.set(page);
  motion.position.set(page);
}

/** Reanimated makes this a jump when the system asks for less motion. */
export function glideTo(motion: PagerMotion, page: number): void {
  'worklet';
  motion.target.set(page);
  motion.position.set(
    withTiming(page, GLIDE, (hasArrived) => {
      if (hasArrived) motion.origin.set(page);
    }),
  );
}

/** Follows the same page to its new number, after pages came or went before it. */
export function renumber(motion: PagerMotion, shift: number): void {
  'worklet';
  motion.origin.set(motion.origin.get() + shift);
  motion.position.set(motion.position.get() + shift);
  glideTo(motion, motion.target.get() + shift);
}
