import type { PageData } from '@opinion-spectrum/contract';

/** Only the web build starts from a page that the server wrote. */
export function readPageData(): PageData | null {
  return null;
}

/** Removes the server's first paint, and returns how far the reader had scrolled it. */
export function removeFirstPaint(): number {
  return 0;
}
