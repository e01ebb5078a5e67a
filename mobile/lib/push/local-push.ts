import { MINUTE_MS, type NoticeList } from '@opinion-spectrum/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { accountApi } from '@/lib/api/client';
import { deviceStorage } from '@/lib/device/device-storage';
import { createListeners } from '@/lib/listeners';

import type { PushProvider, ShownNotice } from './push-provider';
import { systemNotifications } from './system-notifications';

const TOKEN_NAME = 'push-token';

const arrived = createListeners<[ShownNotice]>();

/** The server hands each notice over once, so this asks only while the reader can see it. */
async function collect(): Promise<void> {
  if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
  const list = await accountApi.post<NoticeList>('/me/notices/collect').catch(() => null);
  list?.notices.forEach((notice) => arrived.call(notice));
}

/** Push without a vendor: a fake token, and notices fetched from our server while the app is open. */
export const localPush: PushProvider = {
  requestPermission: () => systemNotifications.requestPermission(),

  async getToken() {
    if ((await systemNotifications.permission()) !== 'granted') return null;
    const token =
      deviceStorage.getItem(TOKEN_NAME) ?? `local-${Math.random().toString(36).slice(2)}`;
    deviceStorage.setItem(TOKEN_NAME, token);
    return token;
  },

  onNotification(handler) {
    const timer = setInterval(collect, MINUTE_MS);
    const stops = [
      arrived.add(handler),
      focusManager.subscribe(collect),
      onlineManager.subscribe(collect),
      () => clearInterval(timer),
    ];
    void collect();
    return () => stops.forEach((stop) => stop());
  },
};

export function fireTestNotification(): void {
  arrived.call({ title: 'Test notification', body: 'Notifications work on this device.' });
}
