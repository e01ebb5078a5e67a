import { MILESTONES, type Settings } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { useReminderState } from '@/hooks/notices/use-daily-reminder';
import {
  askForPermission,
  useNotificationPermission,
} from '@/hooks/notices/use-notification-permission';
import {
  type NotificationToggle,
  useNotificationToggles,
} from '@/hooks/notices/use-notification-toggles';
import { fireTestNotification } from '@/lib/push';
import { CAN_REMIND } from '@/lib/push/daily-reminder';

import { ActionRow } from './action-row';
import { ChangeError } from './change-error';
import { ReminderRow } from './reminder-row';
import { SettingsGroup } from './settings-group';

const TOGGLES = {
  notifyDaily: {
    label: 'Daily topic',
    hint: CAN_REMIND
      ? 'New debates, and a reminder at a time you pick'
      : 'When a new debate is published',
  },
  notifyMilestones: {
    label: 'Reaction milestones',
    hint: `When an opinion you reacted to reaches ${MILESTONES.slice(0, -1).join(', ')} or ${MILESTONES.at(-1)} reactions`,
  },
};

const NOTE = CAN_REMIND
  ? 'The daily reminder comes even when the app is closed. New debates and milestones show while it is open.'
  : 'Notifications show in this page while it is open.';

export function NotificationsGroup({ settings }: { settings: Settings }): ReactNode {
  const permission = useNotificationPermission();
  const { setToggle, change } = useNotificationToggles();
  const reminder = useReminderState();
  const isDenied = permission === 'denied';
  const isWanted = settings.notifyDaily || settings.notifyMilestones;

  const row = (name: NotificationToggle): ReactNode => (
    <SwitchRow
      label={TOGGLES[name].label}
      hint={isDenied ? 'Enable in system settings' : TOGGLES[name].hint}
      value={settings[name]}
      onChange={(isOn) => void setToggle(name, isOn)}
    />
  );

  return (
    <SettingsGroup title="Notifications" note={NOTE}>
      {row('notifyDaily')}
      {reminder === 'on' && <ReminderRow />}
      {row('notifyMilestones')}
      {isWanted && permission === 'undetermined' && (
        <ActionRow label="Allow on this device" color="accent" onPress={askForPermission} />
      )}
      {isWanted && permission === 'granted' && (
        <ActionRow label="Send a test notification" color="accent" onPress={fireTestNotification} />
      )}
      {change.error && <ChangeError change={change} />}
    </SettingsGroup>
  );
}
