import { SECOND_MS } from '@opinion-spectrum/contract';
import { dehydrate, type DehydratedState, hydrate, type Query } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { deviceStorage } from '@/lib/device/device-storage';
import { belongsToAnother, queryClient } from './query-client';
import { sessionProvider } from './session-provider';

const STORAGE_NAME = 'queries';
const SAVE_DELAY_MS = SECOND_MS / 4;

/** Android reads at most 2 MB from one key, and a character takes up to three bytes. */
export const MOST_SAVED = { characters: 600_000, queries: 500 };

function isAllowed(query: Query): boolean {
  return (
    query.meta?.persist === true &&
    query.state.data !== undefined &&
    !belongsToAnother(query.queryKey, sessionProvider().current()?.user.id)
  );
}

/** Saves the freshest answers that fit. The rest leave memory too, unless a screen shows them. */
export function saveQueries(): void {
  const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: isAllowed });
  queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const kept: string[] = [];
  let room = MOST_SAVED.characters;
  for (const { queryHash, queryKey, state, ...rest } of queries) {
    // The last good answer is kept even when the refresh after it failed.
    const settled = { ...state, status: 'success', error: null, fetchFailureReason: null };
    const entry = JSON.stringify({ ...rest, queryHash, queryKey, state: settled });
    if (entry.length < room && kept.length < MOST_SAVED.queries) {
      kept.push(entry);
      room -= entry.length + 1;
    } else {
      queryClient.removeQueries({ queryKey, exact: true, type: 'inactive' });
    }
  }
  deviceStorage.setItem(STORAGE_NAME, `[${kept.join()}]`);
}

function dropOtherAccounts(): void {
  const userId = sessionProvider().current()?.user.id;
  queryClient.removeQueries({ predicate: ({ queryKey }) => belongsToAnother(queryKey, userId) });
}

export function restoreQueries(): void {
  try {
    const queries: DehydratedState['queries'] = JSON.parse(
      deviceStorage.getItem(STORAGE_NAME) ?? '[]',
    );
    hydrate(queryClient, { queries }, { defaultOptions: { queries: { gcTime: Infinity } } });
  } catch {
    deviceStorage.removeItem(STORAGE_NAME);
  }
  dropOtherAccounts();
}

export function keepSavingQueries(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveNow(): void {
    clearTimeout(timer);
    timer = undefined;
    saveQueries();
  }

  const stopWatchingCache = queryClient.getQueryCache().subscribe((event) => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && event.query.meta?.persist) timer ??= setTimeout(saveNow, SAVE_DELAY_MS);
  });
  const stopWatchingUser = sessionProvider().onUserChange(() => {
    dropOtherAccounts();
    saveNow();
  });
  const appState = AppState.addEventListener('change', () => timer && saveNow());

  return () => {
    clearTimeout(timer);
    stopWatchingCache();
    stopWatchingUser();
    appState.remove();
  };
}
