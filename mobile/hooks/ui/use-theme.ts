import { type Palette, PALETTES } from '@opinion-spectrum/contract';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export type Theme = { scheme: 'light' | 'dark'; colors: Palette };

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a file's `useStyles` hook. Each scheme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = ({ scheme, colors }: Theme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(colors)));

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
