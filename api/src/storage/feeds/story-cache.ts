import { type Article, DAY_MS, HOUR_MS, type Story } from '@opinion-spectrum/contract';

import { createMutex } from '../../lib/mutex';
import type { Storage } from '../storage';
import { articlesSince } from './article-queries';

export type StoryCache = {
  /** Answers from the last grouping, and waits for one only if there is none to show. */
  read: () => Promise<Story[]>;
  /** Groups again if articles have changed or aged. */
  update: () => Promise<Story[]>;
};

const WINDOW_MS = 3 * DAY_MS;
const REGROUP_EVERY_MS = HOUR_MS;
const MOST_ARTICLES_GROUPED = 5000;

export function createStoryCache(
  { db, clock, watch }: Storage,
  group: (articles: Article[]) => Promise<Story[]>,
): StoryCache {
  const inTurn = createMutex();
  let grouped = { stories: [] as Story[], version: -1, at: 0 };
  let version = 0;
  let oldestShown = 0;

  // An editor's change to the list must show in their next read. A refresh need not.
  watch('sources', () => {
    version += 1;
    oldestShown = version;
  });
  watch('articles', () => (version += 1));

  const update = (): Promise<Story[]> =>
    inTurn(async () => {
      const started = { version, at: clock().getTime() };
      if (grouped.version < version || started.at - grouped.at >= REGROUP_EVERY_MS) {
        const since = new Date(started.at - WINDOW_MS);
        const articles = await articlesSince(db, since, MOST_ARTICLES_GROUPED);
        grouped = { ...started, stories: articles.length > 0 ? await group(articles) : [] };
      }
      return grouped.stories;
    });

  return {
    read: async () => (grouped.version >= oldestShown ? grouped.stories : update()),
    update,
  };
}
