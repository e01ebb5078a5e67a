import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'notices';
/** Android never lets an app raise a channel's importance, so the one without banners is replaced. */
const REPLACED_CHANNEL_ID = 'topics';

/** Gives the id of Android's notification channel, once it exists. iOS has no channels. */
export async function ensureChannel(): Promise<string> {
  await Notifications.deleteNotificationChannelAsync(REPLACED_CHANNEL_ID);
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Topics, reminders and milestones',
    // Anything lower shows no banner.
    importance: Notifications.AndroidImportance.HIGH,
  });
  return CHANNEL_ID;
}
