import { topicPath } from '@opinion-spectrum/contract';
import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { push } from '@/lib/push';
import type { Permission } from '@/lib/push/push-provider';
import { systemNotifications } from '@/lib/push/system-notifications';
import { queryClient } from '@/lib/api/query-client';
import { createDeviceStore } from '@/stores/device-store';

import { useChangeSettings, useSettings } from '@/hooks/settings/use-settings';

const PERMISSION_KEY = ['notification-permission'];

/** The token that this device last gave out, so that it withdraws no other device's. */
const givenTokenStore = createDeviceStore<{ token: string | null }>('given-push-token', {
  token: null,
});

/** Read again whenever the app returns to the front, as it does from the system's settings. */
export function useNotificationPermission(): Permission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => systemNotifications.permission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

async function takeToken(): Promise<string | null> {
  const token = await push.getToken();
  givenTokenStore.setState({ token });
  return token;
}

/** Asks for permission, and gives the token to store, or null if the reader refused. */
export async function askForPushToken(): Promise<string | null> {
  const permission = await push.requestPermission();
  queryClient.setQueryData(PERMISSION_KEY, permission);
  return permission === 'granted' ? takeToken() : null;
}

/** Shows notices to a reader who opted in, and keeps the account's token true to the permission. */
export function useNotifications(): void {
  const settings = useSettings().data;
  const { mutate: change } = useChangeSettings();
  const permission = useNotificationPermission();
  const isWanted = !!(settings?.notifyDaily || settings?.notifyMilestones);
  const listenerId = isWanted && permission === 'granted' ? settings?.userId : undefined;
  const storedToken = settings?.pushToken;

  const reconcileToken = useEffectEvent(async () => {
    if (listenerId && !storedToken) change({ pushToken: await takeToken() });
    const isOurs = storedToken && storedToken === givenTokenStore.getState().token;
    if (isOurs && permission && permission !== 'granted') change({ pushToken: null });
  });
  useEffect(() => void reconcileToken(), [listenerId, storedToken, permission]);

  useEffect(() => {
    if (listenerId) return push.onNotification((notice) => void systemNotifications.show(notice));
  }, [listenerId]);

  useEffect(() => systemNotifications.onTap((id) => router.push(topicPath(id) as Href)), []);
}
