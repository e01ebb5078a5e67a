import { SplashScreen, Stack, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { adoptPageData } from '@/hooks/topics/topic-queries';
import { watchConnectivity } from '@/lib/api/connectivity';
import { startCrashReports } from '@/lib/crash-reports';
import { deviceStorage } from '@/lib/device/device-storage';
import { readPageData } from '@/lib/platform/first-paint';
import { loadFonts } from '@/lib/platform/load-fonts';
import { keepSavingQueries, restoreQueries } from '@/lib/api/query-persistence';
import { setSessionProvider } from '@/lib/api/session-provider';
import { deviceSession } from '@/stores/accounts/session';
import { trackCurrentPath } from '@/stores/accounts/sign-in-return';

import { AppProviders } from './app-providers';
import { BackgroundWork } from './background-work';
import { WindowFrame } from './window-frame';

void SplashScreen.preventAutoHideAsync();
startCrashReports();
setSessionProvider(deviceSession);

// As the app loads, so that its very first render has the topic that the page is showing.
const pageData = readPageData();
if (pageData) adoptPageData(pageData);

/** A swipe to the right turns the spectrum, so the system must not read it as Back. */
const SPECTRUM_OPTIONS = { gestureEnabled: false, fullScreenGestureEnabled: false };

/** True once everything saved on the device is in memory, so that no default flashes first. */
function useDeviceReady(): boolean {
  const [isReady, setReady] = useState(false);
  useLayoutEffect(() => {
    void Promise.allSettled([deviceStorage.load(), loadFonts()]).then(() => {
      restoreQueries();
      setReady(true);
      void SplashScreen.hideAsync();
    });
  }, []);
  return isReady;
}

function PathTracker(): ReactNode {
  const path = useUnstableGlobalHref();
  useLayoutEffect(() => trackCurrentPath(path), [path]);
  return null;
}

export function RootLayout(): ReactNode {
  const isReady = useDeviceReady();
  const isStill = useReducedMotion();
  useEffect(() => watchConnectivity(), []);
  useEffect(() => keepSavingQueries(), []);
  if (!isReady) return null;

  return (
    <AppProviders>
      <PathTracker />
      <WindowFrame>
        <Stack screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="topic/[id]/spectrum" options={SPECTRUM_OPTIONS} />
        </Stack>
      </WindowFrame>
      <BackgroundWork />
    </AppProviders>
  );
}
