import { MINUTE_MS, type Problem } from '@opinion-spectrum/contract';
import { useQuery } from '@tanstack/react-query';

import { accountApi } from '@/lib/api/client';

import { useEditorQuery } from './editor-topics';

export function useProblems(): Problem[] {
  const { data } = useQuery({
    ...useEditorQuery(true, 'status'),
    queryFn: ({ signal }) => accountApi('GET /editor/status', { signal }),
    refetchInterval: MINUTE_MS,
  });
  return data?.problems ?? [];
}
