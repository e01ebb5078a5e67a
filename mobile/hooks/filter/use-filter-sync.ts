import { useEffect } from 'react';

import { useChangeSettings, useSettings } from '@/hooks/settings/use-settings';
import {
  attachFilter,
  detachFilter,
  markFilterCopied,
  useFilterStore,
} from '@/stores/filter/filter';
import { useUser } from '@/stores/accounts/session';

/** Signing in takes the account's filter, and a change on this device is copied to the account. */
export function useFilterSync(): void {
  const { categories, isOwn, userId: owner } = useFilterStore();
  const userId = useUser()?.id;
  const { data: settings, dataUpdatedAt } = useSettings();
  const { mutateAsync } = useChangeSettings();

  useEffect(() => {
    if (settings) attachFilter(settings.userId, settings.categoriesFilter);
    else if (!userId) detachFilter();
  }, [settings, userId]);

  // A copy that failed is tried again whenever the settings are next read, as on reconnecting.
  const needsCopy = isOwn && owner === userId;
  useEffect(() => {
    if (!needsCopy) return;
    mutateAsync({ categoriesFilter: categories }).then(markFilterCopied, () => undefined);
  }, [needsCopy, categories, dataUpdatedAt, mutateAsync]);
}
