import { PALETTES } from '@opinion-spectrum/contract';

import type { Appearance } from '@/constants/appearance';

export function applyAppearance(_appearance: Appearance, scheme: 'light' | 'dark'): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = PALETTES[scheme].canvas;
  style.setProperty('--focus', PALETTES[scheme].ink);
}

export function setWindowTitle(title: string): void {
  document.title = title;
}

/** React remembers a screen whose script failed to load, so only a reload fetches it again. */
export function restartApp(path: string, _redraw: () => void): void {
  // The router has already forgotten its address.
  location.replace(path);
}
