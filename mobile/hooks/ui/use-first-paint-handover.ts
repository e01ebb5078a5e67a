import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { removeFirstPaint } from '@/lib/platform/first-paint';

/** Puts a scroll view in the place of the server's first paint, scrolled as the reader left that. */
export function useFirstPaintHandover(isInFront = true): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    const y = isInFront ? removeFirstPaint() : 0;
    if (y > 0) scrollRef.current?.scrollTo({ y, animated: false });
  }, [isInFront]);
  return scrollRef;
}
