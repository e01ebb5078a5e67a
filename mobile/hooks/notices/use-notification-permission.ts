import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/query-client';
import { push } from '@/lib/push';
import { readPermission } from '@/lib/push/permission';
import type { Permission } from '@/lib/push/push-provider';

const PERMISSION_KEY = ['notification-permission'];

/** Read again whenever the app returns to the front, as it does from the system's settings. */
export function useNotificationPermission(): Permission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: readPermission,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export async function askForPermission(): Promise<void> {
  queryClient.setQueryData(PERMISSION_KEY, await push.requestPermission());
}
