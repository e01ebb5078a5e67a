import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { setWindowTitle } from '@/lib/platform-chrome';

/** Names the browser tab while this screen is in front. */
export function useWindowTitle(title: string): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) setWindowTitle(title);
  }, [isFocused, title]);
}
