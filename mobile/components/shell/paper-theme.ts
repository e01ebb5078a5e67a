import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { TYPE } from '@/constants/type';
import type { Theme } from '@/hooks/use-theme';

export function paperTheme({ scheme, colors }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const fonts = { ...base.fonts, labelLarge: TYPE.button, bodyMedium: TYPE.label };
  return {
    ...base,
    fonts: fonts as MD3Theme['fonts'],
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      secondaryContainer: colors.accentSoft,
      onSecondaryContainer: colors.accent,
      background: colors.canvas,
      surface: colors.canvas,
      onSurface: colors.ink,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: colors.warning,
      backdrop: colors.backdrop,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.canvas,
      inversePrimary: colors.card,
    },
  };
}
