import type { Choice, Position, Recap } from '@opinion-spectrum/contract';
import { campsFor, commonGroundAmong } from '@opinion-spectrum/contract/rules';
import { sql } from 'drizzle-orm';

import { batched } from '../../lib/batcher';
import { notFound, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { crowdIn } from './count-changes';
import {
  COUNTS_OF_OPINION,
  type Lookup,
  shownTally,
  type StoredCounts,
  lookupTable,
  TOPIC_IS_LIVE,
} from './tallies';

type TopicRow = {
  id: string;
  opinions: { opinionId: string; position: Position; counts: StoredCounts }[];
  patterns: Record<string, number> | null;
  /** The requesting readers' own choices, by user id and then by opinion id. */
  choices: Record<string, Partial<Record<string, Choice>> | null>;
};

/** Computes the left and right camps once, and builds each reader's recap from them. */
function recapsOf(topic: TopicRow): (userId: string) => Recap | Refusal {
  const opinionIds = topic.opinions.map(({ opinionId }) => opinionId);
  const crowd = crowdIn(topic.patterns ?? {}, opinionIds);
  const shared = topic.opinions.map(({ opinionId, position, counts }, index) => ({
    opinionId,
    position,
    tally: shownTally(opinionId, counts),
    camps: campsFor(crowd, index),
  }));
  const commonGround = commonGroundAmong(shared);

  return (userId) => {
    const opinions = shared.flatMap((opinion) => {
      const choice = topic.choices[userId]?.[opinion.opinionId];
      return choice ? { ...opinion, choice } : [];
    });
    if (opinions.length < shared.length)
      return new Refusal(403, 'react_first', 'React to all four opinions to see the recap.');
    return { opinions, commonGround };
  };
}

/** Reads the counts in `patterns`, not each reaction, so the cost does not grow with readers. */
async function readRecaps(db: Db, lookups: Lookup[]): Promise<(Recap | Refusal)[]> {
  const { rows } = await db.execute<TopicRow>(sql`
    select t.id, askers.choices, (
      select json_agg(json_build_object('opinionId', o.id, 'position', o.position,
        'counts', ${COUNTS_OF_OPINION}) order by o.position)
      from opinions o where o.topic_id = t.id
    ) as opinions,
    (select json_object_agg(pattern, readers) from patterns where topic_id = t.id and readers > 0) as patterns
    from (
      select id, json_object_agg(user_id, (
        select json_object_agg(opinion_id, choice) from reactions
        where user_id = asked.user_id and topic_id = asked.id
      )) as choices
      from ${lookupTable(lookups)} group by id
    ) askers
    join topics t on t.id = askers.id and ${TOPIC_IS_LIVE}`);
  const recaps = new Map(rows.map((topic) => [topic.id, recapsOf(topic)]));
  return lookups.map(({ id, userId }) => recaps.get(id)?.(userId) ?? notFound('topic'));
}

/** Readers who ask together share one query, so nothing is cached and no recap is ever stale. */
export function createRecapReader(db: Db): (lookup: Lookup) => Promise<Recap> {
  return batched((lookups: Lookup[]) => readRecaps(db, lookups));
}
