import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountDeleted } from '@/lib/accounts/account-events';
import { accountApi } from '@/lib/api/client';
import { writeAndVerify } from '@/lib/api/write-outcome';
import { TAP_PREFIX } from '@/lib/reactions/tap-queue';
import { clearDevice } from '@/stores/device-store';
import { showMessage } from '@/stores/ui/messages';

/** These may hold other accounts' unsent work. Their owners erase the deleted account's share. */
const SHARED_BY_ACCOUNTS = [TAP_PREFIX, 'unsaved-work', 'reading-progress', 'retired-tokens'];

export function useAccountDeletion(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      writeAndVerify(
        () => accountApi('DELETE /me', { userId }),
        // If the account is gone, the server's refusal says so, and the client calls `accountDeleted`.
        () => accountApi('GET /me', { userId }).then(() => undefined),
      ),
    onSuccess: () => void accountDeleted.call(userId),
  });
}

/** Clears the device once its account is known to be deleted, whether here or on another device. */
export function useDeviceErasure(): void {
  useEffect(
    () =>
      accountDeleted.add(() => {
        clearDevice(SHARED_BY_ACCOUNTS);
        showMessage('Your account has been deleted.');
      }),
    [],
  );
}
