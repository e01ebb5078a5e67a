import { ReadyBody } from '../lib/ready-body';
import { RSS_PATH, rssFeed } from '../pages/rss';
import type { Services } from '../services';
import type { App } from '../http/endpoint';
import { answerReady } from '../http/ready-answer';

const TOPICS_IN_FEED = 30;

export function rssRoute(app: App, { liveTopics, config }: Services): void {
  app.get(RSS_PATH, async (c) => {
    const body = await liveTopics.remember('rss', async () => {
      const { topics } = await liveTopics.page({ limit: TOPICS_IN_FEED });
      const { name } = await liveTopics.publication();
      const feed = rssFeed(topics, { name, publicUrl: config.publicUrl });
      return new ReadyBody(feed, 'application/rss+xml; charset=utf-8');
    });
    return answerReady(c, body);
  });
}
