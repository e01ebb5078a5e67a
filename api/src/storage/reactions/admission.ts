import type { ChoiceCounts } from '@opinion-spectrum/contract';

import { notFound, notSignedIn, Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { type LockedReader, lockReaders, lockTopics, readOpinions } from './reaction-statements';
import { completeCounts } from './tallies';

// Who may react to an opinion or flag it.

type Request = { userId: string; opinionId: string };
type OpinionState = { topicId: string; live: boolean; counts: ChoiceCounts };

export type ReadersAndOpinions = {
  readers: Map<string, LockedReader>;
  opinions: Map<string, OpinionState>;
};

export async function lockReadersAndOpinions(
  tx: Db,
  requests: Request[],
): Promise<ReadersAndOpinions> {
  const named = { opinionIds: [...new Set(requests.map(({ opinionId }) => opinionId))] };
  // Sent together and run in order, so the read sees all that was committed before the locks.
  const [readers, topics, rows] = await Promise.all([
    lockReaders(tx, { userIds: requests.map(({ userId }) => userId) }),
    lockTopics(tx, named),
    readOpinions(tx, named),
  ]);

  const lockedTopics = new Set(topics.map(({ id }) => id));
  const opinions = new Map<string, OpinionState>();
  for (const { id, topicId, live, counts } of rows) {
    if (lockedTopics.has(topicId))
      opinions.set(id, { topicId, live, counts: completeCounts(counts) });
  }
  return { readers: new Map(readers.map((reader) => [reader.id, reader])), opinions };
}

export function admitReader(
  { userId, opinionId }: Request,
  { readers, opinions }: ReadersAndOpinions,
): { reader: LockedReader; opinion: OpinionState } | Refusal {
  const reader = readers.get(userId);
  const opinion = opinions.get(opinionId);
  if (!reader) return notSignedIn();
  if (!opinion) return notFound('opinion');
  if (!opinion.live) return new Refusal(409, 'withdrawn', 'This topic has been withdrawn.');
  if (reader.needsProof)
    return new Refusal(403, 'confirm_email', 'Confirm your email address to be counted.');
  return { reader, opinion };
}
