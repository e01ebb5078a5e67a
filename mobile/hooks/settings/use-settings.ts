import type { Settings, SettingsChange } from '@opinion-spectrum/contract';
import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useCurrentQuery } from '@/hooks/ui/use-current-query';
import { accountApi } from '@/lib/api/client';
import { accountKey, KEEP_ON_DEVICE, queryClient } from '@/lib/api/query-client';
import { writeAndVerify } from '@/lib/api/write-outcome';
import { useUser } from '@/stores/accounts/session';

function settingsQuery(userId: string | undefined): UseQueryOptions<Settings> {
  return {
    ...KEEP_ON_DEVICE,
    queryKey: accountKey(userId, 'settings'),
    queryFn: ({ signal }) => accountApi('GET /settings', { signal, userId }),
    enabled: userId !== undefined,
    staleTime: 0,
  };
}

/** The account's settings, for work in the background. The query is idle for a guest. */
export function useSettings(): UseQueryResult<Settings> {
  return useQuery(settingsQuery(useUser()?.id));
}

type ShownSettings = { settings?: Settings; error: Error | null; retry: () => void };

/** The settings with unanswered changes laid over them: a switch moves at once, and back if refused. */
export function useShownSettings(): ShownSettings {
  const { data, error, refetch } = useCurrentQuery(settingsQuery(useUser()?.id));
  const changes = useMutationState({
    filters: { mutationKey: ['settings'], status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const settings = data && Object.assign({ ...data }, ...changes);
  return { settings, error, retry: () => void refetch() };
}

export function holdsChange(settings: Settings, change: SettingsChange): boolean {
  return JSON.stringify({ ...settings, ...change }) === JSON.stringify(settings);
}

/** Every write answers with the whole settings. They run in turn, so the last answer is the truth. */
function useSettingsWrite<Body>(
  name: string,
  write: (options: { body: Body; userId?: string }) => Promise<Settings>,
  isDone: (settings: Settings, body: Body) => boolean,
): UseMutationResult<Settings, Error, Body> {
  const userId = useUser()?.id;
  return useMutation({
    mutationKey: [name],
    scope: { id: 'settings' },
    mutationFn: (body: Body) =>
      writeAndVerify(
        () => write({ body, userId }),
        async () => {
          const settings = await accountApi('GET /settings', { userId });
          return isDone(settings, body) ? settings : undefined;
        },
      ),
    onSuccess: async (settings) => {
      const queryKey = accountKey(settings.userId, 'settings');
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
  });
}

export type SettingsMutation = UseMutationResult<Settings, Error, SettingsChange>;

export function useChangeSettings(): SettingsMutation {
  return useSettingsWrite(
    'settings',
    (options) => accountApi('PUT /settings', options),
    holdsChange,
  );
}

export function useConfirmNewsletter(): UseMutationResult<Settings, Error, { code: string }> {
  return useSettingsWrite(
    'newsletter',
    (options) => accountApi('POST /newsletter/confirm', options),
    (settings) => settings.newsletterConfirmedAt !== null,
  );
}

export function useResendNewsletterCode(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => accountApi('POST /newsletter/resend') });
}
