import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountApi } from '@/lib/api/client';
import { accountKey } from '@/lib/api/query-client';
import { revokeRetiredTokens } from '@/stores/accounts/retired-tokens';
import { currentSession, setSession, useUser } from '@/stores/accounts/session';

import { useIsOnline } from '@/hooks/ui/use-is-online';

/** Keeps the saved account's role current. Asking also renews the sign-in. */
export function useAccountRefresh(): void {
  const userId = useUser()?.id;
  useQuery({
    queryKey: accountKey(userId, 'me'),
    enabled: userId !== undefined,
    queryFn: async ({ signal }) => {
      const token = currentSession()?.token;
      const user = await accountApi('GET /me', { signal, userId });
      const session = currentSession();
      const roleChanged = session && session.token === token && session.user.role !== user.role;
      if (roleChanged) setSession({ ...session, user });
      return user;
    },
  });
}

/** Finishes any sign-out that was made while the server was out of reach. */
export function usePendingSignOuts(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void revokeRetiredTokens();
  }, [isOnline]);
}
