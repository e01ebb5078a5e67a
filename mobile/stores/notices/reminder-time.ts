import type { TimeOfDay } from '@/lib/push/daily-reminder';

import { createDeviceStore } from '@/stores/device-store';

export const useReminderTime = createDeviceStore<TimeOfDay>('reminder-time', {
  hour: 8,
  minute: 0,
});

export function setReminderTime(time: TimeOfDay): void {
  useReminderTime.setState(time);
}
