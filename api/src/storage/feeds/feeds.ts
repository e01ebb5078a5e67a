import type { Source } from '@opinion-spectrum/contract';
import { linkIdentity } from '@opinion-spectrum/contract/rules';
import { eq, sql } from 'drizzle-orm';

import { invalid, notFound } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { sources } from '../schema/feeds';
import type { Storage } from '../storage';
import { nextTurn } from './refreshes';

export type FeedRow = typeof sources.$inferSelect;
type NewFeed = typeof sources.$inferInsert;
type Addresses = Pick<NewFeed, 'url' | 'finalUrl'>;

export const MOST_FEEDS = 100;

function toFeed({ id, url, title, publication, itemCount, checkedAt, lastError }: FeedRow): Source {
  return {
    id,
    url,
    title: publication ?? title,
    name: publication,
    itemCount,
    checkedAt: checkedAt?.toISOString() ?? null,
    lastError,
  };
}

export async function listFeeds({ db }: Storage): Promise<Source[]> {
  const rows = await db
    .select()
    .from(sources)
    .orderBy(sql`lower(coalesce(${sources.publication}, ${sources.title}))`, sources.url);
  return rows.map(toFeed);
}

const identitiesOf = ({ url, finalUrl }: Addresses): string[] =>
  [url, finalUrl ?? url].map((address) => linkIdentity(address));

/** The listed feed at either address, however it is spelled. */
export async function findFeed(db: Db, addresses: Addresses): Promise<FeedRow | undefined> {
  const wanted = identitiesOf(addresses);
  const listed = await db.select().from(sources);
  return listed.find((feed) => identitiesOf(feed).some((identity) => wanted.includes(identity)));
}

/** Inserts those that are not yet listed, and counts them. */
async function insertUnlisted(tx: Db, feeds: NewFeed[]): Promise<number> {
  // Or two editors at once could add one feed in two spellings, or pass the limit.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sources'))`);
  const listed = await tx.select().from(sources);
  const known = new Set(listed.flatMap(identitiesOf));
  const unlisted: NewFeed[] = [];
  for (const feed of feeds) {
    if (identitiesOf(feed).some((identity) => known.has(identity))) continue;
    known.add(linkIdentity(feed.url));
    unlisted.push({ ...feed, url: feed.url.replace(/#.*/, '') });
  }
  const surplus = listed.length + unlisted.length - MOST_FEEDS;
  if (surplus > 0) {
    throw invalid({
      url: `The list holds at most ${MOST_FEEDS} feeds, and this is ${surplus} too many.`,
    });
  }
  if (unlisted.length > 0) await tx.insert(sources).values(unlisted);
  return unlisted.length;
}

/** Adds a feed that has just been read. One that is already listed keeps its id. */
export function insertFeed(
  storage: Storage,
  found: Omit<NewFeed, 'dueAt'>,
): Promise<{ feed: FeedRow; isNew: boolean }> {
  return storage.write(async (tx) => {
    const added = await insertUnlisted(tx, [{ ...found, dueAt: nextTurn(storage.clock()) }]);
    const feed = await findFeed(tx, found);
    if (!feed) throw notFound('feed');
    return { feed, isNew: added > 0 };
  });
}

/** Adds feeds without reading them, and wakes the job that will. Counts those that were new. */
export function queueFeeds(
  storage: Storage,
  feeds: Pick<NewFeed, 'url' | 'publication'>[],
): Promise<number> {
  const dueAt = storage.clock();
  return storage.write((tx, signal) => {
    signal('sources', 'due');
    return insertUnlisted(
      tx,
      feeds.map((feed) => ({ ...feed, title: new URL(feed.url).hostname, dueAt })),
    );
  });
}

/** Without a name, the feed goes by its own title. */
export function nameFeed(storage: Storage, id: string, name: string | null): Promise<Source> {
  return storage.write(async (tx, signal) => {
    const [feed] = await tx
      .update(sources)
      .set({ publication: name || null })
      .where(eq(sources.id, id))
      .returning();
    if (!feed) throw notFound('feed');
    signal('sources', id);
    return toFeed(feed);
  });
}

export function removeFeed(storage: Storage, id: string): Promise<void> {
  return storage.write(async (tx, signal) => {
    const removed = await tx.delete(sources).where(eq(sources.id, id)).returning();
    if (removed.length === 0) throw notFound('feed');
    signal('sources', id);
  });
}
