import { router, usePathname } from 'expo-router';

import type { TouchableProps } from '@/components/ui/touchable';
import type { IconSource } from '@/constants/glyphs';
import { type TabPath, tabRetapped } from '@/hooks/ui/use-tab-retap';
import { haptics } from '@/lib/platform/haptics';
import { useUser } from '@/stores/accounts/session';

type TabPlace = { path: TabPath; label: string; icon: IconSource; owns: RegExp };

export type Tab = TabPlace & { isCurrent: boolean; control: TouchableProps };

const PLACES: TabPlace[] = [
  { path: '/', label: 'Topics', icon: 'topics', owns: /^\/($|topic\/)/ },
  { path: '/search', label: 'Search', icon: 'search', owns: /^\/search/ },
  { path: '/range', label: 'Your range', icon: 'range', owns: /^\/range/ },
  { path: '/settings', label: 'Settings', icon: 'settings', owns: /^\/settings/ },
  { path: '/editor', label: 'Editor', icon: 'edit', owns: /^\/editor/ },
];

function openTab(path: TabPath, from: string): void {
  haptics.tick();
  if (from === path) tabRetapped.call(path);
  else if (PLACES.some((place) => place.path === from)) router.navigate(path);
  else router.dismissTo(path);
}

/** The tabs that this reader has, for the bottom bar and the sidebar alike. */
export function useTabs(): Tab[] {
  const pathname = usePathname();
  const isEditor = useUser()?.role === 'editor';
  return PLACES.filter(({ path }) => isEditor || path !== '/editor').map((place) => {
    const isCurrent = place.owns.test(pathname);
    const onPress = (): void => openTab(place.path, pathname);
    return {
      ...place,
      isCurrent,
      control: { role: 'tab', label: place.label, 'aria-selected': isCurrent, onPress },
    };
  });
}
