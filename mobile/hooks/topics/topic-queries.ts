import {
  type Category,
  type PageData,
  SECOND_MS,
  SHARED_CACHE_SECONDS,
  type Topic,
  type TopicPage,
} from '@opinion-spectrum/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { KEPT_CURRENT } from '@/hooks/ui/use-current-query';
import { publicApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/api-error';
import { KEEP_ON_DEVICE, queryClient } from '@/lib/api/query-client';
import { createListeners } from '@/lib/listeners';
import { bookmarkedTopics, updateBookmark } from '@/stores/topics/bookmarks';
import {
  dropSaved,
  MOST_TOPICS_SAVED,
  savedTopics,
  saveNewest,
  saveOpened,
} from '@/stores/topics/saved-topics';
import { isPastLoaded, withPage } from '@/lib/topics/topic-lists';

const LISTS = ['topics', 'list'];
const OVERVIEW = ['topics', 'overview'];
const listKey = (filter: readonly Category[]): string[] => [...LISTS, filter.join()];
const topicKey = (id: string): string[] => ['topics', 'one', id];

/** Every topic loaded so far under one filter. `readAt` is when its last whole read began. */
type LoadedList = TopicPage & { readAt: number };

/** The server's version of the topics, and when this launch first saw it. */
let latest = { version: '', seenAt: 0 };

/** Called when the server first answers, and whenever it says that a topic has changed. */
export const topicsChanged = createListeners();

/** Reloads each list that may predate this version, as one read through a shared cache may. */
function followVersion(version: string): void {
  if (version !== latest.version) {
    latest = { version, seenAt: performance.now() };
    topicsChanged.call();
  }
  const currentFrom = latest.seenAt + SHARED_CACHE_SECONDS * SECOND_MS;
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: LISTS })) {
    const list = state.data as LoadedList | undefined;
    if (list && list.readAt >= currentFrom && !state.error) continue;
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}

/** Drops the copies that could open later. A topic on screen finds out for itself. */
function forgetTopics(ids: string[]): void {
  const gone = new Set<unknown>(ids);
  dropSaved(({ id }) => gone.has(id));
  for (const id of ids) updateBookmark(id, null);
  queryClient.removeQueries({
    queryKey: ['topics', 'one'],
    type: 'inactive',
    predicate: ({ queryKey }) => gone.has(queryKey.at(-1)),
  });
}

function fetchPage(
  filter: readonly Category[],
  signal: AbortSignal,
  cursor?: string,
): Promise<TopicPage> {
  const query = {
    categories: filter.join() || undefined,
    limit: MOST_TOPICS_SAVED.newest,
    cursor,
  };
  return publicApi('GET /topics', { query, signal });
}

/** Reloaded only when the overview shows a change, and then as far as the reader had paged. */
export function topicListQuery(filter: readonly Category[]): UseQueryOptions<LoadedList> {
  const queryKey = listKey(filter);
  function fallsShort(fresh: TopicPage): boolean {
    const oldest = queryClient.getQueryData<LoadedList>(queryKey)?.topics.at(-1);
    return oldest !== undefined && isPastLoaded(fresh, oldest);
  }
  return {
    queryKey,
    staleTime: Infinity,
    refetchInterval: false,
    // Going back to an earlier filter reloads its topics, which also saves them on the device.
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const readAt = performance.now();
      let fresh = await fetchPage(filter, signal);
      while (fresh.nextCursor && fallsShort(fresh)) {
        fresh = withPage(fresh, await fetchPage(filter, signal, fresh.nextCursor));
      }
      saveNewest(fresh, filter);
      for (const topic of fresh.topics) updateBookmark(topic.id, topic);
      return { ...fresh, readAt };
    },
  };
}

/** Adds the page after `cursor` to the list. It keeps no data of its own. */
export function olderQuery(filter: readonly Category[], cursor: string): UseQueryOptions<null> {
  return {
    queryKey: ['topics', 'older', filter.join(), cursor],
    staleTime: 0,
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const page = await fetchPage(filter, signal, cursor);
      queryClient.setQueryData<LoadedList>(listKey(filter), (list) =>
        list?.nextCursor === cursor ? { ...list, ...withPage(list, page) } : list,
      );
      return null;
    },
  };
}

export function overviewQuery(): UseQueryOptions<PageData['overview']> {
  return {
    ...KEEP_ON_DEVICE,
    ...KEPT_CURRENT,
    queryKey: OVERVIEW,
    queryFn: async ({ signal }) => {
      const { withdrawnIds, version, ...overview } = await publicApi('GET /overview', { signal });
      forgetTopics(withdrawnIds);
      followVersion(version);
      return overview;
    },
  };
}

function knownTopic(id: string): Topic | undefined {
  const lists = queryClient.getQueriesData<TopicPage>({ queryKey: LISTS });
  const { recent, opened } = savedTopics();
  const known = [
    ...lists.flatMap(([, list]) => list?.topics ?? []),
    ...recent,
    ...opened,
    ...bookmarkedTopics(),
  ];
  return known.find((topic) => topic.id === id);
}

/** Null means that the server has no such topic. Either answer renews a bookmark's copy. */
export async function fetchTopic(id: string, signal: AbortSignal): Promise<Topic | null> {
  try {
    const topic = await publicApi('GET /topics/:id', { params: { id }, signal });
    updateBookmark(id, topic);
    return topic;
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    forgetTopics([id]);
    return null;
  }
}

/** Starts from any copy on the device. */
export function topicQuery(id: string): UseQueryOptions<Topic | null> {
  return {
    queryKey: topicKey(id),
    initialData: () => knownTopic(id),
    queryFn: async ({ signal }) => {
      const topic = await fetchTopic(id, signal);
      if (topic) saveOpened(topic);
      return topic;
    },
  };
}

/** Starts the app from what the server wrote into the page, to be refreshed at once. */
export function adoptPageData({ overview, newest, topic }: PageData): void {
  queryClient.setQueryDefaults(OVERVIEW, KEEP_ON_DEVICE);
  queryClient.setQueryData(OVERVIEW, overview);
  if (newest) queryClient.setQueryData(listKey([]), { ...newest, readAt: 0 });
  if (topic) queryClient.setQueryData(topicKey(topic.id), topic);
  void refreshTopics();
}

/** Call on learning that a topic has changed, been withdrawn or come back. */
export function refreshTopics(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['topics'] });
}
