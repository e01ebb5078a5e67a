import { DAY_MS, HOUR_MS } from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { REFRESH_EVERY_MS } from '../../src/storage/feeds/refreshes';
import { feedNewsroom } from '../support/feed-newsroom';
import { rss } from '../support/feed-site';

const { newsroom, site, sources, addUrl, add, headlines } = await feedNewsroom();

const query = async (text: string) =>
  (await newsroom.services.storage.db.execute<any>(sql.raw(text))).rows;
const pieces = Array.from({ length: 450 }, (_, index) => ({ title: `Piece ${index}` }));

test('a refresh writes only the articles that changed', async () => {
  const versions = () => query('select headline, xmin::text || identity as version from articles');
  await add('/busy', pieces);
  const before = new Set((await versions()).map(({ version }) => version));
  const edited = { ...pieces[1], snippet: 'Corrected' };
  site.serve('/busy', rss([{ title: 'New' }, edited, ...pieces.slice(2)]));
  await newsroom.advance(REFRESH_EVERY_MS);

  const written = (await versions()).filter(({ version }) => !before.has(version));
  expect(written.map(({ headline }) => headline).sort()).toEqual(['New', 'Piece 0', 'Piece 1']);
  expect(await headlines('corrected')).toEqual(['Piece 1']);
});

test('a week of unchanged feeds takes no more room', async () => {
  const archive = pieces.map((piece) => ({ ...piece, date: '2020-01-01' }));
  await add('/same-bytes', archive);
  await addUrl(site.serve('/not-modified', rss(archive), { etag: '"1"' }));
  site.serve('/not-modified', '', {}, 304);
  const sizes = async () =>
    (
      await query(`select pg_total_relation_size('sources')::int as feeds,
      (pg_relation_size('articles') + pg_relation_size('articles_by_identity'))::int as articles`)
    )[0];

  const before = await sizes();
  const rounds = (7 * DAY_MS) / REFRESH_EVERY_MS;
  // Only this job runs, which keeps the test short.
  await newsroom.stopJobs();
  for (let round = 0; round < rounds; round++) {
    await newsroom.advance(REFRESH_EVERY_MS);
    await newsroom.services.feedService.refresh(new AbortController().signal);
  }
  await newsroom.restart();
  expect(site.requestsFor('/not-modified')).toHaveLength(rounds + 1);
  const after = await sizes();
  expect(after.articles).toBeLessThanOrEqual(before.articles);
  // Each feed's own row notes when it was last checked.
  expect(after.feeds - before.feeds).toBeLessThanOrEqual(128 * 1024);
}, 180_000);

test.each([
  [429, () => '86400'],
  [503, () => new Date(newsroom.now().getTime() + DAY_MS).toUTCString()],
])('a feed that answers %i is not read before its Retry-After', async (status, retryAfter) => {
  const path = `/wait-${status}`;
  const { url } = await add(path, []);
  site.serve(path, '', { 'retry-after': retryAfter() }, status);
  await newsroom.advance(REFRESH_EVERY_MS);
  site.serve(path, rss([]));
  await newsroom.advance(22 * HOUR_MS);
  expect(await addUrl(url)).toMatchObject({ lastError: expect.stringContaining(`${status}`) });
  expect(site.requestsFor(path)).toHaveLength(2);
  await newsroom.advance(2 * HOUR_MS);
  expect(await sources()).toMatchObject([{ lastError: null }]);
});

test("a dead feed's articles go after two weeks, and return with it", async () => {
  const feed = rss([{ title: 'Evergreen' }]);
  await addUrl(site.serve('/dead', feed));
  site.serve('/dead', '', {}, 500);
  await newsroom.advance(15 * DAY_MS);
  expect(await headlines()).toEqual([]);
  site.serve('/dead', feed);
  await newsroom.advance(REFRESH_EVERY_MS);
  expect(await headlines()).toEqual(['Evergreen']);
});

test('a wrong encoding shows on the feed until its header mends it', async () => {
  const bytes = Buffer.from(rss([{ title: 'Café' }]), 'latin1');
  await addUrl(site.serve('/latin', bytes));
  await newsroom.advance(REFRESH_EVERY_MS);
  expect((await sources())[0].lastError).toContain('encoding is wrong');
  site.serve('/latin', bytes, { 'content-type': 'text/xml; charset=iso-8859-1' });
  await newsroom.advance(REFRESH_EVERY_MS);
  expect(await headlines()).toEqual(['Café']);
});
