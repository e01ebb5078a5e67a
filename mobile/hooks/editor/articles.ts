import {
  type Article,
  type ArticleDetails,
  HOUR_MS,
  SECOND_MS,
  type Story,
} from '@opinion-spectrum/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { accountApi } from '@/lib/api/client';
import { accountKey, queryClient } from '@/lib/api/query-client';
import { useUser } from '@/stores/accounts/session';

/** The server gives a page ten seconds to answer, and then has to read it. */
const LOOKUP_TIMEOUT_MS = 25 * SECOND_MS;
const ASK_ONCE = {
  staleTime: Infinity,
  gcTime: HOUR_MS,
  retry: false,
  refetchOnWindowFocus: false,
  networkMode: 'always',
} as const;

type DetailsQuery = typeof ASK_ONCE & {
  queryKey: readonly unknown[];
  queryFn: () => Promise<ArticleDetails>;
};

function detailsQuery(editorId: string | undefined, url: string): DetailsQuery {
  return {
    ...ASK_ONCE,
    queryKey: accountKey(editorId, 'article', url),
    queryFn: () =>
      accountApi('POST /editor/articles/lookup', { body: { url }, timeout: LOOKUP_TIMEOUT_MS }),
  };
}

export function useStories(): UseQueryResult<Story[]> {
  const user = useUser();
  return useQuery({
    queryKey: accountKey(user?.id, 'feeds', 'stories'),
    queryFn: async ({ signal }) => (await accountApi('GET /editor/stories', { signal })).stories,
    enabled: useIsFocused() && user !== null,
    staleTime: 0,
    networkMode: 'always',
  });
}

export function useArticleLookup(): UseMutationResult<ArticleDetails, Error, string> {
  const editorId = useUser()?.id;
  return useMutation({
    mutationFn: (url: string) => queryClient.fetchQuery(detailsQuery(editorId, url)),
    networkMode: 'always',
  });
}

/** Without `mayAsk`, it is known only if this link has been looked up already. */
export function useExcerpt(url: string, mayAsk: boolean): Article['excerpt'] | undefined {
  const user = useUser();
  return useQuery({ ...detailsQuery(user?.id, url), enabled: mayAsk && user !== null }).data
    ?.excerpt;
}

/** Saves looking up an article that the feeds have just described. */
export function cacheArticle(editorId: string | undefined, article: Article): void {
  queryClient.setQueryData(detailsQuery(editorId, article.url).queryKey, {
    ...article,
    paywalled: false,
  });
}
