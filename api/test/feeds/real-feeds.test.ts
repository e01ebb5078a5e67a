import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, describe, expect, test } from 'vitest';

import { succeeded } from '../support/client';
import { openFeedSite, rss } from '../support/feed-site';
import { sharedNewsroom } from '../support/shared-newsroom';

const folder = process.env.REAL_DATA_DIR;

describe.skipIf(!folder)('real feeds', async () => {
  if (!folder) return test('needs REAL_DATA_DIR');
  const bytesOf = (path: string) => readFileSync(join(folder, path));
  const jsonOf = (path: string): any[] => JSON.parse(bytesOf(path).toString());
  const newsroom = await sharedNewsroom({ FEED_PRIVATE_HOSTS: '127.0.0.1' });
  const editor = await newsroom.editor();
  const site = await openFeedSite();
  afterAll(site.close);

  const suggest = async (q: string, limit: number) => {
    const query = new URLSearchParams({ q, limit: String(limit) });
    return (await succeeded(editor.get(`/editor/suggestions?${query}`))).articles;
  };

  test.each(jsonOf('feeds/expected.json'))('$file', async (expected) => {
    const { file, encoding, feedTitle, itemCount, first } = expected;
    const bytes = bytesOf(`feeds/${file}`);
    const declaresEncoding = bytes.subarray(0, 100).includes('encoding=');
    const type = declaresEncoding ? 'text/xml' : `text/xml; charset=${encoding}`;
    const url = site.serve(`/${file}`, bytes, { 'content-type': type });

    const source = await succeeded(editor.post('/editor/sources', { url }));
    const articles = await suggest('', 200);
    await succeeded(editor.delete(`/editor/sources/${source.id}`));

    expect(source).toMatchObject({ title: feedTitle, itemCount });
    // One feed lists a link twice.
    expect(articles).toHaveLength(itemCount - Number(file === 'daring-fireball-atom.rss'));
    const isFeedBurner = expected.traits.includes('feedburner-origLink');
    const link = isFeedBurner ? first.origLink : new URL(first.linkRaw ?? first.link, url).href;
    expect(articles.find((article) => article.url === link)).toMatchObject({
      headline: first.title,
      byline: first.author,
    });
    const texts = articles.flatMap(({ headline, byline }) => [headline, byline ?? '']);
    expect(texts.filter((text) => /<\/?\w+>|&#?\w+;|\uFFFD/.test(text))).toEqual([]);
  });

  test('recall@10 on stories whose articles editors chose is at least 0.88', async () => {
    const stories = jsonOf('roundups.json');
    const items = stories.flatMap(({ articles }) =>
      articles.map(({ headline, url, snippet }) => ({ title: headline, link: url, snippet })),
    );
    await succeeded(editor.post('/editor/sources', { url: site.serve('/all', rss(items)) }));

    let found = 0;
    for (const { title, articles } of stories) {
      const top = (await suggest(title, 10)).map(({ url }) => url);
      found += articles.filter(({ url }) => top.includes(new URL(url).href)).length;
    }
    console.info(`recall@10: ${found} of ${items.length}`);
    expect(found / items.length).toBeGreaterThanOrEqual(0.88);
  }, 180_000);
});
