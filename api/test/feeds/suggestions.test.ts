import { DAY_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { REFRESH_EVERY_MS } from '../../src/storage/feeds/refreshes';
import { feedNewsroom } from '../support/feed-newsroom';
import { rss } from '../support/feed-site';

const { newsroom, editor, site, sources, addUrl, add, suggest, headlines } = await feedNewsroom();

test('a feed is read as it is added, and removing it removes its suggestions', async () => {
  const link = 'https://example.org/rents';
  const date = 'Tue, 02 Jan 2024 10:00:00 +0100';
  const source = await add('/one', [{ title: 'Cap rents', link, date, by: 'Opinion desk' }]);
  expect(source).toMatchObject({ title: 'The Example Courier', itemCount: 1, lastError: null });
  expect(await suggest('rent')).toEqual([
    {
      url: link,
      headline: 'Cap rents',
      publication: 'The Example Courier',
      byline: 'Opinion desk',
      excerpt: '',
      publishedAt: '2024-01-02T09:00:00.000Z',
    },
  ]);
  expect((await editor.delete(`/editor/sources/${source.id}`)).status).toBe(204);
  expect(await suggest()).toEqual([]);
  expect((await editor.delete(`/editor/sources/${source.id}`)).status).toBe(404);
});

test('adding a feed again, however it is pasted, keeps one entry', async () => {
  const first = await add('/twice', [{ title: 'A' }]);
  expect((await addUrl(` ${first.url.replace('http', 'HTTP')}#top `)).id).toBe(first.id);
  expect(await sources()).toHaveLength(1);
});

test.each([
  [site.serve('/page', '<!doctype html><title>Home</title>'), 'not a readable RSS'],
  [site.serve('/gone', '', {}, 410), 'HTTP 410'],
  ['mailto:desk@example.org', 'Enter a web address'],
])('%s is refused with its cause', async (url, cause) => {
  const { status, body } = await editor.post('/editor/sources', { url });
  expect(status).toBe(422);
  expect(body.error.fields.url).toContain(cause);
  expect(await sources()).toEqual([]);
});

test('only editors reach feeds and suggestions', async () => {
  const reader = await newsroom.reader();
  for (const path of ['/editor/sources', '/editor/suggestions']) {
    expect((await reader.get(path)).status).toBe(403);
    expect((await newsroom.guest.get(path)).status).toBe(401);
  }
  const url = site.serve('/unasked', rss([]));
  expect((await reader.post('/editor/sources', { url })).status).toBe(403);
  expect(site.requestsFor('/unasked')).toEqual([]);
});

test('ranking reads headline and snippet, and the newer article wins a tie', async () => {
  await add('/rank', [
    { title: 'Tariffs fail', date: '2024-01-01' },
    { title: 'Tariffs work', date: '2024-01-03' },
    { title: 'Mill towns', snippet: 'A steel tariff', date: '2023-01-01' },
    { title: 'U.S. café culture', date: '2024-01-02' },
  ]);
  expect(await headlines('Steel TARIFFS?')).toEqual(['Mill towns', 'Tariffs work', 'Tariffs fail']);
  expect(await headlines('cafes')).toEqual(['U.S. café culture']);
  expect(await headlines('US')).toEqual(['U.S. café culture']);
  expect(await headlines("'); --")).toEqual([]);
  expect(await headlines('  ')).toEqual([
    'Tariffs work',
    'U.S. café culture',
    'Tariffs fail',
    'Mill towns',
  ]);
  expect((await editor.get('/editor/suggestions?limit=1')).body.articles).toHaveLength(1);
  expect((await editor.get('/editor/suggestions?limit=201')).status).toBe(422);
});

const many = (count: number, title: string) =>
  Array.from({ length: count }, (_, index) => ({ title: `${title} ${index}` }));

test('a word is found in a feed that comes after the 10,000 articles counted', async () => {
  for (const feed of 'abcde') await add(`/counted-${feed}`, many(2000, `Steel ${feed}`));
  await add('/uncounted', [{ title: 'Zinc' }]);
  expect(await headlines('zinc')).toEqual(['Zinc']);
  expect((await headlines('steel zinc'))[0]).toBe('Zinc');
  expect(await headlines('copper')).toEqual([]);
}, 120_000);

test('among many articles, a common word fills the list only if rarer ones cannot', async () => {
  await add('/steel', [...many(1000, 'Steel'), { title: 'Steel prices' }, { title: 'Zinc' }]);
  await add('/prices', many(1100, 'Prices'));
  expect((await headlines('steel prices')).slice(0, 2)).toEqual([
    'Steel prices',
    expect.stringMatching(/^Steel \d/),
  ]);
  expect((await headlines('zinc prices')).slice(0, 2)).toEqual([
    'Zinc',
    expect.stringMatching(/prices/i),
  ]);
});

test('an article is suggested once, until its last feed is removed', async () => {
  const link = 'https://example.org/shared';
  const first = await add('/first', [
    { title: 'Shared', link },
    { title: 'Shared', link: `${link}/#comments` },
  ]);
  await add('/second', [{ title: 'Shared', link: `${link}?utm_source=second` }]);
  expect(await headlines('shared')).toEqual(['Shared']);
  await editor.delete(`/editor/sources/${first.id}`);
  expect(await headlines()).toEqual(['Shared']);
});

test('an article stays while it is listed, and for two weeks after', async () => {
  const old = { title: 'Still listed', date: '2020-01-01' };
  await add('/window', [old, { title: 'Dropped', date: '2021-01-01' }]);
  site.serve('/window', rss([old]));
  await newsroom.advance(13 * DAY_MS);
  expect(await headlines()).toEqual(['Dropped', 'Still listed']);
  await newsroom.advance(2 * DAY_MS);
  expect(await headlines()).toEqual(['Still listed']);
});

test('refreshes are conditional, and an unchanged feed keeps its articles', async () => {
  const validators = { etag: '"v1"', 'last-modified': 'Mon, 01 Jan 2024 00:00:00 GMT' };
  await addUrl(site.serve('/same', rss([{ title: 'Evergreen' }]), validators));
  site.serve('/same', '', {}, 304);
  await newsroom.runJobs();
  await suggest();
  expect(site.requestsFor('/same')).toHaveLength(1);

  await newsroom.advance(15 * DAY_MS);
  expect(site.requestsFor('/same')[1].headers).toMatchObject({
    'if-none-match': validators.etag,
    'if-modified-since': validators['last-modified'],
  });
  expect(await headlines()).toEqual(['Evergreen']);
  expect(await sources()).toMatchObject([{ itemCount: 1, lastError: null }]);
});

test('a dead feed shows its error, spoils nothing and can recover', async () => {
  await add('/a-dead', [{ title: 'Before', date: '2024-01-01' }]);
  await add('/b-alive', []);
  site.serve('/a-dead', '', {}, 503);
  site.serve('/b-alive', rss([{ title: 'After', date: '2024-01-02' }]));
  await newsroom.advance(REFRESH_EVERY_MS);
  expect(await sources()).toMatchObject([
    { lastError: expect.stringContaining('HTTP 503') },
    { lastError: null },
  ]);
  expect(await headlines()).toEqual(['After', 'Before']);

  site.serve('/a-dead', rss([]));
  await newsroom.advance(REFRESH_EVERY_MS);
  expect((await sources())[0].lastError).toBeNull();
});

test('a feed that is being read is left to its reader, and may be removed meanwhile', async () => {
  const { id } = await add('/slow', [{ title: 'Early' }]);
  let finish: (() => void) | undefined;
  site.handle('/slow', (_request, response) => {
    finish = () => response.end(rss([{ title: 'Late' }]));
  });
  const refreshing = newsroom.advance(REFRESH_EVERY_MS);
  await expect.poll(() => finish).toBeDefined();

  await newsroom.services.feedService.refresh(new AbortController().signal);
  expect(site.requestsFor('/slow')).toHaveLength(2);
  expect(await headlines()).toEqual(['Early']);

  await editor.delete(`/editor/sources/${id}`);
  finish!();
  await refreshing;
  expect(await headlines()).toEqual([]);
});

test('a read that a shutdown cuts short is made again at the next start', async () => {
  await add('/cut', []);
  site.handle('/cut', () => {});
  const refreshing = newsroom.advance(REFRESH_EVERY_MS);
  await expect.poll(() => site.requestsFor('/cut')).toHaveLength(2);
  site.serve('/cut', rss([{ title: 'Resumed' }]));
  await newsroom.restart();
  await refreshing;
  await expect.poll(headlines).toEqual(['Resumed']);
});
