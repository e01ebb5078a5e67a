import { PALETTES } from '@opinion-spectrum/contract';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';

import type { Appearance } from '@/constants/appearance';

/** Brings what the system draws (keyboards, pickers, the window behind the app) into the theme. */
export function applyAppearance(appearance: Appearance, scheme: 'light' | 'dark'): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(PALETTES[scheme].canvas);
}

/** Only a browser has a window title. */
export const setWindowTitle: (title: string) => void = () => undefined;

export function restartApp(_path: string, redraw: () => void): void {
  redraw();
}
