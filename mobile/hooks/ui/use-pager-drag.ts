import {
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { pointerTime, takeSidewaysDrags } from '@/lib/platform/pointer';
import { pagesTurned, rubberBand } from '@/lib/ui/swipe';

import { glideTo, jumpTo, type PagerMotion } from './use-pager-motion';

type DragOptions = {
  motion: PagerMotion;
  width: number;
  lastPage: number;
  isDeck: boolean;
  /** Called with the page that a swipe asks for, which may lie beyond an end. */
  onSwipe: (page: number) => void;
};

type CarouselWiring = {
  scrollOffsetValue: SharedValue<number>;
  onConfigurePanGesture: (pan: CarouselPanGesture) => void;
};

/**
 * The carousel picks a page by release velocity alone, which drops slow drags and miscounts quick
 * ones. So its pan feeds `motion`, and its offset is held to what `motion` says.
 */
export function usePagerDrag(options: DragOptions): CarouselWiring {
  const { motion, width, lastPage, isDeck, onSwipe } = options;
  const { position, target } = motion;
  const forward = isDeck ? 1 : -1;
  const press = useSharedValue({ x: 0, time: 0 });
  /** `slop` is what the pointer covered before the pan began, `lag` what remained of a turn. */
  const grip = useSharedValue({ slop: 0, lag: 0 });
  const movedAt = useSharedValue(0);

  const offset = useDerivedValue(() => -position.get() * width) as SharedValue<number>;

  function holdOffset(): void {
    'worklet';
    offset.set(-position.get() * width);
  }

  // The carousel also moves its offset when the data or the width changes.
  useAnimatedReaction(
    () => Math.abs(offset.get() + position.get() * width),
    (drift) => {
      if (drift > 0) holdOffset();
    },
  );

  function onConfigurePanGesture(pan: CarouselPanGesture): void {
    takeSidewaysDrags(pan);
    pan.onBegin((event) => {
      'worklet';
      press.set({ x: event.absoluteX, time: pointerTime() });
    });
    pan.onStart((event) => {
      'worklet';
      // On a deck the finger always takes the top card, even if the last one is still leaving.
      if (isDeck) jumpTo(motion, target.get());
      grip.set({ slop: event.absoluteX - press.get().x, lag: position.get() - target.get() });
      movedAt.set(pointerTime());
    });
    pan.onUpdate((event) => {
      'worklet';
      const page = target.get();
      const pulled = page + grip.get().lag + (forward * event.translationX) / width;
      const nearby = Math.min(page + 1, Math.max(page - 1, pulled));
      position.set(rubberBand(nearby, 0, lastPage));
      holdOffset();
      movedAt.set(pointerTime());
    });
    pan.onEnd((event, wasReleased) => {
      'worklet';
      const swipe = {
        distance: forward * (grip.get().slop + event.translationX),
        velocity: forward * event.velocityX,
        durationMs: pointerTime() - press.get().time,
        restMs: pointerTime() - movedAt.get(),
      };
      const turn = wasReleased ? pagesTurned(swipe, width) : 0;
      const page = target.get() + turn;
      holdOffset();
      glideTo(motion, Math.min(lastPage, Math.max(0, page)));
      if (turn !== 0) scheduleOnRN(onSwipe, page);
    });
  }

  return { scrollOffsetValue: offset, onConfigurePanGesture };
}
