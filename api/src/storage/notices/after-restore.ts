import { and, eq, lte, ne, or, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { outbox } from '../schema/outbox';
import { milestones } from '../schema/reactions';
import { topics } from '../schema/topics';

/** A backup cannot know what was sent after it was made, so all that is due by now counts as sent. */
export async function skipDueAnnouncements(tx: Db, now: Date): Promise<void> {
  const wentOut = or(eq(topics.wasLive, true), ne(topics.state, 'draft'));
  const due = tx
    .select({ topicId: topics.id })
    .from(topics)
    .where(and(wentOut, lte(topics.publishAt, now)));
  await tx.execute(sql`insert into announcements (topic_id) ${due} on conflict do nothing`);
  await tx.execute(sql`update announcements set newsletters_sent = null, next_user_id = null
    where next_user_id is not null
      or topic_id::text in (select content from outbox where kind = 'newsletter')`);
  await tx.delete(outbox).where(eq(outbox.kind, 'newsletter'));
  await tx.update(milestones).set({ told: true }).where(eq(milestones.told, false));
}

/**
 * The same for a database loaded from `pg_dump`, at its first start. One row stores the id of the
 * transaction that wrote it, and in a loaded copy that is no longer the row's `xmin`.
 */
export async function skipDueAnnouncementsIfRestored(tx: Db, now: Date): Promise<void> {
  const { rows } = await tx.execute(sql`
    update migrations set written_by = pg_current_xact_id()::xid
    where written_by <> xmin returning version`);
  if (rows.length > 0) await skipDueAnnouncements(tx, now);
}
