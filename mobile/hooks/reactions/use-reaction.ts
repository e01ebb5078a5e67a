import {
  type Choice,
  type Opinion,
  SECOND_MS,
  type Tally,
  type Topic,
} from '@opinion-spectrum/contract';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/ui/use-is-online';
import { checkConnection } from '@/lib/api/connectivity';
import { queryClient } from '@/lib/api/query-client';
import { TAP_MESSAGES } from '@/lib/reactions/tap-messages';
import { showMessage } from '@/stores/ui/messages';
import { useUnprovenTaps } from '@/stores/reactions/address-proof';
import {
  serverClock,
  tapQueue,
  useHeldTapIds,
  useQueuedTap,
} from '@/stores/reactions/reaction-queue';
import { currentSession, useUser } from '@/stores/accounts/session';

import { queueGuestTap } from './guest-tap';
import { type OwnChoices, reactionKeys, refetch } from './reaction-cache';
import { choicesQuery, tallyQuery } from './reaction-queries';

export type UncountedStage =
  // No choice is known: the reader has none, or theirs are loading, or failed to load.
  | 'unchosen'
  | 'checking'
  | 'unknown'
  // The tap is in the queue.
  | 'sending'
  | 'waiting'
  | 'withdrawn'
  | 'unproven'
  // The server holds the choice, and its figures are loading, or failed to load.
  | 'loading'
  | 'unavailable';

type ReactionState =
  | { stage: 'counted'; choice: Choice; tally: Tally }
  | { stage: UncountedStage; choice?: Choice; tally?: Tally };

export type Reaction = ReactionState & {
  /** Repeating the shown choice still counts: it may overrule a change made on another device. */
  choose: (choice: Choice) => void;
  /** Present when something failed to load. */
  retry?: () => void;
  /** The tap, while it waits for the account to prove its address. */
  unprovenTapId?: string;
};

type NamedTopic = Pick<Topic, 'id' | 'title'>;

/** After this, a request that is still under way reads as waiting. */
const SENDING_SHOWN_MS = 1.5 * SECOND_MS;

/** All that a screen needs for one opinion. `isActive` marks the one in front, which is kept fresh. */
export function useReaction(topic: NamedTopic, opinion: Opinion, isActive: boolean): Reaction {
  const userId = useUser()?.id;
  const tap = useQueuedTap(opinion.id);
  const heldIds = useHeldTapIds();
  const unproven = useUnprovenTaps();
  const isOverdue = useIsOverdue(tap?.id);
  const isOnline = useIsOnline();
  const isShown = useIsFocused() && isActive;
  const saved = useSavedReaction(opinion.id, { isShown, isQueued: tap !== undefined });
  const choose = (choice: Choice): void => void queueTap(topic, opinion, choice);

  function retry(): void {
    if (!isOnline) void checkConnection();
    refetch(reactionKeys.choices(userId));
    refetch(reactionKeys.tally(userId, opinion.id));
  }

  if (!tap) {
    const hasFailed = saved.stage === 'unknown' || saved.stage === 'unavailable';
    return { ...saved, choose, retry: hasFailed ? retry : undefined };
  }
  const { choice } = tap;
  if (heldIds.includes(tap.id)) return { stage: 'withdrawn', choice, choose };
  if (unproven[tap.id]) return { stage: 'unproven', choice, choose, unprovenTapId: tap.id };
  if (isOverdue || !isOnline) return { stage: 'waiting', choice, choose };
  // The last breakdown stays for this moment, so that its bars move rather than blink.
  return { stage: 'sending', choice, tally: saved.tally, choose };
}

/** `useReactionSender` takes it from the queue to the server. */
async function queueTap(topic: NamedTopic, opinion: Opinion, choice: Choice): Promise<void> {
  const tap = {
    topicId: topic.id,
    opinionId: opinion.id,
    choice,
    time: serverClock.timeTap(),
    seen: { title: topic.title, position: opinion.position },
  };
  const owner = currentSession()?.user.id;
  if (owner) tapQueue.add({ ...tap, owner });
  else queueGuestTap(tap);
  if (!(await tapQueue.stored())) showMessage(TAP_MESSAGES.notStored);
}

function useIsOverdue(tapId: string | undefined): boolean {
  const [overdueId, setOverdueId] = useState<string>();
  useEffect(() => {
    if (!tapId) return;
    const timer = setTimeout(() => setOverdueId(tapId), SENDING_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [tapId]);
  return overdueId === tapId;
}

/** What the server holds. Figures are given only with the choice that they counted. */
function useSavedReaction(
  opinionId: string,
  { isShown, isQueued }: { isShown: boolean; isQueued: boolean },
): ReactionState {
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  // Cards come and go with each swipe, so the screen around them keeps the choices fresh.
  const choices = useQuery({
    ...choicesQuery(userId),
    refetchOnMount: false,
    select: (all: OwnChoices) => all[opinionId] ?? null,
  });
  const figures = useQuery({
    ...tallyQuery(userId, opinionId),
    enabled: isShown && !isQueued && Boolean(choices.data),
  });
  const tally = figures.data;
  const choice = choices.data === undefined ? tally?.choice : choices.data;
  const isOutdated = tally?.choice !== undefined && tally.choice !== choice && !isQueued;

  useEffect(() => {
    if (!isShown) return;
    const queryKey = reactionKeys.tally(userId, opinionId);
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [isShown, isOutdated, userId, opinionId]);

  if (choice) {
    if (tally && !isOutdated) return { stage: 'counted', choice, tally };
    return { stage: figures.isError || !isOnline ? 'unavailable' : 'loading', choice };
  }
  if (!userId) return { stage: 'unchosen' };
  if (choices.isError) return { stage: 'unknown' };
  if (choices.data === null) return { stage: 'unchosen' };
  return { stage: isOnline ? 'checking' : 'unknown' };
}
