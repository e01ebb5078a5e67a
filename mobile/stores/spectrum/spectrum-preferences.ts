import { createDeviceStore } from '@/stores/device-store';

export const useSpectrumPreferences = createDeviceStore('spectrum', {
  argumentFirst: false,
  /** Until the reader has turned an opinion, the screen says which way to swipe. */
  hasTurned: false,
});

export function setArgumentFirst(argumentFirst: boolean): void {
  useSpectrumPreferences.setState({ argumentFirst });
}

export function recordFirstSwipe(): void {
  if (!useSpectrumPreferences.getState().hasTurned) {
    useSpectrumPreferences.setState({ hasTurned: true });
  }
}
