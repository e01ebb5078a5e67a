import { DAY_MS } from '@opinion-spectrum/contract';
import { and, desc, eq, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { articles, sources } from '../schema/feeds';
import type { Storage } from '../storage';
import type { FeedRow } from './feeds';

export type ListedArticle = Omit<
  typeof articles.$inferSelect,
  'sourceId' | 'firstListedAt' | 'lastListedAt'
>;

const KEPT_FOR_MS = 14 * DAY_MS;
const MOST_UNLISTED_KEPT = 2000;
const ROWS_PER_TURN = 200;

const oldestKept = (now: Date): Date => new Date(now.getTime() - KEPT_FOR_MS);

/** Writes in short transactions, so that readers' writes get between them. */
async function writeInTurns<Row>(
  storage: Storage,
  sourceId: string,
  rows: Row[],
  write: (tx: Db, turn: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_TURN) {
    await storage.write(async (tx, signal) => {
      const [stillListed] = await tx
        .select({ id: sources.id })
        .from(sources)
        .where(eq(sources.id, sourceId))
        .for('update');
      if (!stillListed) return;
      await write(tx, rows.slice(start, start + ROWS_PER_TURN));
      signal('articles', sourceId);
    });
  }
}

function upsert(tx: Db, rows: (typeof articles.$inferInsert)[]): Promise<unknown> {
  return tx
    .insert(articles)
    .values(rows)
    .onConflictDoUpdate({
      target: [articles.sourceId, articles.identity],
      set: {
        url: sql`excluded.url`,
        headline: sql`excluded.headline`,
        publication: sql`excluded.publication`,
        byline: sql`excluded.byline`,
        excerpt: sql`excluded.excerpt`,
        terms: sql`excluded.terms`,
        digest: sql`excluded.digest`,
        publishedAt: sql`excluded.published_at`,
        lastListedAt: null,
      },
    });
}

/** Writes only what differs from the stored articles. No two of `listed` may share an identity. */
export async function storeListing(
  storage: Storage,
  { id: sourceId, readAt }: FeedRow,
  listed: ListedArticle[],
): Promise<void> {
  const now = storage.clock();
  const inFeed = eq(articles.sourceId, sourceId);
  const stored = await storage.db
    .select({ identity: articles.identity, digest: articles.digest })
    .from(articles)
    .where(and(inFeed, isNull(articles.lastListedAt)));

  const storedDigests = new Map(stored.map(({ identity, digest }) => [identity, digest]));
  const changed = listed
    .filter(({ identity, digest }) => storedDigests.get(identity) !== digest)
    .map((article) => ({ ...article, sourceId, firstListedAt: now }));
  await writeInTurns(storage, sourceId, changed, upsert);

  const identities = new Set(listed.map(({ identity }) => identity));
  const unlisted = [...storedDigests.keys()].filter((identity) => !identities.has(identity));
  await writeInTurns(storage, sourceId, unlisted, (tx, turn) =>
    tx
      .update(articles)
      .set({ lastListedAt: readAt ?? now })
      .where(and(inFeed, inArray(articles.identity, turn))),
  );
}

/** Drops what the feed stopped listing too long ago, or all if it is dead. True if any went. */
export async function dropExpiredArticles(
  tx: Db,
  { id, readAt }: FeedRow,
  now: Date,
): Promise<boolean> {
  const inFeed = eq(articles.sourceId, id);
  const surplus = tx
    .select({ identity: articles.identity })
    .from(articles)
    .where(and(inFeed, isNotNull(articles.lastListedAt)))
    .orderBy(desc(articles.lastListedAt))
    .offset(MOST_UNLISTED_KEPT);
  const expired = or(
    lte(articles.lastListedAt, oldestKept(now)),
    inArray(articles.identity, surplus),
  );
  const isDead = readAt !== null && readAt <= oldestKept(now);
  const dropped = await tx
    .delete(articles)
    .where(isDead ? inFeed : and(inFeed, expired))
    .returning({ id: articles.sourceId });
  return dropped.length > 0;
}
