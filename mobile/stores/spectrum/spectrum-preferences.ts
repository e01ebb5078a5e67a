import { create } from 'zustand';

import { createDeviceStore } from '@/stores/device-store';

export const useSpectrumPreferences = createDeviceStore('spectrum', {
  argumentFirst: false,
  /** Until the reader has turned an opinion, the screen says which way to swipe. */
  hasTurned: false,
});

/** The opinions whose source the reader has asked to see, since the switch last moved. */
export const useRevealedSources = create<{ opinionIds: string[] }>(() => ({ opinionIds: [] }));

export function revealSource(opinionId: string): void {
  useRevealedSources.setState(({ opinionIds }) => ({ opinionIds: [...opinionIds, opinionId] }));
}

export function setArgumentFirst(argumentFirst: boolean): void {
  useSpectrumPreferences.setState({ argumentFirst });
  useRevealedSources.setState({ opinionIds: [] });
}

export function recordFirstSwipe(): void {
  if (!useSpectrumPreferences.getState().hasTurned) {
    useSpectrumPreferences.setState({ hasTurned: true });
  }
}
