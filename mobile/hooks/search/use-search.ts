import { SHORTEST, type TopicStub } from '@opinion-spectrum/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useOnScreenOptions } from '@/hooks/ui/use-current-query';
import { publicApi } from '@/lib/api/client';

const SEARCH_DELAY_MS = 300;

/** The term to look for, once typing has paused. It is null as soon as the text is too short. */
export function useSearchTerm(text: string): string | null {
  const tidy = text.normalize().trim().replace(/\s+/g, ' ');
  const term = [...tidy].length >= SHORTEST.searchTerm ? tidy : null;
  const [settled, setSettled] = useState(term);
  if (term === null && settled !== null) setSettled(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(term), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [term]);
  return settled;
}

/** Each term has its own key, so a late answer can never replace a newer one. */
export function useSearch(term: string): UseInfiniteQueryResult<TopicStub[]> {
  return useInfiniteQuery({
    ...useOnScreenOptions(),
    queryKey: ['topics', 'search', term],
    queryFn: ({ pageParam: cursor, signal }) =>
      publicApi('GET /topics/search', { query: { q: term, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
  });
}
