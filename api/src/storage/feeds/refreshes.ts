import { DAY_MS, MINUTE_MS, SECOND_MS } from '@opinion-spectrum/contract';
import { eq, lte } from 'drizzle-orm';

import { sources } from '../schema/feeds';
import type { Storage } from '../storage';
import { dropExpiredArticles, type ListedArticle, storeListing } from './articles';
import type { FeedRow } from './feeds';

/** `warning` says why some items were left out. */
export type FeedContents = {
  title: string;
  itemCount: number;
  articles: ListedArticle[];
  warning: string | null;
};

export type Listing = FeedContents & Pick<FeedRow, 'etag' | 'lastModified' | 'digest' | 'finalUrl'>;

export const REFRESH_EVERY_MS = 30 * MINUTE_MS;
const LONGEST_WAIT_MS = 30 * DAY_MS;

export const nextTurn = (now: Date): Date => new Date(now.getTime() + REFRESH_EVERY_MS);

export const isToldToWait = ({ dueAt }: FeedRow, now: Date): boolean => dueAt > nextTurn(now);

/** Retry-After holds a number of seconds, or a date. */
function turnAfter(retryAfter: string, now: Date): Date {
  const askedMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - now.getTime();
  return askedMs > REFRESH_EVERY_MS
    ? new Date(now.getTime() + Math.min(askedMs, LONGEST_WAIT_MS))
    : nextTurn(now);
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
    if (due)
      await tx
        .update(sources)
        .set({ dueAt: nextTurn(now) })
        .where(eq(sources.id, due.id));
    return due;
  });
}

/** Makes a feed due again, after it was claimed but not read. */
export async function releaseFeed(storage: Storage, { id, dueAt }: FeedRow): Promise<void> {
  await storage.write((tx) => tx.update(sources).set({ dueAt }).where(eq(sources.id, id)));
}

function recordAttempt(storage: Storage, id: string, outcome: Partial<FeedRow>): Promise<void> {
  const now = storage.clock();
  return storage.write(async (tx, signal) => {
    const [feed] = await tx
      .update(sources)
      .set({ ...outcome, checkedAt: now })
      .where(eq(sources.id, id))
      .returning();
    if (feed && (await dropExpiredArticles(tx, feed, now))) signal('articles', id);
  });
}

/** A null listing means that the feed is unchanged. */
export async function recordFetch(
  storage: Storage,
  feed: FeedRow,
  listing: Listing | null,
): Promise<void> {
  const now = storage.clock();
  const read = { lastError: null, readAt: now, dueAt: nextTurn(now) };
  if (!listing) return recordAttempt(storage, feed.id, read);

  // The validators go last, so that a listing which a crash cuts short is read again whole.
  const { articles, warning, ...details } = listing;
  await storeListing(storage, feed, articles);
  await recordAttempt(storage, feed.id, { ...read, ...details, lastError: warning });
}

export function recordFailure(
  storage: Storage,
  { id }: FeedRow,
  { message, retryAfter = '' }: { message: string; retryAfter?: string },
): Promise<void> {
  const dueAt = turnAfter(retryAfter, storage.clock());
  return recordAttempt(storage, id, { lastError: message, dueAt });
}
