import type { Notice } from '@opinion-spectrum/contract';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { notices, settings } from '../schema/settings';
import { IS_LIVE, topics } from '../schema/topics';

function wordingOf(
  milestone: number | null,
  topicTitle: string,
): Pick<Notice, 'kind' | 'title' | 'body'> {
  if (milestone === null) return { kind: 'daily', title: 'A new debate', body: topicTitle };
  const title = `An opinion you reacted to has ${milestone.toLocaleString('en')} reactions`;
  return { kind: 'milestone', title, body: topicTitle };
}

/** Hands each notice over once, oldest first. Drops those of a withdrawn topic or a toggle now off. */
export async function collectNotices(db: Db, userId: string): Promise<Notice[]> {
  const taken = db
    .$with('taken')
    .as(db.delete(notices).where(eq(notices.userId, userId)).returning());
  const stillWanted = or(
    and(isNull(taken.milestone), eq(settings.notifyDaily, true)),
    and(isNotNull(taken.milestone), eq(settings.notifyMilestones, true)),
  );
  const rows = await db
    .with(taken)
    .select({
      id: taken.id,
      topicId: taken.topicId,
      milestone: taken.milestone,
      createdAt: taken.createdAt,
      topicTitle: topics.title,
    })
    .from(taken)
    .innerJoin(topics, eq(topics.id, taken.topicId))
    .innerJoin(settings, eq(settings.userId, taken.userId))
    .where(and(IS_LIVE, stillWanted))
    .orderBy(taken.createdAt, taken.milestone);
  return rows.map(({ id, topicId, milestone, createdAt, topicTitle }) => ({
    id,
    topicId,
    createdAt: createdAt.toISOString(),
    ...wordingOf(milestone, topicTitle),
  }));
}
