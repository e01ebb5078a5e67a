import type { ReactNode } from 'react';

import { useAccountRefresh } from '@/hooks/use-me';

/** Whatever must run on every screen, for as long as the app is open. */
export function BackgroundWork(): ReactNode {
  useAccountRefresh();
  return null;
}
