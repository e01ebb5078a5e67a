import { DAY_MS } from '@opinion-spectrum/contract';

import { signInAs } from '@/test/server';

import { deviceStorage } from '@/lib/device/device-storage';
import { accountKey, KEEP_ON_DEVICE, queryClient } from './query-client';
import { keepSavingQueries, MOST_SAVED, restoreQueries, saveQueries } from './query-persistence';

async function keep(queryKey, data, updatedAt = Date.now()) {
  await queryClient.fetchQuery({ ...KEEP_ON_DEVICE, queryKey, queryFn: () => data });
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

function restart() {
  saveQueries();
  queryClient.clear();
  restoreQueries();
}

test('only what opted in is saved, and it outlasts months, restarts and a failed refresh', async () => {
  await keep(['kept'], 'old', Date.now() - 90 * DAY_MS);
  await queryClient.prefetchQuery({
    ...KEEP_ON_DEVICE,
    queryKey: ['kept'],
    queryFn: () => Promise.reject(new Error()),
  });
  queryClient.setQueryData(['search', 'private term'], 'results');
  restart();
  restart();
  expect(queryClient.getQueryState(['kept'])).toMatchObject({ data: 'old', status: 'success' });
  expect(deviceStorage.getItem('queries')).not.toContain('private term');
});

test('past the limit, the stalest answers leave the disk and memory', async () => {
  for (const age of [1, 2, 3])
    await keep([age], 'x'.repeat(MOST_SAVED.characters * 0.4), 1000 - age);
  saveQueries();
  expect(deviceStorage.getItem('queries')!.length).toBeLessThan(MOST_SAVED.characters);
  expect([1, 2, 3].filter((age) => queryClient.getQueryData([age]))).toEqual([1, 2]);
});

test("one account's answers are gone as soon as another signs in", async () => {
  const stop = keepSavingQueries();
  const key = accountKey(signInAs('reader', 'one').id, 'reactions');
  await keep(key, 'strong_oppose');
  restart();
  expect(queryClient.getQueryData(key)).toBe('strong_oppose');

  signInAs('reader', 'two');
  expect(queryClient.getQueryData(key)).toBeUndefined();
  expect(deviceStorage.getItem('queries')).not.toContain('strong_oppose');
  stop();
});

test('a damaged cache is dropped', () => {
  deviceStorage.setItem('queries', '[{"cut');
  restoreQueries();
  expect(deviceStorage.getItem('queries')).toBeNull();
});
