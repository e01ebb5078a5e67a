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

/** The server gives a new feed ten seconds to answer. */
const ADDING_TIMEOUT_MS = 20 * SECOND_MS;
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

function useFeedChange<Input>(
  change: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const user = useUser();
  return useMutation({
    mutationFn: change,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKey(user?.id, 'feeds') }),
  });
}

export function useAddFeed(): UseMutationResult<unknown, Error, string> {
  return useFeedChange((url: string) =>
    accountApi('POST /editor/sources', { body: { url }, timeout: ADDING_TIMEOUT_MS }),
  );
}

export function useAddStarterFeeds(): UseMutationResult<unknown, Error, undefined> {
  return useFeedChange(() => accountApi('POST /editor/sources/starter'));
}

export function useRemoveFeed(): UseMutationResult<unknown, Error, string> {
  return useFeedChange((id: string) =>
    accountApi('DELETE /editor/sources/:id', { params: { id } }),
  );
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
