import {
  type Choice,
  type ChoiceCounts,
  MILESTONES,
  type ReactionResult,
} from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';

import { batched } from '../lib/batcher';
import { notFound, notSignedIn, Refusal } from '../lib/refusal';
import type { Db } from './driver';
import { Ledger } from './ledger';
import { milestones } from './schema/reactions';
import type { Storage } from './storage';
import {
  completeCounts,
  COUNTS_OF_OPINION,
  shownTally,
  type StoredCounts,
  TOPIC_IS_LIVE,
  totalOf,
} from './tallies';

/** One reader's tap. `chosenAt` is in milliseconds, on the server's clock. */
export type Tap = { userId: string; opinionId: string; choice: Choice; chosenAt: number };

type TimedBallot = Map<string, Tap>;
type OpinionState = { topicId: string; live: boolean; counts: ChoiceCounts };

/** What a batch may change, read under its locks. Ballots are keyed by user id + topic id. */
type Standing = {
  readers: Set<string>;
  opinions: Map<string, OpinionState>;
  ballots: Map<string, TimedBallot>;
};

type Outcome = {
  ledger: Ledger;
  written: Map<string, Tap & { topicId: string }>;
  reached: { opinionId: string; total: number }[];
};

const idsOf = (taps: Tap[], key: 'userId' | 'opinionId'): unknown =>
  sql.param(taps.map((tap) => tap[key]));

/** Deleting an account waits for this lock, and editing a topic for the next. */
async function lockReadersAndTopics(
  tx: Db,
  taps: Tap[],
): Promise<{ readers: string[]; topicIds: string[] }> {
  const readers = await tx.execute<{ id: string }>(sql`
    select id from users where id = any(${idsOf(taps, 'userId')}::uuid[]) and not deleted
    order by id for share`);
  const topics = await tx.execute<{ id: string }>(sql`
    select id from topics
    where was_live and id in (select topic_id from opinions where id = any(${idsOf(taps, 'opinionId')}::uuid[]))
    order by id for no key update`);
  return { readers: readers.rows.map(({ id }) => id), topicIds: topics.rows.map(({ id }) => id) };
}

async function readStanding(tx: Db, taps: Tap[]): Promise<Standing> {
  const { readers, topicIds } = await lockReadersAndTopics(tx, taps);
  const { rows } = await tx.execute<{
    id: string;
    topicId: string;
    live: boolean;
    counts: StoredCounts;
    earlier: Tap[] | null;
  }>(sql`
    select o.id, o.topic_id as "topicId", ${TOPIC_IS_LIVE} as live, ${COUNTS_OF_OPINION} as counts, (
      select json_agg(json_build_object('userId', r.user_id, 'opinionId', r.opinion_id,
        'choice', r.choice, 'chosenAt', extract(epoch from r.chosen_at) * 1000))
      from unnest(tapped.user_ids) tapper, lateral (
        select * from reactions where user_id = tapper and topic_id = o.topic_id offset 0
      ) r
    ) as earlier
    from (
      select opinion_id, array_agg(user_id) as user_ids
      from unnest(${idsOf(taps, 'opinionId')}::uuid[], ${idsOf(taps, 'userId')}::uuid[]) tap(opinion_id, user_id)
      group by opinion_id
    ) tapped
    join opinions o on o.id = tapped.opinion_id
    join topics t on t.id = o.topic_id and t.id = any(${sql.param(topicIds)}::uuid[])`);

  const standing: Standing = { readers: new Set(readers), opinions: new Map(), ballots: new Map() };
  for (const { id, topicId, live, counts, earlier } of rows) {
    standing.opinions.set(id, { topicId, live, counts: completeCounts(counts) });
    for (const tap of earlier ?? [])
      ballotOf(standing, tap.userId, topicId).set(tap.opinionId, tap);
  }
  return standing;
}

function ballotOf({ ballots }: Standing, userId: string, topicId: string): TimedBallot {
  const ballot: TimedBallot = ballots.get(userId + topicId) ?? new Map();
  ballots.set(userId + topicId, ballot);
  return ballot;
}

/** Applies one tap in memory, and notes in `outcome` what has to be written. */
function applyTap(tap: Tap, standing: Standing, outcome: Outcome): ReactionResult | Refusal {
  const { userId, opinionId } = tap;
  const opinion = standing.opinions.get(opinionId);
  if (!standing.readers.has(userId)) return notSignedIn();
  if (!opinion) return notFound('opinion');
  if (!opinion.live) return new Refusal(409, 'withdrawn', 'This topic has been withdrawn.');

  const { topicId, counts } = opinion;
  const ballot = ballotOf(standing, userId, topicId);
  const earlier = ballot.get(opinionId);
  if (earlier && earlier.chosenAt > tap.chosenAt)
    return { choice: earlier.choice, tally: shownTally(opinionId, counts) };

  outcome.ledger.enter(topicId, ballot, -1);
  outcome.ledger.enter(topicId, ballot.set(opinionId, tap), 1);
  outcome.written.set(userId + opinionId, { ...tap, topicId });

  counts[tap.choice] += 1;
  if (earlier) counts[earlier.choice] -= 1;
  const total = totalOf(counts);
  if (!earlier && MILESTONES.some((milestone) => milestone === total))
    outcome.reached.push({ opinionId, total });
  return { choice: tap.choice, tally: shownTally(opinionId, counts) };
}

async function writeOutcome(
  tx: Db,
  { ledger, written, reached }: Outcome,
  now: Date,
): Promise<void> {
  await tx.execute(sql`${ledger.asClause()}
    insert into reactions (opinion_id, user_id, topic_id, choice, chosen_at, created_at, updated_at)
    select "opinionId", "userId", "topicId", choice, to_timestamp("chosenAt" / 1000), now, now
    from json_to_recordset(${JSON.stringify([...written.values()])}::text::json)
      as tap("opinionId" uuid, "userId" uuid, "topicId" uuid, choice choice, "chosenAt" float8),
      cast(${now.toISOString()} as timestamptz) as now
    on conflict (opinion_id, user_id) do update
    set choice = excluded.choice, chosen_at = excluded.chosen_at, updated_at = excluded.updated_at`);
  if (reached.length > 0) {
    await tx
      .insert(milestones)
      .values(reached.map((milestone) => ({ ...milestone, reachedAt: now })))
      .onConflictDoNothing();
  }
}

/** Records taps, in order, in one transaction. */
export function recordTaps(storage: Storage, taps: Tap[]): Promise<(ReactionResult | Refusal)[]> {
  return storage.write(async (tx) => {
    const standing = await readStanding(tx, taps);
    const outcome: Outcome = { ledger: new Ledger(), written: new Map(), reached: [] };
    const results = taps.map((tap) => applyTap(tap, standing, outcome));
    await writeOutcome(tx, outcome, storage.clock());
    return results;
  });
}

/** Taps that arrive together share a commit, and each is answered only after it. */
export function createReactionWriter(storage: Storage): (tap: Tap) => Promise<ReactionResult> {
  return batched((taps: Tap[]) => recordTaps(storage, taps));
}
