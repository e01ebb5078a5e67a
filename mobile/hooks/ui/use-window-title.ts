import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { usePublicationName } from '@/hooks/publication/use-publication-name';
import { setWindowTitle } from '@/lib/platform/platform-chrome';

/** A screen can open over another within one route, and gives the name back when it closes. */
let shown: { title: string }[] = [];

/** Names the browser tab while this screen is in front. */
export function useWindowTitle(screenTitle: string): void {
  const name = usePublicationName();
  const title = screenTitle === name ? name : `${screenTitle} · ${name}`;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const own = { title };
    shown = [...shown, own];
    setWindowTitle(title);
    return () => {
      shown = shown.filter((other) => other !== own);
      const beneath = shown.at(-1);
      if (beneath) setWindowTitle(beneath.title);
    };
  }, [isFocused, title]);
}
