import { createListeners } from '@/lib/listeners';
import { showMessage } from '@/stores/messages';

import type { Permission, SystemNotifications } from './push-provider';

const tapped = createListeners<[topicId: string]>();

/** Safari on a phone has no permission to give. Notices show inside the page, so it needs none. */
const canAsk = 'Notification' in window;

function permission(): Permission {
  if (!canAsk) return 'granted';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const systemNotifications: SystemNotifications = {
  permission: async () => permission(),

  async requestPermission() {
    if (canAsk) await Notification.requestPermission();
    return permission();
  },

  openSettings: () => showMessage("Allow notifications in your browser's settings for this site."),

  // Phone browsers refuse `new Notification`, and the page is open whenever a notice is collected.
  async show({ title, body, topicId }) {
    const open = topicId ? { label: 'Open', onPress: () => tapped.call(topicId) } : undefined;
    showMessage(`${title}\n${body}`, open);
  },

  onTap: tapped.add,
};
