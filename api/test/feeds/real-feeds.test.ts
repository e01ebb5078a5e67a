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
      // An aggregator ends each title with its source's name.
      headline: file === 'google-news.xml' ? first.title.replace(/ - [^-]+$/, '') : first.title,
      byline: first.author,
    });
    const texts = articles.flatMap(({ headline, byline }) => [headline, byline ?? '']);
    expect(texts.filter((text) => /<\/?\w+>|&#?\w+;|\uFFFD/.test(text))).toEqual([]);
  });

  test('a lookup gets at least 58 of the 62 headlines and bylines of saved pages', async () => {
    const letters = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
    const pages = jsonOf('pages/expected.json');
    const wrong: string[] = [];
    for (const { file, headlines, authors } of pages) {
      const headers = { 'content-type': 'text/html', 'content-encoding': 'gzip' };
      const url = site.serve(`/${file}`, bytesOf(`pages/${file}`), headers);
      const { headline, byline } = await succeeded(editor.post('/editor/articles/lookup', { url }));
      if (!headlines.map(letters).includes(letters(headline))) wrong.push(`${file}: ${headline}`);
      const names = (byline ?? '').split(/, | and /).map(letters);
      if (names.join() !== authors.map(letters).join()) wrong.push(`${file}: ${byline}`);
    }
    console.info(`lookup: ${2 * pages.length - wrong.length} of ${2 * pages.length}`, wrong);
    expect(2 * pages.length - wrong.length).toBeGreaterThanOrEqual(58);
  });

  const stories = jsonOf('roundups.json');
  const itemsOf = (some: any[]) =>
    some.flatMap(({ articles }) =>
      articles.map(({ headline, url, snippet }) => ({ title: headline, link: url, snippet })),
    );

  test('twenty stories at a time are grouped with a B-cubed F1 of at least 0.91', async () => {
    const mean = (values: number[]) => values.reduce((a, b) => a + b) / values.length;
    const linksOf = ({ articles }): string[] => articles.map(({ url }) => new URL(url).href);
    /** For each article, the share of its group in `these` that is also in its group in `those`. */
    const agreement = (these: string[][], those: string[][]) =>
      mean(
        these.flatMap((group) =>
          group.map((link) => {
            const other = those.find((links) => links.includes(link)) ?? [];
            return group.filter((one) => other.includes(one)).length / group.length;
          }),
        ),
      );

    const scores: number[] = [];
    for (let start = 0; start < stories.length; start += 20) {
      const window = stories.slice(start, start + 20);
      const url = site.serve('/window', rss(itemsOf(window)));
      const { id } = await succeeded(editor.post('/editor/sources', { url }));
      const found = (await succeeded(editor.get('/editor/stories'))).stories.map(linksOf);
      await succeeded(editor.delete(`/editor/sources/${id}`));
      const precision = agreement(found, window.map(linksOf));
      const recall = agreement(window.map(linksOf), found);
      scores.push((2 * precision * recall) / (precision + recall));
    }
    // The grouping's constants were chosen on the first six windows.
    const [all, heldOut] = [mean(scores), mean(scores.slice(6))];
    console.info(`B-cubed F1: ${all}, held out ${heldOut}, lowest ${Math.min(...scores)}`);
    expect(Math.min(all, heldOut)).toBeGreaterThanOrEqual(0.91);
  });

  test('recall@10 on stories whose articles editors chose is at least 0.92', async () => {
    const items = itemsOf(stories);
    await succeeded(editor.post('/editor/sources', { url: site.serve('/all', rss(items)) }));

    let found = 0;
    for (const { title, articles } of stories) {
      const top = (await suggest(title, 10)).map(({ url }) => url);
      found += articles.filter(({ url }) => top.includes(new URL(url).href)).length;
    }
    console.info(`recall@10: ${found} of ${items.length}`);
    expect(found / items.length).toBeGreaterThanOrEqual(0.92);
  }, 180_000);
});
