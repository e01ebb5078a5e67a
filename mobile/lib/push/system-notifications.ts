import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { SystemNotifications } from './push-provider';

const CHANNEL_ID = 'topics';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const systemNotifications: SystemNotifications = {
  permission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    // Android 13 asks only once the app has a channel. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Topics and milestones',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).status;
  },

  openSettings: () => void Linking.openSettings(),

  async show({ title, body, topicId }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { topicId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onTap(handler) {
    function handle(response: Notifications.NotificationResponse | null): void {
      const topicId = response?.notification.request.content.data?.topicId;
      if (typeof topicId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      handler(topicId);
    }
    // The tap may be what started the app.
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
