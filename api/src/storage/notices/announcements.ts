import { DAY_MS } from '@opinion-spectrum/contract';
import { and, eq, gt, notExists, sql } from 'drizzle-orm';

import { endOf } from '../../lib/lifetimes';
import { type Db, GROWS_WITH_READERS } from '../database/driver';
import { milestones } from '../schema/reactions';
import { announcements } from '../schema/settings';
import { IS_LIVE, topics } from '../schema/topics';
import type { Storage } from '../storage';

// Each statement below locks the settings rows that it reads, so a reader who is opting out or
// deleting their account at that moment is either left out or has the new row removed.

async function tellOfTopic(tx: Db, topicId: string, now: Date): Promise<void> {
  await tx.execute(sql`
    insert into notices (user_id, topic_id, created_at)
    select user_id, ${topicId}, ${now.toISOString()} from settings where notify_daily for share`);
  await tx.execute(sql`
    insert into outbox (kind, recipient, content, user_id, due_at, expires_at)
    select 'newsletter', u.email, ${topicId}, u.id,
      ${now.toISOString()}, ${endOf('newsletter', now).toISOString()}
    from settings s join users u on u.id = s.user_id
    where s.newsletter_confirmed_at is not null for share of s`);
}

/** Records the notices and queues the newsletter of each fresh topic that has had none. */
export async function announceNewTopics(storage: Storage): Promise<void> {
  const { db, clock } = storage;
  const announced = db.select().from(announcements).where(eq(announcements.topicId, topics.id));
  const dayAgo = new Date(clock().getTime() - DAY_MS);
  const fresh = await db
    .select({ topicId: topics.id })
    .from(topics)
    .where(and(IS_LIVE, gt(topics.publishAt, dayAgo), notExists(announced)))
    .orderBy(topics.publishAt);

  for (const { topicId } of fresh) {
    await storage.write(async (tx, announce) => {
      const claimed = await tx
        .insert(announcements)
        .values({ topicId })
        .onConflictDoNothing()
        .returning();
      if (claimed.length === 0) return;
      await tellOfTopic(tx, topicId, clock());
      announce('mail', 'newsletter');
    }, GROWS_WITH_READERS);
  }
}

/** Tells the readers whose reactions made up one untold milestone. False when there is none. */
export function announceNextMilestone(storage: Storage): Promise<boolean> {
  return storage.write(async (tx) => {
    const [milestone] = await tx
      .select()
      .from(milestones)
      .where(eq(milestones.told, false))
      .orderBy(milestones.reachedAt, milestones.total)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!milestone) return false;

    const { opinionId, total, reachedAt } = milestone;
    await tx.execute(sql`
      insert into notices (user_id, topic_id, milestone, created_at)
      select s.user_id, r.topic_id, ${total}, ${storage.clock().toISOString()}
      from reactions r join settings s using (user_id)
      where r.opinion_id = ${opinionId} and r.created_at <= ${reachedAt.toISOString()}
        and s.notify_milestones
      for share of s`);
    await tx
      .update(milestones)
      .set({ told: true })
      .where(and(eq(milestones.opinionId, opinionId), eq(milestones.total, total)));
    return true;
  });
}
