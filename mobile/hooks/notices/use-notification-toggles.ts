import { useEffect, useEffectEvent } from 'react';

import {
  type SettingsMutation,
  useChangeSettings,
  useSettings,
  useShownSettings,
} from '@/hooks/settings/use-settings';
import { push } from '@/lib/push';
import { createDeviceStore } from '@/stores/device-store';

import { openNotificationSettings } from './notice-display';
import { askForPermission, useNotificationPermission } from './use-notification-permission';

export type NotificationToggle = 'notifyDaily' | 'notifyMilestones';

type NotificationToggles = {
  /** Turning one on asks for permission first, and changes nothing without it. */
  setToggle: (name: NotificationToggle, isOn: boolean) => Promise<void>;
  change: SettingsMutation;
};

/** The token that this device last gave out, so that it withdraws no other device's. */
const givenTokenStore = createDeviceStore<{ token: string | null }>('given-push-token', {
  token: null,
});

async function takeToken(): Promise<string | null> {
  const token = await push.getToken();
  givenTokenStore.setState({ token });
  return token;
}

export function useNotificationToggles(): NotificationToggles {
  const { settings } = useShownSettings();
  const change = useChangeSettings();
  const wasDenied = useNotificationPermission() === 'denied';

  async function setToggle(name: NotificationToggle, isOn: boolean): Promise<void> {
    if (!isOn) {
      const wasLast = !(settings?.notifyDaily && settings.notifyMilestones);
      return change.mutate({ [name]: false, ...(wasLast && { pushToken: null }) });
    }
    await askForPermission();
    const pushToken = await takeToken();
    if (pushToken) change.mutate({ [name]: true, pushToken });
    else if (wasDenied) openNotificationSettings();
  }

  return { setToggle, change };
}

/** Stores this device's token while it takes notices, and withdraws it when the permission goes. */
export function usePushTokenSync(isListening: boolean): void {
  const storedToken = useSettings().data?.pushToken;
  const { mutate: change } = useChangeSettings();
  const permission = useNotificationPermission();

  const sync = useEffectEvent(async () => {
    if (isListening && !storedToken) change({ pushToken: await takeToken() });
    const isOurs = storedToken && storedToken === givenTokenStore.getState().token;
    if (isOurs && permission && permission !== 'granted') change({ pushToken: null });
  });
  useEffect(() => void sync(), [isListening, storedToken, permission]);
}
