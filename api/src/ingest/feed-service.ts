import type { Article, Source } from '@opinion-spectrum/contract';

import type { Config } from '../lib/config';
import { invalid } from '../lib/refusal';
import { rankArticles } from '../storage/feeds/articles';
import {
  addFeed,
  claimDueFeed,
  findFeed,
  type Listing,
  recordFailure,
  recordFetch,
  releaseFeed,
  type FeedRow,
} from '../storage/feeds/feeds';
import { stemsIn } from '../storage/search/words';
import type { Storage } from '../storage/storage';
import { FeedProblem } from './feed-problem';
import { feedAddress } from './web-address';

export type FeedService = {
  /** Reads the feed at once, and adds it only if that works. */
  add: (typedAddress: string) => Promise<Source>;
  /** Reads every feed that is due for a refresh. */
  refresh: (stopping: AbortSignal) => Promise<void>;
  suggest: (words: string | undefined, limit: number) => Promise<Article[]>;
  close: () => Promise<void>;
};

const FEEDS_AT_ONCE = 4;

export function createFeedService(config: Config, storage: Storage): FeedService {
  const closing = new AbortController();

  async function read(
    url: URL,
    signal: AbortSignal,
    known: Partial<FeedRow> = {},
  ): Promise<Listing | null> {
    // Imported here, so that a server with no feeds never loads the HTTP client or parsers.
    const { readFeed } = await import('./read-feed');
    const { etag = null, lastModified = null, publication } = known;
    const validators = etag || lastModified ? { etag, lastModified } : undefined;
    const privateHosts = config.feedPrivateHosts;
    return readFeed(url, { privateHosts, signal, validators, publication });
  }

  async function add(typedAddress: string): Promise<Source> {
    try {
      const url = feedAddress(typedAddress);
      const known = await findFeed(storage, url.href);
      const listing = await read(url, closing.signal, { publication: known?.publication });
      if (!listing) throw new FeedProblem('The site sent no feed.');
      return await addFeed(storage, url.href, listing);
    } catch (error) {
      throw error instanceof FeedProblem ? invalid({ url: error.message }) : error;
    }
  }

  async function refreshOne(feed: FeedRow, stopping: AbortSignal): Promise<void> {
    try {
      await recordFetch(storage, feed.url, await read(new URL(feed.url), stopping, feed));
    } catch (error) {
      if (stopping.aborted) return releaseFeed(storage, feed);
      if (error instanceof FeedProblem) return recordFailure(storage, feed.id, error.message);
      storage.log.error({ error, feed: feed.id }, 'A feed could not be stored');
      await recordFailure(storage, feed.id, "This feed could not be stored. See the server's log.");
    }
  }

  async function refreshInTurn(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted) {
      const feed = await claimDueFeed(storage);
      if (!feed) return;
      await refreshOne(feed, stopping);
    }
  }

  return {
    add,
    refresh: async (stopping) => {
      await Promise.all(Array.from({ length: FEEDS_AT_ONCE }, () => refreshInTurn(stopping)));
    },
    suggest: (words, limit) => rankArticles(storage, words ? stemsIn(words) : null, limit),
    close: async () => closing.abort(),
  };
}
