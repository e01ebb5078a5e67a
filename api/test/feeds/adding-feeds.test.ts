import { expect, test } from 'vitest';

import { succeeded } from '../support/client';
import { feedNewsroom } from '../support/feed-newsroom';
import { homePage, openFeedSite, opml, rss } from '../support/feed-site';

const { newsroom, editor, site, sources, addUrl, add, suggest } = await feedNewsroom();

const refusalOf = async (url: string) =>
  (await editor.post('/editor/sources', { url })).body.error.fields.url;
const importFile = (file: string) =>
  editor.post('/editor/sources/opml', file, { 'content-type': 'text/x-opml' });

test("a site's address adds the first readable feed that it names, and only once", async () => {
  const url = site.serve('/blog/feed?a=1&b=2', rss([{ title: 'Cap rents' }]));
  site.serve('/comments/feed', rss([{ title: 'First!' }]));
  const home = site.serve('/', homePage('/comments/feed', '/missing', 'blog/feed?a=1&amp;b=2'));
  expect(await addUrl(home)).toMatchObject({ url, itemCount: 1, alreadyListed: false });
  for (const again of [home, url, site.redirect('/rss', url)]) {
    expect(await addUrl(again)).toMatchObject({ url, alreadyListed: true });
  }
  expect(await sources()).toHaveLength(1);
});

test("a section's page adds the section's feed, however its tags are written", async () => {
  const url = site.serve('/opinion/feed', rss([]));
  const page = `<HTML><HEAD><BASE HREF="/opinion/"><link rel=alternate type=application/rss+xml href=/all>
    <LINK REL="Alternate" TYPE="application/atom+xml" HREF="feed"></HEAD></HTML>`;
  site.serve('/all', rss([]));
  expect(await addUrl(site.serve('/opinion', page))).toMatchObject({ url });
});

test('a feed that a page names is under the same guard', async () => {
  const page = site.serve('/names-private', homePage(site.serve('/inner', rss([]))));
  await newsroom.restart({ FEED_PRIVATE_HOSTS: 'localhost' });
  expect(await refusalOf(page.replace('127.0.0.1', 'localhost'))).toMatch(/names.*private network/);
  expect(site.requestsFor('/inner')).toEqual([]);
  await newsroom.restart({ FEED_PRIVATE_HOSTS: '127.0.0.1' });
});

test('a failed connection is explained in plain words', async () => {
  const closed = await openFeedSite();
  closed.close();
  expect(await refusalOf(closed.serve('/', ''))).toContain('The site refused the connection.');
  const cut = site.handle('/cut', (request) => request.destroy());
  expect(await refusalOf(cut)).toContain('closed the connection');
  expect(await refusalOf(cut.replace('http:', 'https:'))).toContain('no secure connection');
  expect(await refusalOf(site.serve('/empty', ''))).toContain('not a readable RSS');
});

test("a feed's name is its articles' publication, until it is taken away", async () => {
  const { id, url } = await add('/named', [{ title: 'Cap rents' }], ' Harbour Post ');
  expect(await addUrl(url)).toMatchObject({ title: 'Harbour Post', name: 'Harbour Post' });
  expect(await suggest()).toMatchObject([{ publication: 'Harbour Post' }]);
  await succeeded(editor.put(`/editor/sources/${id}`, { name: '' }));
  expect(await sources()).toMatchObject([{ title: 'The Example Courier', name: null }]);
  expect(await suggest()).toMatchObject([{ publication: 'The Example Courier' }]);
});

test("an OPML file's feeds are added under their names, and the rest is accounted for", async () => {
  const listed = await add('/listed', []);
  const url = site.serve('/mill?a=1&b=2', rss([{ title: 'Build more' }]));
  const file =
    opml(`<outline text="Folder"><outline text="Mill &amp; Review" xmlUrl="${url}"/></outline>
    <outline title="Twice" xmlurl=" feed:${url} "/><outline xmlUrl="${listed.url}/"/>
    <outline text="Local" xmlUrl="mailto:desk@example.org"/>`);
  expect(await succeeded(importFile(file))).toEqual({
    added: 1,
    alreadyListed: 2,
    skipped: ['mailto:desk@example.org'],
  });
  await newsroom.runJobs();
  expect(await suggest()).toMatchObject([{ headline: 'Build more', publication: 'Mill & Review' }]);
});

const tooMany = Array.from(
  { length: 103 },
  (_, n) => `<outline xmlUrl="${site.serve(`/${n}`, '')}"/>`,
);
test.each([
  ['not an OPML file', rss([])],
  ['lists no feed', opml('<outline text="Shopping list"/>')],
  ['has 103 feeds', opml(tooMany.join(''))],
])('a file is refused whole: %s', async (cause, file) => {
  const { status, body } = await importFile(file);
  expect([status, body.error.message]).toEqual([422, expect.stringContaining(cause)]);
  expect(await sources()).toEqual([]);
});
