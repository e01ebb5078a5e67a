import type { ReactNode } from 'react';

/** A browser reads live regions by itself. */
export function Announcement(): ReactNode {
  return null;
}
