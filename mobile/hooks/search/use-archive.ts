import type { ArchiveEntry, Category } from '@opinion-spectrum/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchTopic, topicsChanged } from '@/hooks/topics/topic-queries';
import { useCurrentQuery, useOnScreenOptions } from '@/hooks/ui/use-current-query';
import { publicApi } from '@/lib/api/client';
import { mergeTopics } from '@/lib/topics/topic-lists';
import { bookmarkedTopics, useBookmarks } from '@/stores/topics/bookmarks';
import { savedTopicsQuery } from '@/stores/topics/saved-topics';

/** Every topic published before that time, newest first. */
export function useArchive(
  filter: readonly Category[],
  before: string | undefined,
): UseInfiniteQueryResult<ArchiveEntry[]> {
  const categories = filter.join() || undefined;
  return useInfiniteQuery({
    ...useOnScreenOptions(),
    queryKey: ['topics', 'archive', categories, before],
    queryFn: ({ pageParam: cursor, signal }) =>
      publicApi('GET /archive', { query: { categories, before, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.topics),
  });
}

/** Every topic that opens without a connection, newest first. */
export function useDeviceTopics(): ArchiveEntry[] {
  const { recent = [], opened = [] } = useQuery(savedTopicsQuery).data ?? {};
  return mergeTopics([...recent, ...opened], bookmarkedTopics(useBookmarks()));
}

/** The topics marked with Save, newest first. Their copies are renewed whenever any topic changes. */
export function useBookmarkedTopics(): ArchiveEntry[] {
  const { refetch } = useCurrentQuery({
    queryKey: ['topics', 'bookmarks'],
    refetchInterval: false,
    queryFn: async ({ signal }) => {
      for (const id of Object.keys(useBookmarks.getState().copies)) await fetchTopic(id, signal);
      return null;
    },
  });
  useEffect(() => topicsChanged.add(() => void refetch()), [refetch]);
  return mergeTopics(bookmarkedTopics(useBookmarks()), []);
}
