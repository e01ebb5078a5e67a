import { MINUTE_MS } from '@opinion-spectrum/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountApi } from '@/lib/api/client';
import { sessionProvider } from '@/lib/api/session-provider';
import { removeCachedJson, saveJson } from '@/lib/platform/save-json';

const FILE_NAME = 'my-data.json';

export function useAccountExport(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const data = await accountApi('GET /me/export', { userId, timeout: MINUTE_MS });
      const isStillSignedIn = sessionProvider().current()?.user.id === userId;
      if (isStillSignedIn) await saveJson(FILE_NAME, JSON.stringify(data, null, 2));
    },
  });
}

/** The app's own copy of the file goes when its reader does. */
export function useExportErasure(): void {
  useEffect(() => sessionProvider().onUserChange(() => removeCachedJson(FILE_NAME)), []);
}
