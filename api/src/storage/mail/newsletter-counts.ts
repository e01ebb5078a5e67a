import type { NewsletterCounts } from '@opinion-spectrum/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';

/** Counts the newsletters among the outbox rows that the enclosing statement calls `removed`. */
export function countRemovedNewsletters(outcome: 'sent' | 'failed'): SQL {
  const column = sql.identifier(`newsletters_${outcome}`);
  return sql`update announcements set ${column} = ${column} + gone.count
    from (
      select content::uuid as id, count(*) from removed where kind = 'newsletter' group by content
    ) gone where topic_id = gone.id`;
}

/** One that the relay rejected counts as failed, though a later try may still send it. */
export async function readNewsletterCounts(
  db: Db,
  topicId: string,
  now: Date,
): Promise<NewsletterCounts | null> {
  const { rows } = await db.execute<NewsletterCounts>(sql`
    select coalesce(a.newsletters_sent, 0) as sent, queued.total - queued.failed as waiting,
      coalesce(a.newsletters_failed, 0) + queued.failed as failed
    from (
      select count(*)::int as total,
        count(*) filter (where rejected or expires_at <= ${now.toISOString()})::int as failed
      from outbox where kind = 'newsletter' and content = ${topicId}
    ) queued
    left join announcements a on a.topic_id = ${topicId}
    where a.topic_id is null or a.newsletters_sent is not null`);
  return rows[0] ?? null;
}
