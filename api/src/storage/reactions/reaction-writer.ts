import { MILESTONES, type ReactionResult } from '@opinion-spectrum/contract';

import { batched } from '../../lib/batcher';
import { Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { admitReader, lockReadersAndOpinions, type ReadersAndOpinions } from './admission';
import { CountChanges, NEW_ACCOUNT_MS } from './count-changes';
import { type TopicTap, readEarlierTaps, type Tap, writeTaps } from './reaction-statements';
import { milestones } from '../schema/reactions';
import type { Storage } from '../storage';
import { shownTally, totalOf } from './tallies';

type TapsByOpinion = Map<string, Tap>;

/** What a batch may change, read under its locks. Choices are keyed by topic id, then user id. */
type LockedRows = ReadersAndOpinions & {
  choicesByTopic: Map<string, Map<string, TapsByOpinion>>;
};

type Outcome = {
  now: Date;
  changes: CountChanges;
  written: Map<string, TopicTap>;
  reached: { opinionId: string; total: number }[];
};

async function lockAndRead(tx: Db, taps: Tap[]): Promise<LockedRows> {
  const userIds = taps.map(({ userId }) => userId);
  const opinionIds = taps.map(({ opinionId }) => opinionId);
  // Sent together and run in order, so the earlier taps are read under the locks.
  const [named, earlier] = await Promise.all([
    lockReadersAndOpinions(tx, taps),
    readEarlierTaps(tx, { opinionIds, userIds }),
  ]);
  const locked: LockedRows = { ...named, choicesByTopic: new Map() };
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
  const admitted = admitReader(tap, locked);
  if (admitted instanceof Refusal) return admitted;

  const { topicId, counts } = admitted.opinion;
  const choices = choicesOf(locked, userId, topicId);
  const earlier = choices.get(opinionId);
  if (earlier && earlier.chosenAt > tap.chosenAt)
    return { choice: earlier.choice, tally: shownTally(opinionId, counts) };

  outcome.changes.choose(topicId, choices, tap);
  if (!earlier && outcome.now.getTime() - admitted.reader.createdAt < NEW_ACCOUNT_MS)
    outcome.changes.countNewAccountReaction(topicId, 1);
  outcome.written.set(userId + opinionId, { ...tap, topicId });

  counts[tap.choice] += 1;
  if (earlier) counts[earlier.choice] -= 1;
  const total = totalOf(counts);
  if (!earlier && MILESTONES.some((milestone) => milestone === total))
    outcome.reached.push({ opinionId, total });
  return { choice: tap.choice, tally: shownTally(opinionId, counts) };
}

async function writeOutcome(tx: Db, { now, changes, written, reached }: Outcome): Promise<void> {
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
      const outcome: Outcome = {
        now: storage.clock(),
        changes: new CountChanges(),
        written: new Map(),
        reached: [],
      };
      const results = taps.map((tap) => applyTap(tap, locked, outcome));
      await writeOutcome(tx, outcome);
      return results;
    },
    { readsFirst: true },
  );
}

/** Taps that arrive together share a commit, and each is answered only after it. */
export function createReactionWriter(storage: Storage): (tap: Tap) => Promise<ReactionResult> {
  return batched((taps: Tap[]) => recordTaps(storage, taps));
}
