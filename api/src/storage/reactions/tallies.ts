import {
  type Choice,
  type ChoiceCounts,
  CHOICES,
  FEWEST_REACTIONS_SHOWN,
  type OwnTally,
  type Tally,
} from '@opinion-spectrum/contract';
import { type Param, type SQL, sql } from 'drizzle-orm';

import { batched } from '../../lib/batcher';
import { notFound, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { LIVE_STATES } from '../schema/topics';

export type StoredCounts = Partial<ChoiceCounts> | null;

/** The `StoredCounts` of the opinion that the enclosing query calls `o`. */
export const COUNTS_OF_OPINION = sql.raw(
  '(select json_object_agg(choice, count) from tallies where opinion_id = o.id)',
);

/** Whether readers can see the topic that the enclosing query calls `t`. */
export const TOPIC_IS_LIVE = sql.raw(`t.state in ${LIVE_STATES}`);

const NO_REACTIONS = Object.fromEntries(CHOICES.map((choice) => [choice, 0])) as ChoiceCounts;

export function completeCounts(stored: StoredCounts): ChoiceCounts {
  return { ...NO_REACTIONS, ...stored };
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

/** A reader's request for a tally or a recap, whose `id` is the opinion's or the topic's. */
export type Lookup = { id: string; userId: string };

/** The lookups as a table `asked(id, user_id, turn)`. */
export function lookupTable(lookups: Lookup[]): SQL {
  const column = (key: keyof Lookup): Param => sql.param(lookups.map((each) => each[key]));
  return sql`unnest(${column('id')}::uuid[], ${column('userId')}::uuid[])
    with ordinality asked(id, user_id, turn)`;
}

async function readTallies(db: Db, lookups: Lookup[]): Promise<(OwnTally | Refusal)[]> {
  type Row = { id: string; live: boolean | null; choice: Choice | null; counts: StoredCounts };
  // Subqueries, since a join would be planned from statistics that lack today's topic.
  const { rows } = await db.execute<Row>(sql`
    select o.id, ${COUNTS_OF_OPINION} as counts,
      (select ${TOPIC_IS_LIVE} from topics t
        where t.id = (select topic_id from opinions where id = o.id)) as live,
      (select choice from reactions where opinion_id = o.id and user_id = o.user_id) as choice
    from (select * from ${lookupTable(lookups)}) o order by turn`);
  return rows.map(({ id, live, choice, counts }) => {
    if (!live) return notFound('opinion');
    if (!choice)
      return new Refusal(403, 'react_first', 'React to this opinion to see how others did.');
    return { ...shownTally(id, counts), choice };
  });
}

/** Readers who ask together share one query. */
export function createTallyReader(db: Db): (lookup: Lookup) => Promise<OwnTally> {
  return batched((lookups: Lookup[]) => readTallies(db, lookups));
}
