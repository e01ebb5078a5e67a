import type { AddedFeed, ArticleDetails, FeedImport, Story } from '@opinion-spectrum/contract';

import type { Config } from '../lib/config';
import { invalid } from '../lib/refusal';
import { findArticle } from '../storage/feeds/article-queries';
import {
  type FeedRow,
  findFeed,
  insertFeed,
  MOST_FEEDS,
  nameFeed,
  queueFeeds,
} from '../storage/feeds/feeds';
import {
  claimDueFeed,
  isToldToWait,
  recordFailure,
  recordFetch,
  releaseFeed,
} from '../storage/feeds/refreshes';
import { createStoryCache } from '../storage/feeds/story-cache';
import type { Storage } from '../storage/storage';
import { discoverFeed, type FeedReader, rereadFeed } from './feed-reader';
import { createIngestWorker, type IngestWorker } from './ingest-worker';
import { ReadProblem } from './read-problem';
import { requireAddress, unwrapped } from './web-address';

export type FeedService = {
  /** Takes a feed's address or its site's. Reads the feed at once, and adds it only if that works. */
  add: (typed: string, name?: string) => Promise<AddedFeed>;
  importOpml: (file: Uint8Array) => Promise<FeedImport>;
  /** Reads every feed that is due, then groups the stories if they are outdated. */
  refresh: (stopping: AbortSignal) => Promise<void>;
  stories: () => Promise<Story[]>;
  lookUp: (typed: string) => Promise<ArticleDetails>;
  close: () => Promise<void>;
};

const FEEDS_AT_ONCE = 4;

const refuseAs =
  (field: string) =>
  (error: unknown): never => {
    throw error instanceof ReadProblem ? invalid({ [field]: error.message }) : error;
  };

export function createFeedService(config: Config, storage: Storage): FeedService {
  const readerOn = (worker: IngestWorker, signal: AbortSignal): FeedReader => ({
    signal,
    run: worker.until(signal),
    fetch: async (url, validators) => {
      // Imported here, so that a server with no feeds never loads the HTTP client.
      const { download } = await import('./download');
      return download(new URL(url), { privateHosts: config.feedPrivateHosts, signal, validators });
    },
  });
  // Two, so that an editor never waits behind a round of refreshes.
  const jobWorker = createIngestWorker(storage.log);
  const editorWorker = createIngestWorker(storage.log);
  const closing = new AbortController();
  const forEditor = readerOn(editorWorker, closing.signal);
  const storyCache = createStoryCache(storage, (articles) =>
    jobWorker.until(closing.signal)('groupStories', articles),
  );

  async function refreshOne(reader: FeedReader, feed: FeedRow): Promise<void> {
    try {
      await recordFetch(storage, feed, await rereadFeed(reader, feed));
    } catch (error) {
      if (reader.signal.aborted) return releaseFeed(storage, feed);
      if (error instanceof ReadProblem) return recordFailure(storage, feed, error);
      storage.log.error({ error, feed: feed.id }, 'A feed could not be stored');
      const message = "This feed could not be stored. See the server's log.";
      await recordFailure(storage, feed, { message });
    }
  }

  async function refreshInTurn(reader: FeedReader): Promise<void> {
    while (!reader.signal.aborted) {
      const feed = await claimDueFeed(storage);
      if (!feed) return;
      await refreshOne(reader, feed);
    }
  }

  async function readAndStore(address: string): Promise<{ feed: FeedRow; isNew: boolean }> {
    const listed = await findFeed(storage.db, { url: address });
    if (listed) {
      if (!isToldToWait(listed, storage.clock())) await refreshOne(forEditor, listed);
      return { feed: listed, isNew: false };
    }
    const { url, listing } = await discoverFeed(forEditor, address);
    const stored = await insertFeed(storage, {
      url,
      finalUrl: listing.finalUrl,
      title: listing.title,
    });
    await recordFetch(storage, stored.feed, listing);
    return stored;
  }

  async function add(typed: string, name?: string): Promise<AddedFeed> {
    const { feed, isNew } = await readAndStore(requireAddress(typed).href);
    // Last, and also without a new name, since its signal has the stories grouped again.
    const shown = await nameFeed(storage, feed.id, name || feed.publication);
    return { ...shown, alreadyListed: !isNew };
  }

  async function importOpml(file: Uint8Array): Promise<FeedImport> {
    const { feeds, skipped } = await forEditor.run('readOpml', file);
    const distinct = [...new Map(feeds.toReversed().map((feed) => [feed.url, feed])).values()];
    if (distinct.length > MOST_FEEDS) {
      throw new ReadProblem(
        `This file has ${distinct.length} feeds. The list holds at most ${MOST_FEEDS}.`,
      );
    }
    const added = await queueFeeds(storage, distinct);
    return { added, alreadyListed: feeds.length - added, skipped };
  }

  async function lookUp(typed: string): Promise<ArticleDetails> {
    const url = unwrapped(requireAddress(typed));
    const listed = await findArticle(storage, url.href);
    if (listed) {
      const { publishedAt, ...details } = listed;
      return { ...details, paywalled: false };
    }
    return forEditor.run('readArticlePage', await forEditor.fetch(url.href));
  }

  return {
    add: (typed, name) => add(typed, name).catch(refuseAs('url')),
    importOpml: (file) => importOpml(file).catch(refuseAs('file')),
    lookUp: (typed) => lookUp(typed).catch(refuseAs('url')),
    stories: storyCache.read,
    refresh: async (stopping) => {
      const reader = readerOn(jobWorker, stopping);
      await Promise.all(Array.from({ length: FEEDS_AT_ONCE }, () => refreshInTurn(reader)));
      if (!stopping.aborted) await storyCache.update();
    },
    close: async () => {
      closing.abort();
      await Promise.all([jobWorker.close(), editorWorker.close()]);
    },
  };
}
