import * as Notifications from 'expo-notifications';

import { ensureChannel } from './channel';
import type { Permission } from './push-provider';

export async function readPermission(): Promise<Permission> {
  return (await Notifications.getPermissionsAsync()).status;
}

export async function requestPermission(): Promise<Permission> {
  // Android 13 asks only once the app has a channel.
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).status;
}
