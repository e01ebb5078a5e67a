import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

/** How far a pointer moves before a press becomes a drag. */
export const SLOP = 10;

/** When the pointer event being handled took place, in milliseconds. */
export function pointerTime(): number {
  'worklet';
  return Date.now();
}

/** Lets a pan take sideways drags, and leave upright ones to whatever scrolls. */
export function takeSidewaysDrags(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]);
}
