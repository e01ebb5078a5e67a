import type { Category, Topic, TopicPage } from '@opinion-spectrum/contract';
import { queryOptions, skipToken } from '@tanstack/react-query';

import { deviceStorage } from '@/lib/device/device-storage';
import { queryClient } from '@/lib/api/query-client';
import { completeTopic } from '@/lib/topics/stored-topic';
import { mergeTopics, isPastLoaded, passesFilter, filterTopics } from '@/lib/topics/topic-lists';

import { currentFilter } from '@/stores/filter/filter';

const STORAGE_NAME = 'topics';

/** Android reads at most 2 MB from one key, and a character takes up to three bytes. */
export const MOST_TOPICS_SAVED = { newest: 30, opened: 10, characters: 650_000 };

export type SavedTopics = {
  /** The newest of all, and the newest under the filter. */
  recent: Topic[];
  /** Older ones that the reader opened, the last one first. */
  opened: Topic[];
};

function readFromDevice(): SavedTopics {
  try {
    const { recent, opened } = JSON.parse(deviceStorage.getItem(STORAGE_NAME) ?? '');
    return { recent: recent.map(completeTopic), opened: opened.map(completeTopic) };
  } catch {
    return { recent: [], opened: [] };
  }
}

/** Has a storage key of its own, so that no other answer can crowd the topics out. */
export const savedTopicsQuery = queryOptions<SavedTopics>({
  queryKey: ['saved-topics'],
  queryFn: skipToken,
  initialData: readFromDevice,
  gcTime: Infinity,
});

export function savedTopics(): SavedTopics {
  return queryClient.getQueryData(savedTopicsQuery.queryKey) ?? readFromDevice();
}

function withinLimits({ recent, opened }: SavedTopics): SavedTopics {
  const newestOf = (topics: Topic[]): Topic[] => topics.slice(0, MOST_TOPICS_SAVED.newest);
  const wanted = mergeTopics(newestOf(recent), newestOf(filterTopics(recent, currentFilter())));
  const older = opened.filter(({ id }) => !wanted.some((topic) => topic.id === id));

  let room = MOST_TOPICS_SAVED.characters;
  function fits(topic: Topic): boolean {
    room -= JSON.stringify(topic).length + 1;
    return room > 0;
  }
  return {
    recent: wanted.filter(fits),
    opened: older.slice(0, MOST_TOPICS_SAVED.opened).filter(fits),
  };
}

function save(changed: SavedTopics): void {
  const before = savedTopics();
  const after = queryClient.setQueryData(savedTopicsQuery.queryKey, withinLimits(changed));
  if (after !== before) deviceStorage.setItem(STORAGE_NAME, JSON.stringify(after));
}

/** Saves the newest topics, and drops any saved one that the server's list skips. */
export function saveNewest(page: TopicPage, filter: readonly Category[]): void {
  const { recent, opened } = savedTopics();
  const isUntouched = (topic: Topic): boolean =>
    !passesFilter(topic, filter) || isPastLoaded(page, topic);
  save({
    recent: mergeTopics(page.topics, recent.filter(isUntouched)),
    opened: opened.flatMap((topic) =>
      isUntouched(topic) ? topic : page.topics.filter(({ id }) => id === topic.id),
    ),
  });
}

export function saveOpened(topic: Topic): void {
  const { recent, opened } = savedTopics();
  save({
    recent: recent.map((other) => (other.id === topic.id ? topic : other)),
    opened: [topic, ...opened.filter(({ id }) => id !== topic.id)],
  });
}

export function dropSaved(isGone: (topic: Topic) => boolean): void {
  const { recent, opened } = savedTopics();
  const stays = (topic: Topic): boolean => !isGone(topic);
  save({ recent: recent.filter(stays), opened: opened.filter(stays) });
}
