import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { StateCard } from '@/components/ui/state-card';
import { GUTTER, SIZE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { reportCrash } from '@/lib/crash-reports';
import { removeFirstPaint } from '@/lib/platform/first-paint';
import { restartApp } from '@/lib/platform/platform-chrome';
import { lastShownPath } from '@/stores/accounts/sign-in-return';

import { ThemeProvider } from './theme-provider';

/** Stands in for the whole app after a crash, so it brings its own theme. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    reportCrash(props.error);
    removeFirstPaint();
    void SplashScreen.hideAsync();
  }, [props.error]);

  return (
    <ThemeProvider>
      <Apology {...props} />
    </ThemeProvider>
  );
}

function Apology({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.window} contentContainerStyle={styles.content}>
      <StateCard
        icon="warning"
        title="Something went wrong"
        message="This screen could not be shown. What you saved is still here."
        action={{ label: 'Try again', onPress: () => restartApp(lastShownPath(), retry) }}
      />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { backgroundColor: colors.canvas },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.dialog,
    padding: GUTTER,
  },
}));
