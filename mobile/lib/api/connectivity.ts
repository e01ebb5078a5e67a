import { SECOND_MS } from '@opinion-spectrum/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { publicApi } from './client';

const PROBE_WAIT_MS = { first: SECOND_MS, longest: 15 * SECOND_MS };

/** Asks the server whether it is there. The HTTP client records the outcome. */
export async function checkConnection(): Promise<void> {
  await publicApi('GET /health').catch(() => undefined);
}

/** Online means that our own server answers. While it does not, this keeps asking. */
export function watchConnectivity(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function probeAfter(waitMs: number): void {
    clearTimeout(timer);
    if (onlineManager.isOnline()) return;
    timer = setTimeout(() => {
      if (focusManager.isFocused()) void checkConnection();
      probeAfter(Math.min(waitMs * 2 || PROBE_WAIT_MS.first, PROBE_WAIT_MS.longest));
    }, waitMs);
  }

  // This replaces React Query's own listener, which takes the browser's word for being online.
  onlineManager.setEventListener((setOnline) => {
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else probeAfter(0);
    });
    return () => network.remove();
  });
  const stopWatching = onlineManager.subscribe(() => probeAfter(PROBE_WAIT_MS.first));
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    probeAfter(0);
  });
  probeAfter(0);

  return () => {
    clearTimeout(timer);
    stopWatching();
    appState.remove();
  };
}
