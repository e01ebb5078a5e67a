import { type Href, router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back would close the app from a screen that a link opened. It leads to `parent` instead. */
export function useHardwareBack(parent: string | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !parent || !isFocused) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      router.replace(parent as Href);
      return true;
    });
    return () => listener.remove();
  }, [parent, isFocused]);
}
