import type { Choice, Opinion, ReaderRange, Recap, Tally } from '@opinion-spectrum/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { refreshTopics } from '@/hooks/topics/topics';
import { KEPT_CURRENT, useCurrentQuery } from '@/hooks/ui/use-current-query';
import { hasStatus } from '@/lib/api/api-error';
import { accountApi } from '@/lib/api/client';
import { KEEP_ON_DEVICE } from '@/lib/api/query-client';
import type { Tap } from '@/lib/reactions/tap-queue';
import { useQueuedTaps } from '@/stores/reactions/reaction-queue';
import { useUser } from '@/stores/accounts/session';

import { cacheChoice, type OwnChoices, reactionKeys, refetch } from './reaction-cache';

/** A tally that release 0.1.0 saved on the device has no choice. */
type CachedTally = Tally & { choice?: Choice };

/** Every choice that the server holds for this reader. */
export function choicesQuery(userId: string | undefined): UseQueryOptions<OwnChoices> {
  return {
    ...KEEP_ON_DEVICE,
    queryKey: reactionKeys.choices(userId),
    enabled: userId !== undefined,
    async queryFn({ signal }) {
      const choices: OwnChoices = {};
      let cursor: string | undefined;
      do {
        const options = { query: { cursor }, signal, userId };
        const page = await accountApi('GET /me/reactions', options);
        for (const { opinionId, choice } of page.reactions) choices[opinionId] = choice;
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return choices;
    },
  };
}

/** Null once an editor has replaced the article or withdrawn its topic. */
export function tallyQuery(
  userId: string | undefined,
  opinionId: string,
): UseQueryOptions<CachedTally | null> {
  return {
    ...KEEP_ON_DEVICE,
    queryKey: reactionKeys.tally(userId, opinionId),
    // A reaction's answer brings its tally, which need not be read again at once.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    async queryFn({ signal }) {
      try {
        const options = { params: { id: opinionId }, signal, userId };
        const tally = await accountApi('GET /opinions/:id/tally', options);
        cacheChoice(userId, opinionId, tally.choice);
        return tally;
      } catch (error) {
        if (signal.aborted || !hasStatus(error, 403, 404)) throw error;
        if (error.status === 404) await refreshTopics();
        cacheChoice(userId, opinionId, undefined);
        return null;
      }
    },
  };
}

export function recapQuery(userId: string | undefined, topicId: string): UseQueryOptions<Recap> {
  return {
    ...KEEP_ON_DEVICE,
    queryKey: reactionKeys.recap(userId, topicId),
    async queryFn({ signal }) {
      try {
        const options = { params: { id: topicId }, signal, userId };
        const recap = await accountApi('GET /topics/:id/recap', options);
        for (const { opinionId, choice } of recap.opinions) cacheChoice(userId, opinionId, choice);
        return recap;
      } catch (error) {
        // An editor has replaced one of the four articles, or withdrawn the topic.
        if (hasStatus(error, 403, 404)) {
          refetch(reactionKeys.choices(userId));
          void refreshTopics();
        }
        throw error;
      }
    },
  };
}

/** For a screen, once. Its cards come and go with each swipe, and use `useOwnChoices`. */
export function useCurrentChoices(): UseQueryResult<OwnChoices> {
  return useCurrentQuery({
    ...choicesQuery(useUser()?.id),
    // The list grows with every day of reading, so only a failure is repeated by the clock.
    refetchInterval: ({ state }) => state.error !== null && KEPT_CURRENT.refetchInterval,
  });
}

export function withQueued(
  opinions: Opinion[],
  saved: OwnChoices | undefined,
  queued: Tap[],
): OwnChoices {
  const tapped = new Map(queued.map((tap) => [tap.opinionId, tap.choice]));
  return Object.fromEntries(opinions.map(({ id }) => [id, tapped.get(id) ?? saved?.[id]]));
}

/** The signed-in reader's choices for these opinions, queued ones included. */
export function useOwnChoices(opinions: Opinion[]): OwnChoices {
  const { data: saved } = useQuery({ ...choicesQuery(useUser()?.id), refetchOnMount: false });
  const queued = useQueuedTaps();
  // Deferred, so that the tapped row is drawn before the rest of the screen follows.
  return useDeferredValue(withQueued(opinions, saved, queued));
}

export function useRange(isShown: boolean): UseQueryResult<ReaderRange> {
  const userId = useUser()?.id;
  return useCurrentQuery({
    ...KEEP_ON_DEVICE,
    queryKey: reactionKeys.range(userId),
    enabled: isShown && userId !== undefined,
    queryFn: ({ signal }) => accountApi('GET /me/range', { signal, userId }),
  });
}
