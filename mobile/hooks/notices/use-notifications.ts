import { spectrumPath, topicPath } from '@opinion-spectrum/contract';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useSettings } from '@/hooks/settings/use-settings';
import { push } from '@/lib/push';
import type { NoticeTarget } from '@/lib/push/push-provider';
import { onUserChange } from '@/stores/accounts/session';

import { clearNotices, onNoticeTap, showNotice } from './notice-display';
import { useReminderSchedule } from './use-daily-reminder';
import { useNotificationPermission } from './use-notification-permission';
import { usePushTokenSync } from './use-notification-toggles';

function openTarget({ topicId, position }: NoticeTarget): void {
  if (!topicId) return router.canDismiss() ? router.dismissTo('/') : router.navigate('/');
  router.push((position ? spectrumPath(topicId, position) : topicPath(topicId)) as Href);
}

/** Shows notices and the daily reminder to a reader who opted in, until they sign out. */
export function useNotifications(): void {
  const settings = useSettings().data;
  const permission = useNotificationPermission();
  const isWanted = settings?.notifyDaily || settings?.notifyMilestones;
  const listenerId = isWanted && permission === 'granted' ? settings.userId : undefined;

  usePushTokenSync(listenerId !== undefined);
  useReminderSchedule();
  useEffect(() => {
    if (listenerId) return push.onNotification((notice) => void showNotice(notice));
  }, [listenerId]);
  useEffect(() => onUserChange(clearNotices), []);
  useEffect(() => onNoticeTap(openTarget), []);
}
