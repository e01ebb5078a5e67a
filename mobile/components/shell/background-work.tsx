import type { ReactNode } from 'react';

import { useAccountRefresh, usePendingSignOuts } from '@/hooks/use-me';
import { useNotifications } from '@/hooks/use-notifications';
import { useReactionSender } from '@/hooks/use-reaction-sender';
import { useTopicUpkeep } from '@/hooks/use-topic-upkeep';
import { useUnsavedWorkErasure } from '@/hooks/use-unsaved-work';

/** Whatever must run on every screen, for as long as the app is open. */
export function BackgroundWork(): ReactNode {
  useAccountRefresh();
  usePendingSignOuts();
  useNotifications();
  useReactionSender();
  useTopicUpkeep();
  useUnsavedWorkErasure();
  return null;
}
