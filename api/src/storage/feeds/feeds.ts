import { MINUTE_MS, type Source } from '@opinion-spectrum/contract';
import { eq, lte, sql } from 'drizzle-orm';

import { invalid, notFound } from '../../lib/refusal';
import { dropExpiredArticles, type ListedArticle, renewListing, storeListing } from './articles';
import type { Db } from '../database/driver';
import { sources } from '../schema/feeds';
import type { Storage } from '../storage';

export type FeedRow = typeof sources.$inferSelect;

/** What a conditional request sends back. */
export type Validators = Pick<FeedRow, 'etag' | 'lastModified'>;
export type Listing = Validators & { title: string; itemCount: number; articles: ListedArticle[] };

export const REFRESH_EVERY_MS = 30 * MINUTE_MS;
export const MOST_FEEDS = 100;

const nextTurn = (now: Date): Date => new Date(now.getTime() + REFRESH_EVERY_MS);

function toFeed({ id, url, title, itemCount, checkedAt, lastError }: FeedRow): Source {
  return { id, url, title, itemCount, checkedAt: checkedAt?.toISOString() ?? null, lastError };
}

export async function listFeeds({ db }: Storage): Promise<Source[]> {
  const rows = await db
    .select()
    .from(sources)
    .orderBy(sql`lower(${sources.title})`, sources.url);
  return rows.map(toFeed);
}

export async function findFeed({ db }: Storage, url: string): Promise<FeedRow | undefined> {
  const [row] = await db.select().from(sources).where(eq(sources.url, url));
  return row;
}

async function insertFeeds(tx: Db, rows: (typeof sources.$inferInsert)[]): Promise<void> {
  await tx.insert(sources).values(rows).onConflictDoNothing({ target: sources.url });
  if ((await tx.$count(sources)) > MOST_FEEDS) {
    throw invalid({ url: `The list holds at most ${MOST_FEEDS} feeds. Remove some first.` });
  }
}

/** A null listing means that the feed is unchanged. Gives nothing if the feed has been removed. */
async function applyFetch(
  tx: Db,
  url: string,
  listing: Listing | null,
  now: Date,
): Promise<FeedRow | undefined> {
  const [feed] = await tx.select().from(sources).where(eq(sources.url, url)).for('update');
  if (!feed) return undefined;

  if (listing) await storeListing(tx, feed.id, listing.articles, now);
  else if (feed.readAt) await renewListing(tx, feed.id, feed.readAt, now);
  await dropExpiredArticles(tx, feed.id, now);

  const news = listing && {
    title: listing.title,
    itemCount: listing.itemCount,
    etag: listing.etag,
    lastModified: listing.lastModified,
  };
  const [updated] = await tx
    .update(sources)
    .set({ ...news, lastError: null, checkedAt: now, readAt: now, dueAt: nextTurn(now) })
    .where(eq(sources.id, feed.id))
    .returning();
  return updated;
}

/** Adds a feed that has just been read. One that is already listed keeps its id. */
export function addFeed(storage: Storage, url: string, listing: Listing): Promise<Source> {
  const now = storage.clock();
  return storage.write(async (tx) => {
    await insertFeeds(tx, [{ url, title: listing.title, dueAt: now }]);
    const feed = await applyFetch(tx, url, listing, now);
    if (!feed) throw notFound('feed');
    return toFeed(feed);
  });
}

/** Adds feeds without reading them, and wakes the job that will. */
export function queueFeeds(
  storage: Storage,
  feeds: { url: string; publication: string }[],
): Promise<void> {
  const dueAt = storage.clock();
  return storage.write(async (tx, signal) => {
    await insertFeeds(
      tx,
      feeds.map((feed) => ({ ...feed, title: feed.publication, dueAt })),
    );
    signal('sources', 'due');
  });
}

export async function removeFeed(storage: Storage, id: string): Promise<void> {
  const removed = await storage.write((tx) =>
    tx.delete(sources).where(eq(sources.id, id)).returning({ id: sources.id }),
  );
  if (removed.length === 0) throw notFound('feed');
}

/** Claims the most overdue feed, so that no other instance reads it too. */
export async function claimDueFeed(storage: Storage): Promise<FeedRow | undefined> {
  const now = storage.clock();
  return storage.write(async (tx) => {
    const [due] = await tx
      .select()
      .from(sources)
      .where(lte(sources.dueAt, now))
      .orderBy(sources.dueAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (due) await setDue(tx, due.id, nextTurn(now));
    return due;
  });
}

async function setDue(tx: Db, id: string, dueAt: Date): Promise<void> {
  await tx.update(sources).set({ dueAt }).where(eq(sources.id, id));
}

/** Makes a feed due again, after it was claimed but not read. */
export function releaseFeed(storage: Storage, { id, dueAt }: FeedRow): Promise<void> {
  return storage.write((tx) => setDue(tx, id, dueAt));
}

export async function recordFetch(
  storage: Storage,
  url: string,
  listing: Listing | null,
): Promise<void> {
  await storage.write((tx) => applyFetch(tx, url, listing, storage.clock()));
}

export async function recordFailure(storage: Storage, id: string, message: string): Promise<void> {
  await storage.write((tx) =>
    tx
      .update(sources)
      .set({ lastError: message, checkedAt: storage.clock() })
      .where(eq(sources.id, id)),
  );
}
