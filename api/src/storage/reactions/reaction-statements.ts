import type { Choice } from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';

import { APPLY_COUNT_CHANGES, type CountChangeValues } from './count-changes';
import { statement } from '../database/statement';
import { COUNTS_OF_OPINION, type StoredCounts, TOPIC_IS_LIVE } from './tallies';

/** One reader's tap. `chosenAt` is in milliseconds, on the server's clock. */
export type Tap = { userId: string; opinionId: string; choice: Choice; chosenAt: number };
export type TopicTap = Tap & { topicId: string };

const userIds = sql`${sql.placeholder('userIds')}::uuid[]`;
const opinionIds = sql`${sql.placeholder('opinionIds')}::uuid[]`;

/** `createdAt` is in milliseconds. */
export type LockedReader = { id: string; needsProof: boolean; createdAt: number };

/** Deleting an account waits for this lock. */
export const lockReaders = statement<{ userIds: string[] }, LockedReader>(
  'lock_readers',
  sql`select id, needs_proof as "needsProof",
      round(date_part('epoch', created_at) * 1000) as "createdAt"
    from users where id = any(${userIds}) and not deleted order by id for share`,
);

/** The subquery hides the list's length, for which PostgreSQL would plan every call anew. */
const isTappedOpinion = sql`o.id = any((select ${opinionIds})::uuid[])`;

/** Editing a topic waits for this lock, as do other instances' reactions to it. */
export const lockTopics = statement<{ opinionIds: string[] }, { id: string }>(
  'lock_topics',
  sql`select id from topics
    where was_live and id = any(array(select topic_id from opinions o where ${isTappedOpinion}))
    order by id for no key update`,
);

type TappedOpinion = { id: string; topicId: string; live: boolean; counts: StoredCounts };

export const readOpinions = statement<{ opinionIds: string[] }, TappedOpinion>(
  'read_opinions',
  sql`select o.id, o.topic_id as "topicId", ${TOPIC_IS_LIVE} as live, ${COUNTS_OF_OPINION} as counts
    from opinions o join topics t on t.id = o.topic_id where ${isTappedOpinion}`,
);

/** What each reader had chosen so far in the tapped opinion's whole topic. Takes a pair of ids a tap. */
export const readEarlierTaps = statement<{ opinionIds: string[]; userIds: string[] }, TopicTap>(
  'read_earlier_taps',
  sql`select r.* from unnest(${opinionIds}, ${userIds}) tap(opinion_id, user_id), lateral (
      select user_id as "userId", opinion_id as "opinionId", topic_id as "topicId", choice,
        round(date_part('epoch', chosen_at) * 1000) as "chosenAt"
      from reactions
      where user_id = tap.user_id
        and topic_id = (select topic_id from opinions where id = tap.opinion_id)
      offset 0
    ) r`,
);

/** `taps` is a JSON list of `TopicTap`s. */
export const writeTaps = statement<CountChangeValues & { taps: string; now: string }>(
  'write_taps',
  sql`${APPLY_COUNT_CHANGES}
    insert into reactions (opinion_id, user_id, topic_id, choice, chosen_at, created_at, updated_at)
    select "opinionId", "userId", "topicId", choice, to_timestamp("chosenAt" / 1000), now, now
    from json_to_recordset(${sql.placeholder('taps')}::text::json)
      as tap("opinionId" uuid, "userId" uuid, "topicId" uuid, choice choice, "chosenAt" float8),
      cast(${sql.placeholder('now')} as timestamptz) as now
    on conflict (opinion_id, user_id) do update
    set choice = excluded.choice, chosen_at = excluded.chosen_at, updated_at = excluded.updated_at`,
);
