import type { Results } from '@opinion-spectrum/contract';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentQuery } from '@/hooks/ui/use-current-query';
import { accountApi } from '@/lib/api/client';
import { accountKey, queryClient } from '@/lib/api/query-client';
import { useUser } from '@/stores/accounts/session';

/** Flags that this has shown stop being new in the editor's list. */
export function useResults(id: string): UseQueryResult<Results> {
  const userId = useUser()?.id;
  const results = useCurrentQuery({
    queryKey: accountKey(userId, 'editor', 'results', id),
    queryFn: ({ signal }) =>
      accountApi('GET /editor/topics/:id/results', { params: { id }, signal }),
    enabled: userId !== undefined,
  });

  const { mutate: markSeen } = useMutation({
    mutationFn: (upTo: string) =>
      accountApi('PUT /editor/topics/:id/flags-seen', { params: { id }, body: { upTo } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: accountKey(userId, 'editor', 'list') }),
  });
  const lastFlaggedAt = results.data?.lastFlaggedAt;
  useEffect(() => {
    if (lastFlaggedAt) markSeen(lastFlaggedAt);
  }, [lastFlaggedAt, markSeen]);
  return results;
}
