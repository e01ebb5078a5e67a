import {
  type Category,
  MINUTE_MS,
  type Overview,
  type PageData,
  type Topic,
  type TopicPage,
} from '@opinion-spectrum/contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { publicApi } from '@/lib/api/client';
import { hasStatus } from '@/lib/api/api-error';
import { KEEP_ON_DEVICE, queryClient } from '@/lib/api/query-client';
import {
  dropSaved,
  MOST_TOPICS_SAVED,
  savedTopics,
  saveNewest,
  saveOpened,
} from '@/lib/topics/saved-topics';
import { combined, withFreshStart } from '@/lib/topics/topic-lists';

const FEEDS = ['topics', 'feed'];
const OVERVIEW = ['topics', 'overview'];
const feedKey = (filter: readonly Category[]): string[] => [...FEEDS, filter.join()];
const topicKey = (id: string): string[] => ['topics', 'one', id];

const ON_EVERY_CONTACT = { refetchOnWindowFocus: 'always', refetchOnReconnect: 'always' } as const;
const KEPT_FRESH = { ...ON_EVERY_CONTACT, refetchInterval: MINUTE_MS };

function changeFeeds(change: (topics: Topic[]) => Topic[]): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: FEEDS })) {
    const feed = query.state.data as TopicPage | undefined;
    if (!feed) continue;
    const updatedAt = query.state.dataUpdatedAt;
    queryClient.setQueryData(
      query.queryKey,
      { ...feed, topics: change(feed.topics) },
      { updatedAt },
    );
  }
}

function forgetTopics(ids: string[]): void {
  if (ids.length === 0) return;
  const gone = new Set(ids);
  changeFeeds((topics) => topics.filter(({ id }) => !gone.has(id)));
  dropSaved(({ id }) => gone.has(id));
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['topics', 'one'] })) {
    if (!gone.has(String(query.queryKey.at(-1)))) continue;
    if (query.isActive()) queryClient.setQueryData(query.queryKey, null);
    else queryClient.getQueryCache().remove(query);
  }
}

function fetchPage(
  filter: readonly Category[],
  signal: AbortSignal,
  cursor?: string,
): Promise<TopicPage> {
  const params = {
    categories: filter.join() || undefined,
    limit: MOST_TOPICS_SAVED.newest,
    cursor,
  };
  return publicApi.get('/topics', { params, signal });
}

/** Every topic loaded so far under a filter. A refresh costs one call, however far the reader is. */
export function feedQuery(filter: readonly Category[]): UseQueryOptions<TopicPage> {
  const queryKey = feedKey(filter);
  return {
    ...KEPT_FRESH,
    queryKey,
    queryFn: async ({ signal }) => {
      const fresh = await fetchPage(filter, signal);
      saveNewest(fresh, filter);
      return withFreshStart(queryClient.getQueryData(queryKey), fresh);
    },
  };
}

/** Adds the page after `cursor` to the feed. It keeps no data of its own. */
export function olderQuery(filter: readonly Category[], cursor: string): UseQueryOptions<null> {
  return {
    queryKey: ['topics', 'older', filter.join(), cursor],
    staleTime: 0,
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const { topics, nextCursor } = await fetchPage(filter, signal, cursor);
      queryClient.setQueryData<TopicPage>(feedKey(filter), (feed) =>
        feed?.nextCursor === cursor ? { topics: combined(topics, feed.topics), nextCursor } : feed,
      );
      return null;
    },
  };
}

export function overviewQuery(): UseQueryOptions<PageData['overview']> {
  return {
    ...KEEP_ON_DEVICE,
    ...KEPT_FRESH,
    queryKey: OVERVIEW,
    refetchOnMount: 'always',
    queryFn: async ({ signal }) => {
      const { withdrawnIds, ...overview } = await publicApi.get<Overview>('/overview', { signal });
      forgetTopics(withdrawnIds);
      return overview;
    },
  };
}

function knownTopic(id: string): Topic | undefined {
  const feeds = queryClient.getQueriesData<TopicPage>({ queryKey: FEEDS });
  const { recent, opened } = savedTopics();
  const known = [...recent, ...opened, ...feeds.flatMap(([, feed]) => feed?.topics ?? [])];
  return known.find((topic) => topic.id === id);
}

/** Starts from any copy on the device. Null means that the server has no such topic. */
export function topicQuery(id: string): UseQueryOptions<Topic | null> {
  return {
    ...ON_EVERY_CONTACT,
    queryKey: topicKey(id),
    staleTime: 0,
    initialData: () => knownTopic(id),
    queryFn: async ({ signal }) => {
      try {
        const topic = await publicApi.get<Topic>(`/topics/${encodeURIComponent(id)}`, { signal });
        changeFeeds((topics) => topics.map((other) => (other.id === id ? topic : other)));
        saveOpened(topic);
        return topic;
      } catch (error) {
        if (!hasStatus(error, 404)) throw error;
        forgetTopics([id]);
        return null;
      }
    },
  };
}

/** Starts the app from what the server wrote into the page, to be refreshed at once. */
export function adoptPageData({ overview, newest, topic }: PageData): void {
  const stale = { updatedAt: 1 };
  queryClient.setQueryDefaults(OVERVIEW, KEEP_ON_DEVICE);
  queryClient.setQueryData(OVERVIEW, overview);
  if (newest) queryClient.setQueryData(feedKey([]), newest, stale);
  if (topic) queryClient.setQueryData(topicKey(topic.id), topic, stale);
}

/** Call after a change to any live topic. */
export function refreshTopics(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['topics'] });
}
