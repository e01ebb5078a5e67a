import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

import { SLOP } from '@/lib/platform/pointer';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const USES_ARROWS = 'input:not([role=switch]), textarea, select, [role=slider]';

/**
 * Left alone, a browser clicks whatever a drag began on. Chromium also starts an unseen fling after
 * a sideways flick, and spends the reader's next tap on stopping it.
 */
function keepDragsAndTapsApart(frame: HTMLElement, signal: AbortSignal): void {
  let press = { x: 0, y: 0 };
  let hasDragged = false;
  let isSideways = false;
  const early = { capture: true, signal };

  function onPress({ x, y }: PointerEvent): void {
    press = { x, y };
    hasDragged = false;
  }
  function onMove({ x, y }: PointerEvent): void {
    hasDragged ||= Math.hypot(x - press.x, y - press.y) > SLOP;
    isSideways = Math.abs(x - press.x) > Math.abs(y - press.y);
  }
  function onTouchMove(event: TouchEvent): void {
    const isPaging = hasDragged && isSideways && event.touches.length === 1;
    if (isPaging && event.cancelable) event.preventDefault();
  }
  function onClick(event: MouseEvent): void {
    // A click from a keyboard or a screen reader has no count.
    if (!hasDragged || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  }

  frame.addEventListener('pointerdown', onPress, early);
  frame.addEventListener('pointermove', onMove, early);
  frame.addEventListener('touchmove', onTouchMove, { ...early, passive: false });
  frame.addEventListener('click', onClick, early);
}

/** What a browser needs besides the pan: arrow keys, and drags that press nothing. */
export function usePagerInput(
  frame: RefObject<View | null>,
  onArrowKey: (step: number) => void,
): void {
  const isShowing = useIsFocused();

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const step = STEPS[event.key];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    if (!step || hasModifier || event.defaultPrevented) return;
    const focused = event.target as Element;
    if (focused.closest(USES_ARROWS) || document.querySelector('[aria-modal=true]')) return;

    event.preventDefault();
    // The card is about to become inert, which would throw the focus back to the page's top.
    const element = frame.current as unknown as HTMLElement;
    if (element.contains(focused)) element.focus({ preventScroll: true });
    onArrowKey(step);
  });

  useEffect(() => {
    if (!isShowing) return;
    const listening = new AbortController();
    const { signal } = listening;
    keepDragsAndTapsApart(frame.current as unknown as HTMLElement, signal);
    document.addEventListener('keydown', onKeyDown, { signal });
    return () => listening.abort();
  }, [frame, isShowing]);
}
