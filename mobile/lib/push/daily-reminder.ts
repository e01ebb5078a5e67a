import * as Notifications from 'expo-notifications';

import { ensureChannel } from './channel';

/** On the phone's own clock. */
export type TimeOfDay = { hour: number; minute: number };

export const CAN_REMIND: boolean = true;

const REMINDER_ID = 'daily-reminder';

/** A closed app cannot know whether there is a new topic, so this does not say that there is. */
const REMINDER = {
  title: 'Your daily reminder',
  body: 'Take a few minutes for the other sides of a debate.',
};

/** Has the system repeat one reminder each day, in place of any earlier one. Null ends it. */
export async function scheduleReminder(time: TimeOfDay | null): Promise<void> {
  if (!time) return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  const channelId = await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: REMINDER,
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, ...time, channelId },
  });
}
