import { MINUTE_MS } from '@opinion-spectrum/contract';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError } from './api-error';

const MOST_RETRIES = 2;

function worthRetrying(failures: number, error: Error): boolean {
  const mayPass = error instanceof ApiError && (error.unreachable || error.status >= 500);
  return mayPass && failures < MOST_RETRIES;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: MINUTE_MS, retry: worthRetrying },
    // A save that cannot reach the server says so, instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to save its answer on the device. The persister bounds these. */
export const KEEP_ON_DEVICE = { meta: { persist: true }, gcTime: Infinity } as const;

/** The key of anything that belongs to one account. Such data goes when that account signs out. */
export function accountKey(userId: string | undefined, ...rest: unknown[]): QueryKey {
  return ['account', userId, ...rest];
}

export function belongsToAnother(key: QueryKey, userId: string | undefined): boolean {
  return key[0] === 'account' && key[1] !== userId;
}
