import { sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { IS_LIVE, topics } from '../schema/topics';

export type SitemapTopic = { id: string; changedAt: Date };

export const countLiveTopics = async (db: Db): Promise<number> => db.$count(topics, IS_LIVE);

/** Oldest first, so that a new topic changes only the last part. */
export function readSitemapTopics(db: Db, offset: number, limit: number): Promise<SitemapTopic[]> {
  const changedAt = sql`greatest(${topics.publishAt}, ${topics.updatedAt})`;
  return db
    .select({ id: topics.id, changedAt: changedAt.mapWith(topics.updatedAt) })
    .from(topics)
    .where(IS_LIVE)
    .orderBy(topics.publishAt, topics.id)
    .offset(offset)
    .limit(limit);
}
