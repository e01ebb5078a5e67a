import type { FlagReason } from '@opinion-spectrum/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshTopics } from '@/hooks/topics/topic-queries';
import { addressProven } from '@/lib/accounts/account-events';
import { hasStatus, needsAddressProof } from '@/lib/api/api-error';
import { accountApi } from '@/lib/api/client';

/** A flag that waits for the address to be proven is sent again as soon as it is. */
export function useFlag(id: string): UseMutationResult<void, Error, FlagReason> {
  const flag = useMutation({
    mutationFn: (reason: FlagReason) =>
      accountApi('PUT /opinions/:id/flag', { params: { id }, body: { reason } }),
    onError: (error) => {
      if (hasStatus(error, 404)) void refreshTopics();
    },
  });
  const { mutate } = flag;
  const waiting = needsAddressProof(flag.error) ? flag.variables : undefined;
  useEffect(() => waiting && addressProven.add(() => mutate(waiting)), [mutate, waiting]);
  return flag;
}
