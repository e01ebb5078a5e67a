import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { addressProven } from '@/lib/accounts/account-events';
import { accountApi } from '@/lib/api/client';
import { accountKey } from '@/lib/api/query-client';
import { isCodeAwaited, noteCodeMailed, useUnprovenTaps } from '@/stores/reactions/address-proof';

/** Without a code, it has one mailed, or learns that the address was proven on another device. */
export async function proveAddress(userId: string, code?: string): Promise<null> {
  const { confirmed } = await accountApi('POST /me/confirm-email', { body: { code }, userId });
  if (confirmed) {
    useUnprovenTaps.setState({}, true);
    addressProven.call();
  } else {
    noteCodeMailed(userId);
  }
  return null;
}

/** Has a code mailed as the form opens, unless one is on its way. */
export function useFirstCode(userId: string): UseQueryResult<null> {
  return useQuery({
    queryKey: accountKey(userId, 'address-code'),
    queryFn: () => (isCodeAwaited(userId) ? null : proveAddress(userId)),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    networkMode: 'always',
  });
}
