import { type Article, SECOND_MS, type Source } from '@opinion-spectrum/contract';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { accountApi } from '@/lib/api/client';
import { accountKey, queryClient } from '@/lib/api/query-client';
import { useUser } from '@/stores/accounts/session';

const UNREAD_POLL_MS = 2 * SECOND_MS;

export function useFeeds(): UseQueryResult<Source[]> {
  const user = useUser();
  return useQuery({
    queryKey: accountKey(user?.id, 'feeds', 'list'),
    queryFn: async ({ signal }) => (await accountApi('GET /editor/sources', { signal })).sources,
    enabled: user !== null,
    staleTime: 0,
    networkMode: 'always',
    refetchInterval: ({ state }) =>
      state.data?.some((feed) => feed.checkedAt === null) ? UNREAD_POLL_MS : false,
  });
}

/** Reads the feeds again after a failure too, since the change may have happened. */
export function useFeedChange<Result, Input>(
  change: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryKey = accountKey(useUser()?.id, 'feeds');
  return useMutation({
    mutationFn: change,
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function useSuggestions(words: string): UseQueryResult<Article[]> {
  const user = useUser();
  return useQuery({
    queryKey: accountKey(user?.id, 'feeds', 'suggestions', words),
    queryFn: async ({ signal }) => {
      const options = { query: { q: words }, signal };
      return (await accountApi('GET /editor/suggestions', options)).articles;
    },
    enabled: user !== null,
    staleTime: 0,
    networkMode: 'always',
    placeholderData: keepPreviousData,
  });
}
