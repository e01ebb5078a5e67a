import { type ChoiceCounts, MILESTONES, type ReactionResult } from '@opinion-spectrum/contract';

import { batched } from '../../lib/batcher';
import { notFound, notSignedIn, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { Ledger } from './ledger';
import {
  lockReaders,
  lockTopics,
  type PlacedTap,
  readBallots,
  readOpinions,
  type Tap,
  writeTaps,
} from './reaction-statements';
import { milestones } from '../schema/reactions';
import type { Storage } from '../storage';
import { completeCounts, shownTally, totalOf } from './tallies';

type TimedBallot = Map<string, Tap>;
type OpinionState = { topicId: string; live: boolean; counts: ChoiceCounts };

/** What a batch may change, read under its locks. Ballots are keyed by topic id, then user id. */
type Standing = {
  readers: Set<string>;
  opinions: Map<string, OpinionState>;
  ballots: Map<string, Map<string, TimedBallot>>;
};

type Outcome = {
  ledger: Ledger;
  written: Map<string, PlacedTap>;
  reached: { opinionId: string; total: number }[];
};

const idsIn = (rows: { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));

async function readStanding(tx: Db, taps: Tap[]): Promise<Standing> {
  const userIds = taps.map(({ userId }) => userId);
  const opinionIds = taps.map(({ opinionId }) => opinionId);
  const tapped = { opinionIds: [...new Set(opinionIds)] };
  // Sent together and run in order, so the reads see all that was committed before the locks.
  const [readers, topics, opinions, earlier] = await Promise.all([
    lockReaders(tx, { userIds }),
    lockTopics(tx, tapped),
    readOpinions(tx, tapped),
    readBallots(tx, { opinionIds, userIds }),
  ]);

  const lockedTopics = idsIn(topics);
  const standing: Standing = { readers: idsIn(readers), opinions: new Map(), ballots: new Map() };
  for (const { id, topicId, live, counts } of opinions) {
    if (lockedTopics.has(topicId))
      standing.opinions.set(id, { topicId, live, counts: completeCounts(counts) });
  }
  for (const tap of earlier) ballotOf(standing, tap.userId, tap.topicId).set(tap.opinionId, tap);
  return standing;
}

function ballotOf({ ballots }: Standing, userId: string, topicId: string): TimedBallot {
  const ofTopic = ballots.get(topicId) ?? new Map<string, TimedBallot>();
  const ballot: TimedBallot = ofTopic.get(userId) ?? new Map();
  ballots.set(topicId, ofTopic.set(userId, ballot));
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

  outcome.ledger.choose(topicId, ballot, tap);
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
  const taps = JSON.stringify([...written.values()]);
  await writeTaps(tx, { ...ledger.values(), taps, now: now.toISOString() });
  if (reached.length > 0) {
    await tx
      .insert(milestones)
      .values(reached.map((milestone) => ({ ...milestone, reachedAt: now })))
      .onConflictDoNothing();
  }
}

/** Records taps, in order, in one transaction. */
export function recordTaps(storage: Storage, taps: Tap[]): Promise<(ReactionResult | Refusal)[]> {
  return storage.write(
    async (tx) => {
      const standing = await readStanding(tx, taps);
      const outcome: Outcome = { ledger: new Ledger(), written: new Map(), reached: [] };
      const results = taps.map((tap) => applyTap(tap, standing, outcome));
      await writeOutcome(tx, outcome, storage.clock());
      return results;
    },
    { readsFirst: true },
  );
}

/** Taps that arrive together share a commit, and each is answered only after it. */
export function createReactionWriter(storage: Storage): (tap: Tap) => Promise<ReactionResult> {
  return batched((taps: Tap[]) => recordTaps(storage, taps));
}
