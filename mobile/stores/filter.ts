import { canonicalFilter, type Category } from '@opinion-spectrum/contract';

import { createDeviceStore } from './device-store';

type FilterState = {
  /** Empty means "All". */
  categories: Category[];
  /** False until the reader chooses on this device. Until then it follows the account. */
  isOwn: boolean;
};

export const useFilterStore = createDeviceStore<FilterState>('filter', {
  categories: [],
  isOwn: false,
});

export function useFilter(): Category[] {
  return useFilterStore((state) => state.categories);
}

export function currentFilter(): Category[] {
  return useFilterStore.getState().categories;
}

export function chooseFilter(categories: readonly Category[]): void {
  useFilterStore.setState({ categories: canonicalFilter(categories), isOwn: true });
}

export function followAccountFilter(categories: Category[]): void {
  useFilterStore.setState((state) =>
    state.isOwn || state.categories.join() === categories.join() ? state : { categories },
  );
}
