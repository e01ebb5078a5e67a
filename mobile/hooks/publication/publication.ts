import type { Publication } from '@opinion-spectrum/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { refreshTopics } from '@/hooks/topics/topic-queries';
import { accountApi, publicApi } from '@/lib/api/client';

/** Read anew for each visit, so that the form never starts from an old copy. */
export function usePublication(): UseQueryResult<Publication> {
  return useQuery({
    queryKey: ['publication'],
    gcTime: 0,
    networkMode: 'always',
    queryFn: ({ signal }) => publicApi('GET /publication', { signal }),
  });
}

export async function savePublication(body: Partial<Publication>): Promise<Publication> {
  const saved = await accountApi('PUT /editor/publication', { body });
  // The app takes its name from the overview.
  void refreshTopics();
  return saved;
}
