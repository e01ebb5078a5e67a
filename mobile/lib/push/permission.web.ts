import type { Permission } from './push-provider';

/** Safari on a phone has no permission to give. Notices show inside the page, so it needs none. */
const canAsk = 'Notification' in window;

export async function readPermission(): Promise<Permission> {
  if (!canAsk) return 'granted';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestPermission(): Promise<Permission> {
  if (canAsk) await Notification.requestPermission();
  return readPermission();
}
