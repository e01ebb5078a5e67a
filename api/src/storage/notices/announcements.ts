import { DAY_MS } from '@opinion-spectrum/contract';
import {
  and,
  eq,
  gt,
  inArray,
  isNull,
  max,
  notExists,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';

import { endOf } from '../../lib/lifetimes';
import { type Db, GROWS_WITH_READERS } from '../database/driver';
import { outbox } from '../schema/outbox';
import { milestones } from '../schema/reactions';
import { announcements, notices } from '../schema/settings';
import { IS_LIVE, topics } from '../schema/topics';
import type { Storage } from '../storage';

/** Readers are told of a topic only while it is less than a day old. */
export const isRecent = (now: Date): SQL => gt(topics.publishAt, new Date(now.getTime() - DAY_MS));

/**
 * The time for this transaction's notices. Writers take turns and each gets a later time, or a
 * device's cursor could pass a notice that was not committed yet.
 */
async function lockNoticeTime(tx: Db, now: Date): Promise<string> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('opinion-spectrum notices'))`);
  const [newest] = await tx.select({ time: max(notices.createdAt) }).from(notices);
  return new Date(Math.max(now.getTime(), (newest?.time?.getTime() ?? 0) + 1)).toISOString();
}

// Each insert below locks the settings rows that it reads, so a reader who is opting out or
// deleting their account at that moment is either left out or has the new row removed.

async function announceTopic(tx: Db, topicId: string, now: Date): Promise<void> {
  const noticeTime = await lockNoticeTime(tx, now);
  await tx.execute(sql`
    insert into notices (user_id, topic_id, created_at)
    select user_id, ${topicId}, ${noticeTime} from settings where notify_daily for share`);
  await tx.execute(sql`
    insert into outbox (kind, recipient, content, user_id, due_at, expires_at)
    select 'newsletter', u.email, ${topicId}, u.id,
      ${now.toISOString()}, ${endOf('newsletter', now).toISOString()}
    from settings s join users u on u.id = s.user_id
    where s.newsletter_confirmed_at is not null for share of s`);
}

/** Records the notices and queues the newsletter of each recent topic that has had none. */
export async function announceNewTopics(storage: Storage): Promise<void> {
  const { db, clock } = storage;
  const announced = db.select().from(announcements).where(eq(announcements.topicId, topics.id));
  const due = await db
    .select({ topicId: topics.id })
    .from(topics)
    .where(and(IS_LIVE, isRecent(clock()), notExists(announced)))
    .orderBy(topics.publishAt);

  for (const { topicId } of due) {
    await storage.write(async (tx, signal) => {
      const claimed = await tx
        .insert(announcements)
        .values({ topicId, newslettersSent: 0 })
        .onConflictDoNothing()
        .returning();
      if (claimed.length === 0) return;
      await announceTopic(tx, topicId, clock());
      signal('mail', 'newsletter');
    }, GROWS_WITH_READERS);
  }
}

/** Drops the paused newsletters of topics over a day old, and resumes those of topics that are back. */
export function resumeAnnouncements(storage: Storage): Promise<void> {
  return storage.write(async (tx, signal) => {
    const now = storage.clock();
    const isPaused = and(eq(outbox.kind, 'newsletter'), isNull(outbox.dueAt));
    const recentTopics = (among?: SQL): SQL =>
      sql`(select ${topics.id}::text from ${topics} where ${and(isRecent(now), among)})`;

    await tx.delete(outbox).where(and(isPaused, notInArray(outbox.content, recentTopics())));
    await tx
      .update(outbox)
      .set({ dueAt: now })
      .where(and(isPaused, inArray(outbox.content, recentTopics(IS_LIVE))));
    signal('mail', 'newsletter');
  }, GROWS_WITH_READERS);
}

/** Notifies the readers whose reactions made up one new milestone. False when there is none. */
export function notifyOfNextMilestone(storage: Storage): Promise<boolean> {
  return storage.write(async (tx) => {
    const noticeTime = await lockNoticeTime(tx, storage.clock());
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
      insert into notices (user_id, topic_id, opinion_id, milestone, created_at)
      select s.user_id, r.topic_id, r.opinion_id, ${total}, ${noticeTime}
      from reactions r join settings s using (user_id)
      where r.opinion_id = ${opinionId} and r.created_at <= ${reachedAt.toISOString()}
        and s.notify_milestones
      for share of s`);
    await tx
      .update(milestones)
      .set({ told: true })
      .where(and(eq(milestones.opinionId, opinionId), eq(milestones.total, total)));
    return true;
  }, GROWS_WITH_READERS);
}
