import type { App } from '../http/endpoint';
import { answerReady } from '../http/ready-answer';
import { ReadyBody } from '../lib/ready-body';
import { notFound } from '../lib/refusal';
import { robotsTxt, SITEMAP_PATH, sitemapIndex, sitemapPart } from '../pages/crawlers';
import type { Services } from '../services';
import { countLiveTopics, readSitemapTopics } from '../storage/topics/sitemap-topics';

/** The protocol allows 50,000 addresses in a file, but one that large would fill half the cache. */
const TOPICS_PER_PART = 5000;

export function crawlerRoutes(app: App, { config, liveTopics, storage }: Services): void {
  const { publicUrl } = config;

  /** With no part named, this is the index, or the only part while there is just one. */
  async function sitemap(part?: number): Promise<string> {
    const parts = Math.ceil((await countLiveTopics(storage.db)) / TOPICS_PER_PART) || 1;
    if (!part) return parts > 1 ? sitemapIndex(publicUrl, parts) : sitemap(1);
    if (part > parts) throw notFound('route');
    const offset = (part - 1) * TOPICS_PER_PART;
    const topics = await readSitemapTopics(storage.db, offset, TOPICS_PER_PART);
    return sitemapPart(publicUrl, part, topics);
  }

  app.get('/robots.txt', (c) => c.text(robotsTxt(publicUrl)));

  app.get(SITEMAP_PATH, async (c) => {
    const asked = c.req.query('part');
    if (asked && !/^[1-9]\d*$/.test(asked)) throw notFound('route');
    const part = asked ? Number(asked) : undefined;
    const body = await liveTopics.remember(
      `sitemap ${part}`,
      async () => new ReadyBody(await sitemap(part), 'application/xml; charset=utf-8'),
    );
    return answerReady(c, body);
  });
}
