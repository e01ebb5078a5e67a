import { type Choice, SECOND_MS, type Tally } from '@opinion-spectrum/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDelayStore, useQueuedTap } from '@/stores/reaction-queue';

import { useSavedChoice, useTally } from './reactions';
import { useIsOnline } from '@/hooks/ui/use-is-online';

export type UncountedStage =
  'unchosen' | 'sending' | 'waiting' | 'withdrawn' | 'loading' | 'unavailable';

export type Reaction =
  | { stage: 'counted'; choice: Choice; tally: Tally }
  | { stage: UncountedStage; choice?: Choice; tally?: Tally };

/** After this, a request that is still under way reads as waiting. */
const PATIENCE_MS = 1.5 * SECOND_MS;

function useIsOverdue(tapId: string | undefined): boolean {
  const [overdueId, setOverdueId] = useState<string>();
  useEffect(() => {
    if (!tapId) return;
    const timer = setTimeout(() => setOverdueId(tapId), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [tapId]);
  return overdueId === tapId;
}

/** Where the reader's reaction to one opinion stands. Every number in it came from the server. */
export function useReaction(opinionId: string, isActive: boolean): Reaction {
  const queued = useQueuedTap(opinionId);
  const saved = useSavedChoice(opinionId);
  const delay = useDelayStore((delays) => queued && delays[queued.id]);
  const isOverdue = useIsOverdue(queued?.id);
  const isOnline = useIsOnline();
  const isShown = useIsFocused() && isActive;
  const query = useTally(opinionId, { isShown, isUnlocked: saved !== undefined && !queued });
  const tally = (saved && query.data) ?? undefined;

  if (queued) {
    const { choice } = queued;
    if (delay === 'withdrawn') return { stage: 'withdrawn', choice };
    if (delay || isOverdue || !isOnline) return { stage: 'waiting', choice };
    // The last breakdown stays for this moment, so that its bars move rather than blink.
    return { stage: 'sending', choice, tally };
  }
  if (!saved) return { stage: 'unchosen' };
  if (tally) return { stage: 'counted', choice: saved, tally };
  return { stage: query.isError || !isOnline ? 'unavailable' : 'loading', choice: saved };
}
