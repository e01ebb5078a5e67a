import type { Appearance } from '@/constants/appearance';

import { createDeviceStore } from '@/stores/device-store';

export const useAppearanceStore = createDeviceStore<{ appearance: Appearance }>('appearance', {
  appearance: 'system',
});
