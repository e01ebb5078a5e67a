import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/app-providers';

export * from './server';

// expo-router's own `renderRouter` swaps in fake timers and a Reanimated that cannot run gestures.
function renderRoutes(routes: Parameters<typeof getMockContext>[0], url: string) {
  return render(<ExpoRoot context={getMockContext(routes)} location={url} />);
}

/** One element as the screen at `path` (a route's file name), inside the app's providers. */
export function renderScreen(element: ReactNode, { path = 'index', url = '/' } = {}) {
  const Layout = () => (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
  return renderRoutes({ _layout: Layout, '+not-found': () => null, [path]: () => element }, url);
}

/** The whole app, opened at an address. */
export async function renderApp(url = '/') {
  const rendered = renderRoutes(`${__dirname}/../app`, url);
  await waitFor(() => expect(screen.UNSAFE_queryByType(AppProviders)).not.toBeNull());
  await act(async () => {});
  return rendered;
}

/** The address that the router is showing. */
export function currentAddress(): string {
  const { store } = require('expo-router/build/global-state/router-store');
  return store.getRouteInfo().pathnameWithParams;
}
