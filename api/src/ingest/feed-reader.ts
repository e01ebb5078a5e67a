import { hash } from 'node:crypto';

import type { FeedRow } from '../storage/feeds/feeds';
import type { Listing } from '../storage/feeds/refreshes';
import type { Download, Validators } from './download';
import type { RunTask } from './ingest-worker';
import { ReadProblem } from './read-problem';

export type FeedReader = {
  fetch: (url: string, validators?: Validators) => Promise<Download>;
  run: RunTask;
  /** Ends both. */
  signal: AbortSignal;
};

const MOST_LINKS_TRIED = 3;

const digestOf = ({ bytes }: Download): string => hash('sha1', Buffer.from(bytes), 'base64');

async function listingOf({ run }: FeedReader, file: Download): Promise<Listing> {
  const { etag, lastModified, url: finalUrl } = file;
  const contents = await run('readFeed', file);
  return { ...contents, etag, lastModified, finalUrl, digest: digestOf(file) };
}

/** Null when the feed is unchanged. */
export async function rereadFeed(reader: FeedReader, feed: FeedRow): Promise<Listing | null> {
  // After a problem, what is stored may be only a part of the feed.
  if (feed.lastError) return listingOf(reader, await reader.fetch(feed.url));
  const file = await reader.fetch(feed.url, feed);
  return file.isUnchanged || digestOf(file) === feed.digest ? null : listingOf(reader, file);
}

/** The feed at this address, or else the first readable one that the page there names. */
export async function discoverFeed(
  reader: FeedReader,
  address: string,
): Promise<{ url: string; listing: Listing }> {
  const file = await reader.fetch(address);
  let problem: unknown;
  try {
    return { url: address, listing: await listingOf(reader, file) };
  } catch (error) {
    problem = error;
  }
  const links = await reader.run('feedLinksIn', file);
  for (const url of links.slice(0, MOST_LINKS_TRIED)) {
    try {
      return { url, listing: await listingOf(reader, await reader.fetch(url)) };
    } catch (error) {
      if (!(error instanceof ReadProblem)) throw error;
      problem = new ReadProblem(`This page names the feed ${url}. ${error.message}`);
    }
  }
  throw problem;
}
