import { expect, test } from 'vitest';

import { STARTER_FEEDS } from '../../src/ingest/starter-feeds';
import { succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

// These are real sites, which no test may request. This server has a database of its own, and its
// jobs are stopped before the feeds are added.
const newsroom = await sharedNewsroom();
const editor = await newsroom.editor();
await newsroom.stopJobs();

test('the starter list is stored once, unread, and the refresh job is signalled', async () => {
  let signals = 0;
  newsroom.services.storage.watch('sources', () => (signals += 1));
  const { sources } = await succeeded(editor.post('/editor/sources/starter'));

  expect(signals).toBe(1);
  expect(sources.map(({ url }) => url).sort()).toEqual(
    STARTER_FEEDS.map(({ url }) => new URL(url).href).sort(),
  );
  expect(sources.filter(({ checkedAt }) => checkedAt)).toEqual([]);
  expect(await succeeded(editor.post('/editor/sources/starter'))).toEqual({ sources });
});
