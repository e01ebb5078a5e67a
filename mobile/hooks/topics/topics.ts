import type { PageData, Topic } from '@opinion-spectrum/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentQuery } from '@/hooks/ui/use-current-query';
import {
  mergeTopics,
  type Dated,
  isNewer,
  isPastLoaded,
  filterTopics,
} from '@/lib/topics/topic-lists';
import { useFilter } from '@/stores/filter/filter';
import { savedTopicsQuery } from '@/stores/topics/saved-topics';

import { topicListQuery, olderQuery, overviewQuery, topicQuery } from './topic-queries';

export { refreshTopics } from './topic-queries';

/** Older topics are asked for while this many are still ahead of the reader. */
const LOAD_AHEAD = 10;

export type TopicList = {
  /** Newest first, under the filter: what the server has sent, then what is only saved. */
  topics: Topic[];
  /** The server has confirmed the newest topic since the app started. */
  isCurrent: boolean;
  /** The server has no older ones. */
  isComplete: boolean;
  error: Error | null;
};

/** Also opens offline, if the topic is saved. The data is null once the server has no such topic. */
export function useTopic(id: string): UseQueryResult<Topic | null> {
  return useCurrentQuery(topicQuery(id.toLowerCase()));
}

export function useOverview(): PageData['overview'] | undefined {
  return useQuery({ ...overviewQuery(), enabled: false }).data;
}

export function useTopicList(): TopicList {
  const filter = useFilter();
  useCurrentQuery(overviewQuery());
  const { data: list, error } = useCurrentQuery(topicListQuery(filter));
  const { data: unfiltered } = useQuery({ ...topicListQuery([]), enabled: false });
  const { data: saved } = useQuery(savedTopicsQuery);

  // Until a filter's own answer comes, its start can be read off the unfiltered list.
  const answer = list ?? unfiltered;
  const live = filterTopics(answer?.topics ?? [], filter);
  const onlySaved = filterTopics(saved?.recent ?? [], filter).filter(
    (topic) => !answer || isPastLoaded(answer, topic),
  );
  const isComplete = answer?.nextCursor === null;
  return {
    topics: mergeTopics(live, onlySaved),
    isCurrent: isComplete || live.length > 0,
    isComplete,
    error,
  };
}

/** Keeps the list loaded well past `place`, and returns what stopped it, if anything did. */
export function useLoadAhead(place: Dated | undefined): Error | null {
  const filter = useFilter();
  const { data: list, isFetching } = useQuery({ ...topicListQuery(filter), enabled: false });
  const cursor = list?.nextCursor ?? '';
  const ahead = list?.topics.filter((topic) => place && isNewer(place, topic)) ?? [];
  const isNeeded = place !== undefined && cursor !== '' && ahead.length < LOAD_AHEAD;
  return useQuery({ ...olderQuery(filter, cursor), enabled: isNeeded && !isFetching }).error;
}
