import type { TopicActivity } from '@opinion-spectrum/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { readEditorTopic, type TopicAccess } from '../editor/editor-topics';
import { flagsSeen } from '../schema/flags';
import type { Storage } from '../storage';

export const lastFlaggedAt = (topicId: SQL): SQL => sql`(
  select max(last_flagged_at) from flag_counts
  where count > 0 and opinion_id = any(array(select id from opinions where topic_id = ${topicId})))`;

/** Adds each topic's total, and whether it has flags that this editor has not seen. */
export async function withActivity<Topic extends { id: string }>(
  db: Db,
  editorId: string,
  topics: Topic[],
): Promise<(Topic & { activity: TopicActivity })[]> {
  const { rows } = await db.execute<TopicActivity>(sql`
    select (
      select coalesce(sum(count), 0)::int from tallies
      where opinion_id = any(array(select id from opinions where topic_id = t.id))
    ) as reactions,
    coalesce(${lastFlaggedAt(sql`t.id`)} > coalesce(seen.up_to, '-infinity'), false) as "hasNewFlags"
    from unnest(${sql.param(topics.map(({ id }) => id))}::uuid[]) with ordinality t(id, turn)
    left join flags_seen seen on seen.topic_id = t.id and seen.editor_id = ${editorId}
    order by turn`);
  return topics.map((topic, index) => ({ ...topic, activity: rows[index] as TopicActivity }));
}

/** The mark never moves back, nor into the future, where it would hide flags still to come. */
export async function markFlagsSeen(
  { db, clock }: Storage,
  access: TopicAccess,
  upTo: Date,
): Promise<void> {
  await readEditorTopic(db, access);
  await db
    .insert(flagsSeen)
    .values({ ...access, upTo: upTo < clock() ? upTo : clock() })
    .onConflictDoUpdate({
      target: [flagsSeen.editorId, flagsSeen.topicId],
      set: { upTo: sql`greatest(${flagsSeen.upTo}, excluded.up_to)` },
    });
}
