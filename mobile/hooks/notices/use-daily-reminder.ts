import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSettings } from '@/hooks/settings/use-settings';
import { CAN_REMIND, scheduleReminder } from '@/lib/push/daily-reminder';
import { showMessage } from '@/stores/ui/messages';
import { useReminderTime } from '@/stores/notices/reminder-time';
import { useUser } from '@/stores/accounts/session';

import { useNotificationPermission } from './use-notification-permission';

type ReminderState = 'on' | 'off' | 'loading' | 'unavailable';

/** While this is `off`, a screen may offer the reminder, with `setToggle('notifyDaily', true)`. */
export function useReminderState(): ReminderState {
  const user = useUser();
  const settings = useSettings().data;
  const permission = useNotificationPermission();
  if (!CAN_REMIND) return 'unavailable';
  if (!user) return 'off';
  if (!settings || !permission) return 'loading';
  return settings.notifyDaily && permission === 'granted' ? 'on' : 'off';
}

/** Syncs the system's schedule with the toggle, the permission, the sign-in and the chosen time. */
export function useReminderSchedule(): void {
  const state = useReminderState();
  const time = useReminderTime();
  // One scope makes the calls take turns, so a slow scheduling cannot undo a later cancellation.
  const { mutate: schedule } = useMutation({
    mutationFn: scheduleReminder,
    scope: { id: 'reminder' },
    onError: () => showMessage('This phone could not change the daily reminder.'),
  });
  useEffect(() => {
    if (state === 'on') schedule(time);
    if (state === 'off') schedule(null);
  }, [state, time, schedule]);
}
