import { useEffect, useEffectEvent } from 'react';

import { createListeners } from '@/lib/listeners';

export type TabPath = '/' | '/search' | '/range' | '/settings' | '/editor';

export const tabRetapped = createListeners<[TabPath]>();

/** Calls back when the reader taps the tab that they are already on. */
export function useTabRetap(tab: TabPath, onRetap: () => void): void {
  const handleRetap = useEffectEvent(onRetap);
  useEffect(() => tabRetapped.add((tapped) => tapped === tab && handleRetap()), [tab]);
}
