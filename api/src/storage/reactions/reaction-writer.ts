import { type ChoiceCounts, MILESTONES, type ReactionResult } from '@opinion-spectrum/contract';

import { batched } from '../../lib/batcher';
import { notFound, notSignedIn, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { CountChanges } from './count-changes';
import {
  lockReaders,
  lockTopics,
  type TopicTap,
  readEarlierTaps,
  readOpinions,
  type Tap,
  writeTaps,
} from './reaction-statements';
import { milestones } from '../schema/reactions';
import type { Storage } from '../storage';
import { completeCounts, shownTally, totalOf } from './tallies';

type TapsByOpinion = Map<string, Tap>;
type OpinionState = { topicId: string; live: boolean; counts: ChoiceCounts };

/** What a batch may change, read under its locks. Choices are keyed by topic id, then user id. */
type LockedRows = {
  readers: Set<string>;
  opinions: Map<string, OpinionState>;
  choicesByTopic: Map<string, Map<string, TapsByOpinion>>;
};

type Outcome = {
  changes: CountChanges;
  written: Map<string, TopicTap>;
  reached: { opinionId: string; total: number }[];
};

const idsIn = (rows: { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));

async function lockAndRead(tx: Db, taps: Tap[]): Promise<LockedRows> {
  const userIds = taps.map(({ userId }) => userId);
  const opinionIds = taps.map(({ opinionId }) => opinionId);
  const tapped = { opinionIds: [...new Set(opinionIds)] };
  // Sent together and run in order, so the reads see all that was committed before the locks.
  const [readers, topics, opinions, earlier] = await Promise.all([
    lockReaders(tx, { userIds }),
    lockTopics(tx, tapped),
    readOpinions(tx, tapped),
    readEarlierTaps(tx, { opinionIds, userIds }),
  ]);

  const lockedTopics = idsIn(topics);
  const locked: LockedRows = {
    readers: idsIn(readers),
    opinions: new Map(),
    choicesByTopic: new Map(),
  };
  for (const { id, topicId, live, counts } of opinions) {
    if (lockedTopics.has(topicId))
      locked.opinions.set(id, { topicId, live, counts: completeCounts(counts) });
  }
  for (const tap of earlier) choicesOf(locked, tap.userId, tap.topicId).set(tap.opinionId, tap);
  return locked;
}

function choicesOf({ choicesByTopic }: LockedRows, userId: string, topicId: string): TapsByOpinion {
  const ofTopic = choicesByTopic.get(topicId) ?? new Map<string, TapsByOpinion>();
  const choices: TapsByOpinion = ofTopic.get(userId) ?? new Map();
  choicesByTopic.set(topicId, ofTopic.set(userId, choices));
  return choices;
}

/** Applies one tap in memory, and notes in `outcome` what has to be written. */
function applyTap(tap: Tap, locked: LockedRows, outcome: Outcome): ReactionResult | Refusal {
  const { userId, opinionId } = tap;
  const opinion = locked.opinions.get(opinionId);
  if (!locked.readers.has(userId)) return notSignedIn();
  if (!opinion) return notFound('opinion');
  if (!opinion.live) return new Refusal(409, 'withdrawn', 'This topic has been withdrawn.');

  const { topicId, counts } = opinion;
  const choices = choicesOf(locked, userId, topicId);
  const earlier = choices.get(opinionId);
  if (earlier && earlier.chosenAt > tap.chosenAt)
    return { choice: earlier.choice, tally: shownTally(opinionId, counts) };

  outcome.changes.choose(topicId, choices, tap);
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
  { changes, written, reached }: Outcome,
  now: Date,
): Promise<void> {
  const taps = JSON.stringify([...written.values()]);
  await writeTaps(tx, { ...changes.values(), taps, now: now.toISOString() });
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
      const locked = await lockAndRead(tx, taps);
      const outcome: Outcome = { changes: new CountChanges(), written: new Map(), reached: [] };
      const results = taps.map((tap) => applyTap(tap, locked, outcome));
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
