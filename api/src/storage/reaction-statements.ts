import type { Choice } from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';

import { APPLY_LEDGER, type LedgerValues } from './ledger';
import { statement } from './statement';
import { COUNTS_OF_OPINION, type StoredCounts, TOPIC_IS_LIVE } from './tallies';

/** One reader's tap. `chosenAt` is in milliseconds, on the server's clock. */
export type Tap = { userId: string; opinionId: string; choice: Choice; chosenAt: number };

const userIds = sql`${sql.placeholder('userIds')}::uuid[]`;
const opinionIds = sql`${sql.placeholder('opinionIds')}::uuid[]`;

/** Deleting an account waits for this lock. */
export const lockReaders = statement<{ userIds: string[] }, { id: string }>(
  'lock_readers',
  sql`select id from users where id = any(${userIds}) and not deleted order by id for share`,
);

/** Editing a topic waits for this lock, as do other instances' reactions to it. */
export const lockTopics = statement<{ opinionIds: string[] }, { id: string }>(
  'lock_topics',
  sql`select id from topics
    where was_live and id = any(array(select topic_id from opinions where id = any(${opinionIds})))
    order by id for no key update`,
);

type TappedOpinion = {
  id: string;
  topicId: string;
  live: boolean;
  counts: StoredCounts;
  /** What those who tapped it had chosen so far, in the whole topic. */
  earlier: Tap[] | null;
};

/** Takes one pair of ids for each tap. */
export const readTapped = statement<{ opinionIds: string[]; userIds: string[] }, TappedOpinion>(
  'read_tapped',
  sql`select o.id, o.topic_id as "topicId", ${TOPIC_IS_LIVE} as live, ${COUNTS_OF_OPINION} as counts, (
      select json_agg(json_build_object('userId', r.user_id, 'opinionId', r.opinion_id,
        'choice', r.choice, 'chosenAt', round(date_part('epoch', r.chosen_at) * 1000)))
      from unnest(tapped.user_ids) tapper, lateral (
        select * from reactions where user_id = tapper and topic_id = o.topic_id offset 0
      ) r
    ) as earlier
    from (
      select opinion_id, array_agg(user_id) as user_ids
      from unnest(${opinionIds}, ${userIds}) tap(opinion_id, user_id)
      group by opinion_id
    ) tapped
    join opinions o on o.id = tapped.opinion_id
    join topics t on t.id = o.topic_id`,
);

/** `taps` is a JSON list of taps, each with its `topicId`. */
export const writeTaps = statement<LedgerValues & { taps: string; now: string }>(
  'write_taps',
  sql`${APPLY_LEDGER}
    insert into reactions (opinion_id, user_id, topic_id, choice, chosen_at, created_at, updated_at)
    select "opinionId", "userId", "topicId", choice, to_timestamp("chosenAt" / 1000), now, now
    from json_to_recordset(${sql.placeholder('taps')}::text::json)
      as tap("opinionId" uuid, "userId" uuid, "topicId" uuid, choice choice, "chosenAt" float8),
      cast(${sql.placeholder('now')} as timestamptz) as now
    on conflict (opinion_id, user_id) do update
    set choice = excluded.choice, chosen_at = excluded.chosen_at, updated_at = excluded.updated_at`,
);
