import { createDeviceStore } from './device-store';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearanceStore = createDeviceStore<{ appearance: Appearance }>('appearance', {
  appearance: 'system',
});
