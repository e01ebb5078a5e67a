import type { Choice, ReaderRange, Recap, Tally } from '@opinion-spectrum/contract';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { refreshTopics } from '@/hooks/topics/topics';
import { useCurrentQuery } from '@/hooks/ui/use-current-query';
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

export function withQueued(saved: OwnChoices | undefined, queued: Tap[]): OwnChoices {
  return { ...saved, ...Object.fromEntries(queued.map((tap) => [tap.opinionId, tap.choice])) };
}

/** Every choice of the signed-in reader by opinion id, queued ones included. */
export function useOwnChoices(): OwnChoices {
  const { data: saved } = useCurrentQuery(choicesQuery(useUser()?.id));
  const queued = useQueuedTaps();
  // Deferred, so that the tapped row is drawn before the rest of the screen follows.
  return useDeferredValue(withQueued(saved, queued));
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
