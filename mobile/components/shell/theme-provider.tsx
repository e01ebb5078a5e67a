import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon } from '@/components/ui/icon';
import { GLYPHS } from '@/constants/glyphs';
import { ThemeContext, THEMES } from '@/hooks/ui/use-theme';
import { applyAppearance } from '@/lib/platform/platform-chrome';
import { useAppearanceStore } from '@/stores/settings/appearance';

import { usePaperTheme } from './paper-theme';

/** Paper's own icons are named like ours, so no icon font is shipped. */
const PAPER_SETTINGS = {
  icon: ({ name }: { name: string }): ReactNode =>
    name in GLYPHS && <Icon source={name as keyof typeof GLYPHS} />,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;
  const paperTheme = usePaperTheme(theme);
  const navigation = isDark ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => applyAppearance(appearance, theme.scheme), [appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationTheme
        value={{ ...navigation, colors: { ...navigation.colors, background: theme.colors.canvas } }}
      >
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </NavigationTheme>
    </ThemeContext>
  );
}
