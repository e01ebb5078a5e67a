import { hash } from 'node:crypto';

import {
  CATEGORIES,
  type Category,
  type Overview,
  type Topic,
  type TopicPage,
  type TopicStub,
} from '@opinion-spectrum/contract';
import { count, desc, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { IS_LIVE, topics } from '../schema/topics';
import { readTopicPage, readTopics, toReaderTopic } from './topic-rows';

/** A device misses a withdrawal only if this many more happen before it next connects. */
export const MOST_WITHDRAWN_IDS = 500;

export type PageQuery = { categories?: readonly Category[]; cursor?: string; limit: number };

export async function readLivePage(db: Db, query: PageQuery): Promise<TopicPage> {
  const { categories = [], cursor, limit } = query;
  const where =
    categories.length > 0
      ? sql`${IS_LIVE} and ${inArray(topics.category, [...categories])}`
      : IS_LIVE;
  const page = await readTopicPage(db, { where, cursor, limit });
  return { ...page, topics: page.topics.map(toReaderTopic) };
}

/** Those of the topics that are live, in no particular order. */
export async function readLiveTopics(db: Db, ids: string[]): Promise<Topic[]> {
  return (await readTopics(db, sql`${IS_LIVE} and ${inArray(topics.id, ids)}`)).map(toReaderTopic);
}

export function stubOf({ id, title, category, publishAt }: Topic): TopicStub {
  return { id, title, category, publishAt };
}

/** Changes with every edit and change of state or date, in whatever order they commit. */
const CHANGE_SUMS = sql<string>`concat_ws(' ',
  sum(${topics.revision}),
  sum(extract(epoch from ${topics.updatedAt})),
  sum(extract(epoch from ${topics.publishAt}))
)`;

export async function readOverview(db: Db): Promise<Omit<Overview, 'samples'>> {
  const [totals, newestPage, withdrawn] = await Promise.all([
    db
      .select({ category: topics.category, total: count(), changes: CHANGE_SUMS })
      .from(topics)
      .where(IS_LIVE)
      .groupBy(topics.category)
      .orderBy(topics.category),
    readLivePage(db, { limit: 1 }),
    db
      .select({ id: topics.id })
      .from(topics)
      .where(isNotNull(topics.withdrawnAt))
      .orderBy(desc(topics.withdrawnAt))
      .limit(MOST_WITHDRAWN_IDS),
  ]);
  const counts = CATEGORIES.map((category) => [
    category,
    totals.find((row) => row.category === category)?.total ?? 0,
  ]);
  const [newest] = newestPage.topics;
  return {
    counts: Object.fromEntries(counts),
    newest: newest ? stubOf(newest) : null,
    withdrawnIds: withdrawn.map(({ id }) => id),
    version: hash('sha256', JSON.stringify(totals), 'base64url'),
  };
}
