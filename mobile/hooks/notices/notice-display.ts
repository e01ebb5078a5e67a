import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { ensureChannel } from '@/lib/push/channel';
import type { NoticeTarget, ShownNotice } from '@/lib/push/push-provider';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function showNotice({ title, body, topicId, position }: ShownNotice): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { topicId, ...(position && { position }) } },
    trigger: { channelId: await ensureChannel() },
  });
}

export function clearNotices(): void {
  void Notifications.dismissAllNotificationsAsync();
}

export function onNoticeTap(handler: (target: NoticeTarget) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data ?? {});
  }
  // The tap may be what started the app.
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

export function openNotificationSettings(): void {
  void Linking.openSettings();
}
