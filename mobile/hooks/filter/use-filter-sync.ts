import { useEffect, useEffectEvent } from 'react';

import { followAccountFilter, useFilterStore } from '@/stores/filter';

import { useIsOnline } from '@/hooks/ui/use-is-online';
import { useChangeSettings, useSettings } from '@/hooks/settings/use-settings';

/** The device's own filter wins, and is copied to the account. A device without one takes the account's. */
export function useFilterSync(): void {
  const { categories, isOwn } = useFilterStore();
  const { data: settings } = useSettings();
  const { mutate, isPending } = useChangeSettings();
  const isOnline = useIsOnline();
  const accountFilter = settings?.categoriesFilter;

  useEffect(() => followAccountFilter(accountFilter ?? []), [accountFilter]);

  const copyToAccount = useEffectEvent(() => {
    // While an earlier copy is on its way, the account's filter is not yet what it will be.
    const mayDiffer = isPending || accountFilter?.join() !== categories.join();
    if (mayDiffer) mutate({ categoriesFilter: categories });
  });
  const userId = settings?.userId;
  useEffect(() => {
    if (isOwn && userId && isOnline) copyToAccount();
  }, [accountFilter, categories, isOnline, isOwn, userId]);
}
