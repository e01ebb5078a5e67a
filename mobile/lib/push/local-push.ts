import { MINUTE_MS } from '@opinion-spectrum/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { accountApi } from '@/lib/api/client';
import { deviceStorage } from '@/lib/device/device-storage';
import { createListeners } from '@/lib/listeners';

import { readPermission, requestPermission } from './permission';
import type { PushProvider, ShownNotice } from './push-provider';

const TOKEN_NAME = 'push-token';
/** One cursor serves every account, since the server sends nothing from before the sign-in. */
const CURSOR_NAME = 'notice-cursor';

const arrived = createListeners<[ShownNotice]>();

/** A device gets each notice once, so this asks only while the reader can see it. */
async function fetchNotices(signal: AbortSignal): Promise<void> {
  if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
  const cursor = deviceStorage.getItem(CURSOR_NAME);
  const page = await accountApi('GET /me/notices', {
    query: { cursor: cursor ?? undefined },
    signal,
  }).catch(() => null);
  // If the cursor has moved, another call or browser tab has shown these already.
  if (!page || deviceStorage.getItem(CURSOR_NAME) !== cursor) return;
  deviceStorage.setItem(CURSOR_NAME, page.cursor);
  page.notices.forEach((notice) => arrived.call(notice));
}

/** Push without a vendor: a fake token, and notices fetched from our server while the app is open. */
export const localPush: PushProvider = {
  requestPermission,

  async getToken() {
    if ((await readPermission()) !== 'granted') return null;
    const token =
      deviceStorage.getItem(TOKEN_NAME) ?? `local-${Math.random().toString(36).slice(2)}`;
    deviceStorage.setItem(TOKEN_NAME, token);
    return token;
  },

  onNotification(handler) {
    const listening = new AbortController();
    const check = (): void => void fetchNotices(listening.signal);
    const timer = setInterval(check, MINUTE_MS);
    const stops = [
      arrived.add(handler),
      focusManager.subscribe(check),
      onlineManager.subscribe(check),
      () => clearInterval(timer),
      () => listening.abort(),
    ];
    check();
    return () => stops.forEach((stop) => stop());
  },
};

export function fireTestNotification(): void {
  arrived.call({ title: 'Test notification', body: 'Notifications work on this device.' });
}
