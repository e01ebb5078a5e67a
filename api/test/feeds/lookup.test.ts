import { expect, test } from 'vitest';

import { succeeded } from '../support/client';
import { feedNewsroom } from '../support/feed-newsroom';
import { articlePage, homePage, rss } from '../support/feed-site';

const { newsroom, editor, site, add } = await feedNewsroom();

const lookUp = (url: string) => editor.post('/editor/articles/lookup', { url });
const linkedData = (data: object) =>
  `<script type="application/ld+json">${JSON.stringify(data)}</script>`;

test('a link that a feed lists is answered without asking its site', async () => {
  const link = site.serve('/listed', '', {}, 403);
  await add('/feed', [{ title: 'Cap rents', link, by: 'Housing desk', snippet: '<p>Now.</p>' }]);
  expect(await succeeded(lookUp(` ${link}/?utm_source=x#top `))).toEqual({
    url: link,
    headline: 'Cap rents',
    publication: 'The Example Courier',
    byline: 'Housing desk',
    excerpt: 'Now.',
    paywalled: false,
  });
  expect(site.requestsFor('/listed')).toEqual([]);
});

test('any other is read from the page that it leads to', async () => {
  const article = {
    '@type': 'OpinionNewsArticle',
    headline: 'Rent cap 2030: what to know',
    author: [{ '@id': '#desk' }, 'Ideas desk'],
    publisher: { name: 'Harbour &amp; Mill' },
    hasPart: { isAccessibleForFree: 'False' },
  };
  const head = linkedData({ '@graph': [article, { '@id': '#desk', name: 'Housing desk' }] });
  const url = site.serve('/rents', articlePage(head));
  expect(await succeeded(lookUp(site.redirect('/short', url)))).toEqual({
    url,
    headline: 'Rents must fall',
    publication: 'Harbour & Mill',
    byline: 'Housing desk, Ideas desk',
    excerpt: 'Tenants pay half of their wages.',
    paywalled: true,
  });
});

test.each([
  [
    'Open Graph tags, and broken JSON-LD',
    articlePage(
      `<script type="application/ld+json">{</script><meta property="og:type" content="article">
      <meta property="og:site_name" content="Harbour Post"><meta name="author" content="By Housing desk">
      <meta property="og:title" content="Rents must fall | Harbour Post">`,
      '<h1><a href="/">The Post</a></h1>',
    ),
    { publication: 'Harbour Post', byline: 'Housing desk' },
  ],
  [
    'a heading that is not its headline',
    articlePage(
      linkedData({ '@type': 'Article', headline: 'Rents must fall' }),
      '<h1>Opinion</h1>',
    ),
    { byline: null },
  ],
  [
    'no html, head or body tag',
    '<!doctype html><title>Rents</title><article><h1>Rents must fall</h1><p>Now.</p></article>',
    { publication: '127.0.0.1' },
  ],
])('a page with %s', async (_name, page, expected) => {
  expect(await succeeded(lookUp(site.serve('/page', page)))).toMatchObject({
    headline: 'Rents must fall',
    paywalled: false,
    ...expected,
  });
});

test.each([
  ['does not let this server read it', site.serve('/refuses', articlePage(''), {}, 403)],
  ['not look like an article', site.serve('/', homePage())],
  ['not look like an article', site.serve('/wall', '<html><title>Just a moment</title></html>')],
  ['not look like an article', site.serve('/paper.pdf', Buffer.from('%PDF-1.7\0\xff', 'latin1'))],
  ['not look like an article', site.serve('/blank', '')],
  ['not look like an article', site.serve('/rss', rss([{ title: 'A' }]))],
  [
    'encoding is wrong',
    site.serve('/latin', Buffer.from(articlePage('', '<h1>Café</h1>'), 'latin1')),
  ],
  ['larger than 5 MB', site.serve('/big', Buffer.alloc(6 * 2 ** 20))],
  ['took more than 10 seconds', site.handle('/hangs', () => {})],
  ['Enter a web address', 'mailto:desk@example.org'],
])('a lookup is refused: %s (%#)', async (cause, url) => {
  const { status, body } = await lookUp(url);
  expect([status, body.error?.fields?.url]).toEqual([422, expect.stringContaining(cause)]);
});

test('a private address is not read unless it is listed', async () => {
  await newsroom.restart({ FEED_PRIVATE_HOSTS: '' });
  const { body } = await lookUp(site.serve('/private', articlePage('')));
  expect(body.error.fields.url).toContain('private network');
  expect(site.requestsFor('/private')).toEqual([]);
});
