import type { MD3Theme } from 'react-native-paper';
import { useTheme as usePaperDefaults } from 'react-native-paper';

import { TYPE } from '@/constants/type';
import type { Theme } from '@/hooks/ui/use-theme';

/**
 * Our scales as Paper's theme. The rest comes from Paper's hook, because importing its theme
 * objects by name defeats its Babel plugin and bundles every component it has.
 */
export function usePaperTheme({ scheme, colors }: Theme): MD3Theme {
  const base = usePaperDefaults();
  const fonts = { ...base.fonts, labelLarge: TYPE.button, bodyMedium: TYPE.label };
  return {
    ...base,
    dark: scheme === 'dark',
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
      surfaceDisabled: colors.hairline,
      onSurfaceDisabled: colors.muted,
      outline: colors.outline,
      error: colors.warning,
      backdrop: colors.backdrop,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.canvas,
      inversePrimary: colors.card,
    },
  };
}
