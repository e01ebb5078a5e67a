import type { Publication } from '@opinion-spectrum/contract';

import { createDeviceStore } from '@/stores/device-store';

/** What each editor has typed on the Publication screen and not saved, by their id. */
export const unsavedPublication = createDeviceStore<Record<string, Partial<Publication>>>(
  'unsaved-publication',
  {},
);
