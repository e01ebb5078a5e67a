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
