import {
  CHOICE_SCORES,
  CHOICES,
  DAY_MS,
  type OwnReaction,
  type OwnReactionPage,
  POSITIONS,
  type ReaderRange,
} from '@opinion-spectrum/contract';
import { idSchema } from '@opinion-spectrum/contract/schemas';
import { sql } from 'drizzle-orm';
import * as z from 'zod';

import { cutPage, decodeCursor } from '../../lib/cursor';
import type { Db } from '../database/driver';
import { completeCounts, type StoredCounts, TOPIC_IS_LIVE } from './tallies';

const REACTIONS_PER_PAGE = 1000;
const UNFINISHED_DEBATES_SHOWN = 10;
/** Covers the app's eight calendar weeks in any time zone. */
const RECENT_MS = 9 * 7 * DAY_MS;
const SUPPORTIVE = CHOICES.filter((choice) => CHOICE_SCORES[choice] > 0);

const placeSchema = z.tuple([idSchema, idSchema]);

export async function readOwnReactions(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<OwnReactionPage> {
  const place = cursor && decodeCursor(cursor, placeSchema);
  // Sorted first, so that only one page's topics and opinions are looked up.
  const { rows } = await db.execute<OwnReaction>(sql`
    select opinion_id as "opinionId", topic_id as "topicId",
      (select position from opinions where id = opinion_id), choice
    from (
      select topic_id, opinion_id, choice from reactions where user_id = ${userId}
        ${place ? sql`and (topic_id, opinion_id) > (${place[0]}, ${place[1]})` : undefined}
      order by topic_id, opinion_id offset 0
    ) r
    where (select ${TOPIC_IS_LIVE} from topics t where t.id = topic_id)
    order by topic_id, opinion_id limit ${REACTIONS_PER_PAGE + 1}`);
  const { page, nextCursor } = cutPage(rows, REACTIONS_PER_PAGE, (row) => [
    row.topicId,
    row.opinionId,
  ]);
  return { reactions: page, nextCursor };
}

type RangeRow = Omit<ReaderRange, 'positions' | 'skipped'> & {
  counts: Record<number, StoredCounts> | null;
  unfinished: (Omit<ReaderRange['skipped'][number], 'positions'> & { reacted: number[] })[] | null;
};

export async function readRange(db: Db, userId: string, now: Date): Promise<ReaderRange> {
  const since = new Date(now.getTime() - RECENT_MS).toISOString();
  const { rows } = await db.execute<RangeRow>(sql`
    with own as (
      select r.topic_id, o.position, r.choice, r.chosen_at, t.left_label, t.publish_at,
        r.choice::text = any(${sql.param(SUPPORTIVE)}::text[]) as supportive
      from reactions r join opinions o on o.id = r.opinion_id join topics t on t.id = r.topic_id
      where r.user_id = ${userId} and ${TOPIC_IS_LIVE}
    ), debates as (
      select topic_id, publish_at, array_agg(position) as reacted, count(*) = 4 as completed,
        bool_or(supportive and position <= 2) and bool_or(supportive and position > 2) as both_halves,
        max(chosen_at) filter (where supportive) as supported_at, min(chosen_at) as began_at
      from own group by topic_id, publish_at
    )
    select
      (select count(*)::int from debates) as "debatesStarted",
      (select count(*)::int from debates where completed) as "debatesCompleted",
      (select coalesce(json_agg(json_build_object('at', began_at, 'completed', completed) order by began_at), '[]')
        from debates where began_at >= ${since}) as recent,
      (select json_object_agg(position, counts) from (
        select position, json_object_agg(choice, count) as counts
        from (select position, choice, count(*) from own where left_label is null group by position, choice) cells
        group by position
      ) by_position) as counts,
      (select json_build_object('topicId', t.id, 'title', t.title, 'at', supported_at)
        from (select * from debates where both_halves order by supported_at desc limit 1) latest
        join topics t on t.id = topic_id) as "bothHalves",
      (select json_agg(json_build_object('topicId', t.id, 'title', t.title, 'leftLabel', t.left_label,
          'rightLabel', t.right_label, 'reacted', reacted) order by t.publish_at desc)
        from (select * from debates where not completed order by publish_at desc limit ${UNFINISHED_DEBATES_SHOWN}) newest
        join topics t on t.id = topic_id) as unfinished`);

  const { counts, unfinished, bothHalves, recent, ...debates } = rows[0] as RangeRow;
  return {
    ...debates,
    recent: recent.map(({ at, completed }) => ({ at: new Date(at).toISOString(), completed })),
    positions: POSITIONS.map((position) => ({
      position,
      counts: completeCounts(counts?.[position] ?? null),
    })),
    bothHalves: bothHalves && { ...bothHalves, at: new Date(bothHalves.at).toISOString() },
    skipped: (unfinished ?? []).map(({ reacted, ...topic }) => ({
      ...topic,
      positions: POSITIONS.filter((position) => !reacted.includes(position)),
    })),
  };
}
