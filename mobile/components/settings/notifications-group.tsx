import { MILESTONES, type Settings } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { ErrorText } from '@/components/ui/error-text';
import { SwitchRow } from '@/components/ui/switch-row';
import { askForPushToken, useNotificationPermission } from '@/hooks/notices/use-notifications';
import { useChangeSettings } from '@/hooks/settings/use-settings';
import { errorMessage } from '@/lib/api/api-error';
import { fireTestNotification } from '@/lib/push';
import { systemNotifications } from '@/lib/push/system-notifications';

import { ActionRow } from './action-row';
import { SettingsGroup } from './settings-group';

const TOGGLES = {
  notifyDaily: { label: 'Daily topic', hint: 'When a new debate is published' },
  notifyMilestones: {
    label: 'Reaction milestones',
    hint: `When an opinion you reacted to reaches ${MILESTONES.slice(0, -1).join(', ')} or ${MILESTONES.at(-1)} reactions`,
  },
};

const NOTE =
  'Notifications arrive while the app is open. Reaching a closed app takes a push provider, which this app does not have.';

export function NotificationsGroup({ settings }: { settings: Settings }): ReactNode {
  const permission = useNotificationPermission();
  const change = useChangeSettings();
  const isDenied = permission === 'denied';
  const isWanted = settings.notifyDaily || settings.notifyMilestones;

  async function toggle(name: keyof typeof TOGGLES, isOn: boolean): Promise<void> {
    if (!isOn) {
      const wasLast = !(settings.notifyDaily && settings.notifyMilestones);
      change.mutate({ [name]: false, ...(wasLast && { pushToken: null }) });
      return;
    }
    const pushToken = await askForPushToken();
    if (pushToken) change.mutate({ [name]: true, pushToken });
    else if (isDenied) systemNotifications.openSettings();
  }

  const row = (name: keyof typeof TOGGLES): ReactNode => (
    <SwitchRow
      label={TOGGLES[name].label}
      hint={isDenied ? 'Enable in system settings' : TOGGLES[name].hint}
      value={settings[name]}
      onChange={(isOn) => void toggle(name, isOn)}
    />
  );

  return (
    <SettingsGroup title="Notifications" note={NOTE}>
      {row('notifyDaily')}
      {row('notifyMilestones')}
      {isWanted && permission === 'undetermined' && (
        <ActionRow label="Allow on this device" color="accent" onPress={askForPushToken} />
      )}
      {isWanted && permission === 'granted' && (
        <ActionRow label="Send a test notification" color="accent" onPress={fireTestNotification} />
      )}
      {change.error && <ErrorText message={`Not saved. ${errorMessage(change.error)}`} />}
    </SettingsGroup>
  );
}
