import { canonicalFilter, type Category, type Settings } from '@opinion-spectrum/contract';

import { createDeviceStore } from '@/stores/device-store';
import { currentSession } from '@/stores/accounts/session';

type FilterState = {
  /** Empty means "All". */
  categories: Category[];
  /** Chosen on this device, and not yet copied to an account. */
  isOwn: boolean;
  /** The account that it was chosen under or taken from. Null for a guest. */
  userId: string | null;
};

export const useFilterStore = createDeviceStore<FilterState>('filter', {
  categories: [],
  isOwn: false,
  userId: null,
});

export function useFilter(): Category[] {
  return useFilterStore((state) => state.categories);
}

export function currentFilter(): Category[] {
  return useFilterStore.getState().categories;
}

export function chooseFilter(categories: readonly Category[]): void {
  const userId = currentSession()?.user.id ?? null;
  useFilterStore.setState({ categories: canonicalFilter(categories), isOwn: true, userId });
}

/** At sign-in, a guest's choice goes to the account. Any other filter gives way to the account's. */
export function attachFilter(userId: string, accountFilter: Category[]): void {
  useFilterStore.setState((state) => {
    if (state.userId === userId) return state;
    const isGuests = state.isOwn && state.userId === null;
    return isGuests ? { userId } : { categories: accountFilter, isOwn: false, userId };
  });
}

/** At sign-out the filter stays in use. A change not yet copied waits for its account's return. */
export function detachFilter(): void {
  useFilterStore.setState((state) => (state.isOwn ? state : { userId: null }));
}

export function markFilterCopied({ userId, categoriesFilter }: Settings): void {
  useFilterStore.setState((state) =>
    state.userId === userId && state.categories.join() === categoriesFilter.join()
      ? { isOwn: false }
      : state,
  );
}
