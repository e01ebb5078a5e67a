import type { Choice, Position, Recap } from '@opinion-spectrum/contract';
import { campsFor, commonGroundAmong } from '@opinion-spectrum/contract/rules';
import { sql } from 'drizzle-orm';

import { notFound, Refusal } from '../lib/refusal';
import type { Db } from './driver';
import { choicesIn } from './ledger';
import { COUNTS_OF_OPINION, shownTally, type StoredCounts, TOPIC_IS_LIVE } from './tallies';

type OpinionRow = {
  opinionId: string;
  position: Position;
  choice: Choice | null;
  counts: StoredCounts;
};

/** Reads the topic's patterns, never its reactions, so its cost is the same for any number of readers. */
export async function readRecap(db: Db, topicId: string, userId: string): Promise<Recap> {
  const { rows } = await db.execute<{
    opinions: OpinionRow[];
    patterns: Record<string, number> | null;
  }>(sql`
    select (
      select json_agg(json_build_object('opinionId', o.id, 'position', o.position, 'counts', ${COUNTS_OF_OPINION},
        'choice', (select choice from reactions where opinion_id = o.id and user_id = ${userId})) order by o.position)
      from opinions o where o.topic_id = t.id
    ) as opinions,
    (select json_object_agg(pattern, readers) from patterns where topic_id = t.id and readers > 0) as patterns
    from topics t where t.id = ${topicId} and ${TOPIC_IS_LIVE}`);
  const [topic] = rows;
  if (!topic) throw notFound('topic');

  const opinionIds = topic.opinions.map(({ opinionId }) => opinionId);
  const crowd = Object.entries(topic.patterns ?? {}).map(([pattern, readers]) => ({
    choices: choicesIn(pattern, opinionIds),
    readers,
  }));
  const opinions = topic.opinions.map(({ opinionId, position, choice, counts }, index) => {
    if (!choice)
      throw new Refusal(403, 'react_first', 'React to all four opinions to see the recap.');
    return {
      opinionId,
      position,
      choice,
      tally: shownTally(opinionId, counts),
      camps: campsFor(crowd, index),
    };
  });
  return { opinions, commonGround: commonGroundAmong(opinions) };
}
