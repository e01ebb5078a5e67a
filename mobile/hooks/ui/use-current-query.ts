import { SECOND_MS } from '@opinion-spectrum/contract';
import {
  notifyManager,
  type Query,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { hasStatus } from '@/lib/api/api-error';
import { queryClient } from '@/lib/api/query-client';

/** Leaves time for a shared cache and a slow answer within the minute that readers are promised. */
export const KEPT_CURRENT = { staleTime: 0, refetchInterval: 30 * SECOND_MS };

type OnScreenOptions = typeof KEPT_CURRENT & Pick<UseQueryOptions, 'meta' | 'subscribed'>;

/** The rule of `useCurrentQuery`, as options for a paged query. */
export function useOnScreenOptions(): OnScreenOptions {
  return { ...KEPT_CURRENT, meta: { isOnScreen: true }, subscribed: useIsFocused() };
}

/**
 * `useQuery` for what a screen shows. It asks again when the screen opens or is returned to, when
 * the app comes to the front or reconnects, and twice a minute. A covered screen asks nothing.
 */
export function useCurrentQuery<Answer, Data = Answer>(
  options: UseQueryOptions<Answer, Error, Data>,
): UseQueryResult<Data> {
  const onScreen = useOnScreenOptions();
  return useQuery({ ...onScreen, ...options, meta: { ...options.meta, ...onScreen.meta } });
}

function failedOnScreen({ observers, state }: Query): boolean {
  const failure = state.error ?? state.fetchFailureReason;
  // These refusals are current answers, which each screen explains in its own words.
  if (!failure || hasStatus(failure, 401, 403, 404, 409)) return false;
  return observers.some(({ options }) => options.meta?.isOnScreen && options.enabled !== false);
}

const cache = queryClient.getQueryCache();
const hasFailure = (): boolean => cache.getAll().some(failedOnScreen);
const watchCache = (onChange: () => void): (() => void) =>
  cache.subscribe(notifyManager.batchCalls(onChange));

/** Whether the last refresh of anything on the open screen failed. */
export function useRefreshFailed(): boolean {
  return useSyncExternalStore(watchCache, hasFailure);
}

export function retryFailedRefresh(): Promise<void> {
  return queryClient.refetchQueries({ predicate: failedOnScreen });
}
