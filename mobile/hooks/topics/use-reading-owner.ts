import { useEffect } from 'react';

import { accountDeleted } from '@/lib/accounts/account-events';
import { adoptGuestReadings, forgetReadingsOf } from '@/stores/topics/reading-progress';
import { useUser } from '@/stores/accounts/session';

/** Keeps reading marks with their account, from sign-in until it is deleted. */
export function useReadingOwner(): void {
  const userId = useUser()?.id;
  useEffect(() => {
    if (userId) adoptGuestReadings(userId);
  }, [userId]);
  useEffect(() => accountDeleted.add(forgetReadingsOf), []);
}
