import { afterAll, afterEach } from 'vitest';

import { succeeded } from './client';
import { type Item, openFeedSite, rss } from './feed-site';
import { sharedNewsroom } from './shared-newsroom';

/** An editor and a publisher's site. Each test starts with no feeds. */
export async function feedNewsroom() {
  const newsroom = await sharedNewsroom({ FEED_PRIVATE_HOSTS: '127.0.0.1' });
  const editor = await newsroom.editor();
  const site = await openFeedSite();
  afterAll(site.close);

  const sources = async () => (await succeeded(editor.get('/editor/sources'))).sources;
  const addUrl = (url: string, name?: string) =>
    succeeded(editor.post('/editor/sources', { url, name }));
  const add = (path: string, items: Item[], name?: string) =>
    addUrl(site.serve(path, rss(items)), name);
  const suggest = async (q = '') =>
    (await succeeded(editor.get(`/editor/suggestions?${new URLSearchParams({ q })}`))).articles;
  const headlines = async (q = '') => (await suggest(q)).map(({ headline }) => headline);

  afterEach(async () => {
    for (const { id } of await sources()) await succeeded(editor.delete(`/editor/sources/${id}`));
  });
  return { newsroom, editor, site, sources, addUrl, add, suggest, headlines };
}
