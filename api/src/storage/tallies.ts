import {
  type ChoiceCounts,
  CHOICES,
  FEWEST_REACTIONS_SHOWN,
  type Tally,
} from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';

import { notFound, Refusal } from '../lib/refusal';
import type { Db } from './driver';
import { LIVE_STATES } from './schema/topics';

export type StoredCounts = Partial<ChoiceCounts> | null;

/** The `StoredCounts` of the opinion that the enclosing query calls `o`. */
export const COUNTS_OF_OPINION = sql.raw(
  '(select json_object_agg(choice, count) from tallies where opinion_id = o.id)',
);

/** Whether readers can see the topic that the enclosing query calls `t`. */
export const TOPIC_IS_LIVE = sql.raw(`t.state in ${LIVE_STATES}`);

export function completeCounts(stored: StoredCounts): ChoiceCounts {
  return Object.fromEntries(
    CHOICES.map((choice) => [choice, stored?.[choice] ?? 0]),
  ) as ChoiceCounts;
}

export function totalOf(counts: ChoiceCounts): number {
  return CHOICES.reduce((sum, choice) => sum + counts[choice], 0);
}

/** Every tally that leaves the server is made here, so none shows a breakdown too early. */
export function shownTally(opinionId: string, stored: StoredCounts): Tally {
  const counts = completeCounts(stored);
  const total = totalOf(counts);
  return { opinionId, counts: total >= FEWEST_REACTIONS_SHOWN ? counts : null, total };
}

export async function readTally(db: Db, opinionId: string, userId: string): Promise<Tally> {
  const { rows } = await db.execute<{ reacted: boolean; counts: StoredCounts }>(sql`
    select exists(select from reactions where opinion_id = o.id and user_id = ${userId}) as reacted,
      ${COUNTS_OF_OPINION} as counts
    from opinions o join topics t on t.id = o.topic_id
    where o.id = ${opinionId} and ${TOPIC_IS_LIVE}`);
  const [opinion] = rows;
  if (!opinion) throw notFound('opinion');
  if (!opinion.reacted)
    throw new Refusal(403, 'react_first', 'React to this opinion to see how others did.');
  return shownTally(opinionId, opinion.counts);
}
