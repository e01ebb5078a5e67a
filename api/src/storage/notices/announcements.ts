import { DAY_MS } from '@opinion-spectrum/contract';
import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  max,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';

import { endOf } from '../../lib/lifetimes';
import { type Db, GROWS_WITH_READERS } from '../database/driver';
import { outbox } from '../schema/outbox';
import { milestones } from '../schema/reactions';
import { announcements, notices, settings } from '../schema/settings';
import { IS_LIVE, topics } from '../schema/topics';
import type { Storage } from '../storage';

/** Few enough that other writes never wait long for a turn's locks. */
export const READERS_PER_TURN = 500;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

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

/** Tells one turn's readers, from `first` on, and returns the reader to go on with. */
async function announceFrom(
  tx: Db,
  topicId: string,
  first: string,
  now: Date,
): Promise<string | null> {
  const [next] = await tx
    .select({ id: settings.userId })
    .from(settings)
    .where(gte(settings.userId, first))
    .orderBy(settings.userId)
    .offset(READERS_PER_TURN)
    .limit(1);
  const isInTurn = and(gte(settings.userId, first), next && lt(settings.userId, next.id));

  const noticeTime = await lockNoticeTime(tx, now);
  await tx.execute(sql`
    insert into notices (user_id, topic_id, created_at)
    select user_id, ${topicId}, ${noticeTime} from settings
    where ${isInTurn} and notify_daily for share`);
  await tx.execute(sql`
    insert into outbox (kind, recipient, content, user_id, due_at, expires_at)
    select 'newsletter', (select email from users where id = user_id), ${topicId}, user_id,
      ${now.toISOString()}, ${endOf('newsletter', now).toISOString()}
    from settings where ${isInTurn} and newsletter_confirmed_at is not null for share`);
  // Without statistics, the planner takes a long queue for a short one and sorts it at every claim.
  if (!next && first !== LOWEST_ID)
    await tx.execute(sql`analyze (skip_locked) outbox (kind, due_at, expires_at)`);
  return next?.id ?? null;
}

/** Opens an announcement for each recent topic that has had none. */
export async function startAnnouncements({ db, clock }: Storage): Promise<void> {
  await db.execute(sql`
    insert into announcements (topic_id, next_user_id, newsletters_sent)
    select id, ${LOWEST_ID}, 0 from topics where ${and(IS_LIVE, isRecent(clock()))} order by id
    on conflict do nothing`);
}

/** Records the notices and queues the newsletters of some more readers. False when none is left. */
export function announceToNextReaders(storage: Storage): Promise<boolean> {
  return storage.write(async (tx, signal) => {
    const now = storage.clock();
    const [open] = await tx
      .select({ topicId: announcements.topicId, first: announcements.nextUserId })
      .from(announcements)
      .innerJoin(topics, eq(topics.id, announcements.topicId))
      .where(and(isNotNull(announcements.nextUserId), IS_LIVE, isRecent(now)))
      .orderBy(topics.publishAt, topics.id)
      .limit(1)
      .for('update', { of: announcements });
    if (!open?.first) return false;

    const nextUserId = await announceFrom(tx, open.topicId, open.first, now);
    await tx
      .update(announcements)
      .set({ nextUserId })
      .where(eq(announcements.topicId, open.topicId));
    signal('mail', 'newsletter');
    return true;
  });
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
