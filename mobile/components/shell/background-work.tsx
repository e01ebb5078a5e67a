import type { ReactNode } from 'react';

import { useDeviceErasure } from '@/hooks/accounts/use-account-deletion';
import { useExportErasure } from '@/hooks/accounts/use-account-export';
import { useAccountRefresh, usePendingSignOuts } from '@/hooks/accounts/use-me';
import { useNotifications } from '@/hooks/notices/use-notifications';
import { useReactionSender } from '@/hooks/reactions/use-reaction-sender';
import { useTopicUpkeep } from '@/hooks/topics/use-topic-upkeep';
import { useUnsavedWorkErasure } from '@/hooks/editor/use-unsaved-work';

/** Whatever must run on every screen, for as long as the app is open. */
export function BackgroundWork(): ReactNode {
  useAccountRefresh();
  usePendingSignOuts();
  useNotifications();
  useReactionSender();
  useTopicUpkeep();
  useUnsavedWorkErasure();
  useExportErasure();
  // Last, so that it also clears what the others write on hearing of a deletion.
  useDeviceErasure();
  return null;
}
