import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

export const SLOP = 10;

/** The event's own time, because a busy page handles events late and in bursts. */
export function pointerTime(): number {
  return window.event?.timeStamp ?? performance.now();
}

/** The browser judges what is a scroll, and cancels the pan when it starts one. */
export function takeSidewaysDrags(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-SLOP, SLOP]);
  pan.config.touchAction = 'pan-y';
}
