import { useEffect } from 'react';

import { accountDeleted } from '@/lib/accounts/account-events';
import { useUser } from '@/stores/accounts/session';
import { forgetWorkOf, type UnsavedWork, useUnsavedWorkStore } from '@/stores/editor/unsaved-work';

export function useUnsavedWork(): UnsavedWork[] {
  const editorId = useUser()?.id;
  return useUnsavedWorkStore((state) => state.works).filter((work) => work.editorId === editorId);
}

/** Unsaved work outlasts signing out, but not the account. */
export function useUnsavedWorkErasure(): void {
  useEffect(() => accountDeleted.add(forgetWorkOf), []);
}
