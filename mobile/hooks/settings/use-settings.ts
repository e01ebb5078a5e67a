import type { Settings, SettingsChange } from '@opinion-spectrum/contract';
import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { accountApi } from '@/lib/api/client';
import { accountKey, KEEP_ON_DEVICE, queryClient } from '@/lib/api/query-client';
import { useUser } from '@/stores/session';

/** The account's settings. The query is idle for a guest. */
export function useSettings(): UseQueryResult<Settings> {
  const userId = useUser()?.id;
  return useQuery({
    ...KEEP_ON_DEVICE,
    queryKey: accountKey(userId, 'settings'),
    queryFn: ({ signal }) => accountApi.get<Settings>('/settings', { signal, userId }),
    enabled: userId !== undefined,
  });
}

type ShownSettings = { settings?: Settings; error: Error | null; retry: () => void };

/** The settings with unanswered changes laid over them: a switch moves at once, and back if refused. */
export function useShownSettings(): ShownSettings {
  const { data, error, refetch } = useSettings();
  const changes = useMutationState({
    filters: { mutationKey: ['/settings'], status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const settings = data && Object.assign({ ...data }, ...changes);
  return { settings, error, retry: () => void refetch() };
}

/** Every write answers with the whole settings. They run in turn, so the last answer is the truth. */
function useSettingsWrite<Body>(
  method: 'put' | 'post',
  path: string,
): UseMutationResult<Settings, Error, Body> {
  const userId = useUser()?.id;
  return useMutation({
    mutationKey: [path],
    scope: { id: 'settings' },
    mutationFn: (body: Body) => accountApi[method]<Settings>(path, body, { userId }),
    onSuccess: async (settings) => {
      const queryKey = accountKey(settings.userId, 'settings');
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
  });
}

export function useChangeSettings(): UseMutationResult<Settings, Error, SettingsChange> {
  return useSettingsWrite('put', '/settings');
}

export function useConfirmNewsletter(): UseMutationResult<Settings, Error, { code: string }> {
  return useSettingsWrite('post', '/newsletter/confirm');
}

export function useResendNewsletterCode(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => accountApi.post('/newsletter/resend') });
}
