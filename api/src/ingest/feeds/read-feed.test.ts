import { expect, test } from 'vitest';

import { rss } from '../../../test/support/feed-site';
import { readFeed } from './read-feed';
import { requireAddress } from '../web-address';

const url = 'https://example.org/blog/feed';
const read = (text: string) => readFeed({ url, bytes: Buffer.from(text) });
const inRss = (item: string) =>
  `<rss version="2.0" xmlns:feedburner="http://rssnamespace.org/feedburner/ext/1.0"><channel><title>Desk</title><item><title>A</title>${item}</item></channel></rss>`;

test('markup and entities become plain text', () => {
  const title =
    '<h1>Tax &amp; <em>spend</em></h1><script>x()</script>\n<img src="a"> 1 < 2&#8217;s';
  expect(
    read(rss([{ title, by: '<a href="/desk">Opinion&nbsp;desk</a>' }])).articles,
  ).toMatchObject([{ headline: 'Tax & spend 1 < 2’s', byline: 'Opinion desk', publication: null }]);
});

test('Atom resolves relative links, inherits the author and keeps plain titles as written', () => {
  const { articles } = read(`<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/posts/">
    <title>Desk</title><author><name>The editors</name></author>
    <entry><title>On the &lt;video&gt; tag</title><link rel="replies" href="talk"/><link href="video"/>
    <updated>2030-01-02T03:04:05+01:00</updated></entry></feed>`);
  expect(articles).toMatchObject([
    {
      headline: 'On the <video> tag',
      url: 'https://example.org/posts/video',
      byline: 'The editors',
      publishedAt: new Date('2030-01-02T02:04:05Z'),
    },
  ]);
});

test("a site's own name is not inherited as a byline", () => {
  const { articles } = read(`<feed xmlns="http://www.w3.org/2005/Atom">
    <author><name>Example Online</name></author><entry><title>A</title><link href="/a"/></entry></feed>`);
  expect(articles).toMatchObject([{ byline: null }]);
});

test('a JSON feed is read, with entities decoded and characters that cannot be stored left out', () => {
  const item = {
    id: '1',
    url: '/a',
    title: 'A\0&#8216;B&#8217; <i>\ud800',
    authors: [{ name: 'X' }, { name: 'Y' }],
  };
  const feed = { version: 'https://jsonfeed.org/version/1.1', items: [item] };
  expect(read(JSON.stringify(feed))).toMatchObject({
    title: 'example.org',
    articles: [{ headline: 'A ‘B’ <i>', url: 'https://example.org/a', byline: 'X, Y' }],
  });
});

test.each([
  ['<guid>https://example.org/guid</guid>', { url: 'https://example.org/guid' }],
  [
    '<link>https://example.net/click</link><feedburner:origLink>https://example.org/real</feedburner:origLink>',
    { url: 'https://example.org/real' },
  ],
  ['<link>/a</link><author>desk@example.org (Ideas desk)</author>', { byline: 'Ideas desk' }],
  ['<link>/a</link><author>desk@example.org</author>', { byline: null }],
  ['<link>/a</link><source url="https://example.net">Review</source>', { publication: 'Review' }],
  ['<link>/a</link><pubDate>soon</pubDate>', { publishedAt: null }],
])('an RSS item with %s', (item, expected) => {
  expect(read(inRss(item)).articles).toMatchObject([expected]);
});

test('items that could not fill a slot are left out, and long headlines are cut to fit one', () => {
  const { articles } = read(
    rss([
      { title: 'Script', link: 'javascript:void(0)' },
      { title: '', link: 'https://example.org/untitled' },
      { title: '😀'.repeat(400), link: 'https://example.org/long' },
    ]),
  );
  expect(articles.map(({ headline }) => headline)).toEqual([`${'😀'.repeat(299)}…`]);
});

test.each(['', '<!doctype html><title>Home</title>', '{"items":3}'])('%j is not a feed', (text) => {
  expect(() => read(text)).toThrow('not a readable RSS, Atom or JSON feed');
});

test('a feed with too many items is refused, not cut short', () => {
  const items = Array.from({ length: 2001 }, (_, index) => ({ title: `Piece ${index}` }));
  expect(() => read(rss(items))).toThrow('more than 2000 items');
});

test.each([
  'example.org/feed',
  'example.org:443/feed',
  'feed://example.org/feed',
  'feed:https://example.org/feed',
  'https://EXAMPLE.org/feed',
])('%s is one address', (typed) => {
  expect(requireAddress(typed).href).toBe('https://example.org/feed');
});

test.each(['ftp://example.org/feed', 'https://me:secret@example.org/', 'two words'])(
  '%s is no address for a feed',
  (typed) => expect(() => requireAddress(typed)).toThrow('Enter a web address'),
);

test.each([
  ['Tue, 09 Jul 2024 10:00:00 CEST', '2024-07-09T08:00:00Z'],
  ['Tue, 09 Jul 2024 10:00:00 BST', '2024-07-09T09:00:00Z'],
  ['Tue, 9 Jul 2024 10:00 AEST', '2024-07-09T00:00:00Z'],
  ['Tue, 09 Jul 24 10:00:00 EDT', '2024-07-09T14:00:00Z'],
  ['Tue, 09 Jul 2024 10:00:00 -0700', '2024-07-09T17:00:00Z'],
  ['Tue, 09 Jul 2024 10:00:00 -07:00', '2024-07-09T17:00:00Z'],
  ['Tue, 09 Jul 2024 10:00:00 GMT+0530', '2024-07-09T04:30:00Z'],
  ['Tue, 09 Jul 2024 10:00:00 +0200 (CEST)', '2024-07-09T08:00:00Z'],
  ['Tue Jul 09 10:00:00 +0000 2024', '2024-07-09T10:00:00Z'],
  ['July 9, 2024 3:05 PM ET', '2024-07-09T19:05:00Z'],
  ['2024-07-09 10:00:00-05:00', '2024-07-09T15:00:00Z'],
  ['2024-07-09 10:00:00', '2024-07-09T10:00:00Z'],
  ['2024-07-09', '2024-07-09T00:00:00Z'],
  ['2024/07/09 10:00', '2024-07-09T10:00:00Z'],
  ['05.04.2021 15:26', '2021-04-05T15:26:00Z'],
  ['04/25/2021', '2021-04-25T00:00:00Z'],
  ['05/04/2021 15:26', null],
  ['Mon, 05.04.2021 15:26 +0200', '2021-04-05T13:26:00Z'],
  ['yesterday', null],
  ['Issue 12', null],
])('the date %s is %s', (date, expected) => {
  expect(read(rss([{ title: 'A', date }])).articles[0].publishedAt).toEqual(
    expected && new Date(expected),
  );
});

test.each([
  ['Rents must fall - Harbour Post', 'Rents must fall'],
  ['Rents - and rates - must fall | HARBOUR POST', 'Rents - and rates - must fall'],
  ['Rents must fall - or else', 'Rents must fall - or else'],
  ['Why I left the Harbour Post', 'Why I left the Harbour Post'],
  ['&lt;Editorial&gt; A budget for the young', '<Editorial> A budget for the young'],
  ['<![CDATA[<A view> on <i>Hamlet</i>]]>', '<A view> on Hamlet'],
  ['Why x&lt;y matters', 'Why x<y matters'],
])('the title %s is %s', (title, headline) => {
  const feed = inRss('<link>/a</link><source>Harbour Post</source>').replace('>A<', `>${title}<`);
  expect(read(feed).articles).toMatchObject([{ headline, publication: 'Harbour Post' }]);
});

test.each([
  '<atom:link xmlns:atom="http://www.w3.org/2005/Atom" href="https://example.org/a"/>',
  '<a10:link xmlns:a10="http://www.w3.org/2005/Atom" rel="alternate" href="/a"/>',
  '<link>https://www.google.com/url?rct=j&amp;url=https%3A%2F%2Fexample.org%2Fa&amp;ct=ga</link>',
])("%s gives the article's own link", (link) => {
  expect(read(inRss(link)).articles).toMatchObject([{ url: 'https://example.org/a' }]);
});

test('two posts on one page are two articles, and a link to comments is not a third', () => {
  const posts = [
    { title: 'One', link: '/day.html#a1' },
    { title: 'Two', link: '/day.html#a2' },
    { title: 'Two', link: '/day.html#comments' },
  ];
  expect(read(rss(posts)).articles).toMatchObject([{ headline: 'One' }, { headline: 'Two' }]);
});

test('an undeclared encoding is reported, and spoils no headline', () => {
  const bytes = Buffer.from(rss([{ title: 'Café' }, { title: 'Tea' }], 'Société'), 'latin1');
  expect(readFeed({ url, bytes })).toMatchObject({
    title: 'example.org',
    articles: [{ headline: 'Tea' }],
    warning: expect.stringMatching(/encoding is wrong.*1 of its 2 items/),
  });
});
