import {
  type Choice,
  type OwnReactionPage,
  type ReaderRange,
  type Recap,
  spectrumPath,
  type Opinion,
  type Tally,
} from '@opinion-spectrum/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect } from 'react';

import { accountApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/api-error';
import { KEEP_ON_DEVICE, queryClient } from '@/lib/api/query-client';
import { GUEST, type Tap } from '@/lib/reactions/tap-queue';
import { showMessage } from '@/stores/messages';
import { serverClock, tapQueue, useQueuedTaps } from '@/stores/reaction-queue';
import { currentSession, useUser } from '@/stores/session';
import { requestSignIn } from '@/stores/sign-in-return';

import { type OwnChoices, reactionKeys, readAgain, recordChoice } from './reaction-cache';
import { refreshTopics } from '@/hooks/topics/topic-queries';

/** Another device may have reacted at any time, so every return asks again. */
const ALWAYS_REFRESHED = { ...KEEP_ON_DEVICE, staleTime: 0 };

function choicesQuery(userId: string | undefined): UseQueryOptions<OwnChoices> {
  return {
    ...ALWAYS_REFRESHED,
    queryKey: reactionKeys.choices(userId),
    enabled: userId !== undefined,
    async queryFn({ signal }) {
      const choices: OwnChoices = {};
      let cursor: string | undefined;
      do {
        const options = { params: { cursor }, signal, userId };
        const page: OwnReactionPage = await accountApi.get('/me/reactions', options);
        for (const { opinionId, choice } of page.reactions) choices[opinionId] = choice;
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return choices;
    },
  };
}

/** The choices that the server has acknowledged. Mounting this refreshes them. */
export function useSavedChoices(): UseQueryResult<OwnChoices> {
  return useQuery(choicesQuery(useUser()?.id));
}

export function withQueued(saved: OwnChoices | undefined, queued: Tap[]): OwnChoices {
  return { ...saved, ...Object.fromEntries(queued.map((tap) => [tap.opinionId, tap.choice])) };
}

/** Every choice of the signed-in reader by opinion id, queued ones included. */
export function useOwnChoices(): OwnChoices {
  const { data: saved } = useSavedChoices();
  const queued = useQueuedTaps();
  // Deferred, so that the tapped row is drawn before the rest of the screen follows.
  return useDeferredValue(withQueued(saved, queued));
}

/** One acknowledged choice. Cards come and go with each swipe, so this leaves refreshing to others. */
export function useSavedChoice(opinionId: string): Choice | undefined {
  const query = choicesQuery(useUser()?.id);
  const select = (choices: OwnChoices): Choice | undefined => choices[opinionId];
  return useQuery({ ...query, refetchOnMount: false, select }).data;
}

type TallyNeed = { isShown: boolean; isUnlocked: boolean };

/** Refreshes whenever the reader returns to it. Null if an editor discarded the reactions. */
export function useTally(opinionId: string, need: TallyNeed): UseQueryResult<Tally | null> {
  const { isShown, isUnlocked } = need;
  const userId = useUser()?.id;
  const query = useQuery<Tally | null>({
    ...KEEP_ON_DEVICE,
    queryKey: reactionKeys.tally(userId, opinionId),
    enabled: isShown && isUnlocked,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    async queryFn({ signal }): Promise<Tally | null> {
      try {
        return await accountApi.get(`/opinions/${opinionId}/tally`, { signal, userId });
      } catch (error) {
        if (!userId || signal.aborted || !hasStatus(error, 403, 404)) throw error;
        // An editor has replaced the article, or withdrawn its topic.
        if (error.status === 404) await refreshTopics();
        recordChoice(userId, opinionId, undefined);
        return null;
      }
    },
  });

  useEffect(() => {
    if (!isShown) return;
    const queryKey = reactionKeys.tally(userId, opinionId);
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [isShown, userId, opinionId]);

  return query;
}

export function useRecap(topicId: string, isUnlocked: boolean): UseQueryResult<Recap> {
  const userId = useUser()?.id;
  return useQuery({
    ...ALWAYS_REFRESHED,
    queryKey: reactionKeys.recap(userId, topicId),
    enabled: isUnlocked,
    async queryFn({ signal }): Promise<Recap> {
      try {
        return await accountApi.get(`/topics/${topicId}/recap`, { signal, userId });
      } catch (error) {
        // An editor discarded one of the four reactions.
        if (hasStatus(error, 403)) {
          readAgain(reactionKeys.choices(userId));
          void refreshTopics();
        }
        throw error;
      }
    },
  });
}

export function useRange(isShown: boolean): UseQueryResult<ReaderRange> {
  const userId = useUser()?.id;
  return useQuery({
    ...ALWAYS_REFRESHED,
    queryKey: reactionKeys.range(userId),
    enabled: isShown && userId !== undefined,
    queryFn: ({ signal }) => accountApi.get<ReaderRange>('/me/range', { signal, userId }),
  });
}

/** Queues a reaction. A guest's waits on the device while they sign in. */
export async function chooseReaction(
  topicId: string,
  opinion: Opinion,
  choice: Choice,
): Promise<void> {
  const owner = currentSession()?.user.id ?? GUEST;
  const tap = { owner, topicId, opinionId: opinion.id, choice, time: serverClock.timeTap() };
  const isStored = tapQueue.add(tap);
  if (owner === GUEST) {
    const returnTo = spectrumPath(topicId, opinion.position);
    requestSignIn({
      returnTo,
      reason: 'Sign in to save your reaction and see how others reacted.',
    });
  }
  if (!(await isStored)) {
    showMessage("This device can't store your reaction. Keep the app open until it is sent.");
  }
}
