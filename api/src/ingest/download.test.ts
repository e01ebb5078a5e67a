import { gzipSync } from 'node:zlib';

import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { openFeedSite } from '../../test/support/feed-site';
import { download } from './download';
import { textOf } from './web-file';

const site = await openFeedSite();
afterAll(site.close);
afterEach(() => vi.unstubAllEnvs());

const get = (url: string, options = {}) =>
  download(new URL(url), {
    privateHosts: ['127.0.0.1'],
    signal: new AbortController().signal,
    ...options,
  });

test.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.0.0.1', '[::ffff:127.0.0.1]'])(
  'loopback spelled %s is refused before any request',
  async (host) => {
    site.serve('/private', 'secret');
    await expect(get(`http://${host}:${site.port}/private`, { privateHosts: [] })).rejects.toThrow(
      'FEED_PRIVATE_HOSTS',
    );
    expect(site.requestsFor('/private')).toEqual([]);
  },
);

test('a listed name is read, but cannot redirect to a private address that is not listed', async () => {
  const options = { privateHosts: ['localhost'] };
  site.redirect('/hop', site.serve('/inner', 'feed'));
  await expect(get(`http://localhost:${site.port}/hop`, options)).rejects.toThrow('private');
  expect(site.requestsFor('/hop')).toHaveLength(1);
  expect(site.requestsFor('/inner')).toEqual([]);
  expect((await get(`http://localhost:${site.port}/inner`, options)).bytes.toString()).toBe('feed');
});

test('a proxy named in the environment is not used', async () => {
  const proxy = await openFeedSite();
  for (const name of ['http_proxy', 'HTTP_PROXY'])
    vi.stubEnv(name, `http://127.0.0.1:${proxy.port}`);
  for (const name of ['no_proxy', 'NO_PROXY']) vi.stubEnv(name, '');
  const url = site.serve('/direct', 'feed');
  expect((await get(url)).bytes.toString()).toBe('feed');
  expect(proxy.requestsFor(url)).toEqual([]);
  proxy.close();
});

test('five redirects are followed and a sixth is not', async () => {
  const end = site.serve('/0', 'feed');
  const starts = [1, 2, 3, 4, 5, 6].map((hop) => site.redirect(`/${hop}`, `/${hop - 1}`));
  expect((await get(starts[4])).url).toBe(end);
  await expect(get(starts[5])).rejects.toThrow('more than 5 times');
});

test('a redirect must stay on the web', async () => {
  await expect(get(site.redirect('/away', 'data:text/xml,x'))).rejects.toThrow('not on the web');
});

test('the size limit counts bytes after decompression', async () => {
  const zipped = (bytes: number) =>
    site.serve('/big', gzipSync(Buffer.alloc(bytes, 'a')), { 'content-encoding': 'gzip' });
  expect((await get(zipped(5 * 2 ** 20))).bytes.toString()).toHaveLength(5 * 2 ** 20);
  await expect(get(zipped(5 * 2 ** 20 + 1))).rejects.toThrow('larger than 5 MB');
});

test('a body that never ends meets the time limit', async () => {
  const url = site.handle('/endless', (_request, response) => response.write('<rss>'));
  await expect(get(url, { timeLimitMs: 200 })).rejects.toThrow('took more than');
});

test.each([
  ['header', '', { 'content-type': 'text/xml; charset="ISO-8859-1"' }],
  ['declaration', '<?xml version="1.0" encoding="ISO-8859-1"?>', {}],
])('the encoding comes from the %s', async (_name, declaration, headers) => {
  const url = site.serve('/latin', Buffer.from(`${declaration}<t>Café</t>`, 'latin1'), headers);
  expect(textOf(await get(url))).toContain('Café');
});
