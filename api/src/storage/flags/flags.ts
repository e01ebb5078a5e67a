import type { FlagReason } from '@opinion-spectrum/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { Refusal } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { admitReader, lockReadersAndOpinions } from '../reactions/admission';
import { flagCounts, flags } from '../schema/flags';
import type { Storage } from '../storage';

type Flag = { userId: string; opinionId: string; reason: FlagReason };

/** `which` selects among one reader's flags, so no count falls by more than one. */
async function removeFlags(tx: Db, which: SQL | undefined): Promise<void> {
  await tx.execute(sql`
    with removed as (delete from flags where ${which} returning opinion_id, reason)
    update flag_counts c set count = count - 1 from removed
    where c.opinion_id = removed.opinion_id and c.reason = removed.reason`);
}

/** Repeating a flag changes nothing, so it cannot make an old flag look new. */
export function recordFlag(storage: Storage, flag: Flag): Promise<void> {
  const { userId, opinionId, reason } = flag;
  return storage.write(async (tx) => {
    const admitted = admitReader(flag, await lockReadersAndOpinions(tx, [flag]));
    if (admitted instanceof Refusal) throw admitted;

    const own = and(eq(flags.userId, userId), eq(flags.opinionId, opinionId));
    const [earlier] = await tx.select().from(flags).where(own);
    if (earlier?.reason === reason) return;
    if (earlier) await removeFlags(tx, own);

    const lastFlaggedAt = storage.clock();
    await tx.insert(flags).values(flag);
    await tx
      .insert(flagCounts)
      .values({ opinionId, reason, count: 1, lastFlaggedAt })
      .onConflictDoUpdate({
        target: [flagCounts.opinionId, flagCounts.reason],
        set: { count: sql`${flagCounts.count} + 1`, lastFlaggedAt },
      });
  });
}

/** The caller holds the locks of `lockReaderAndTopics`. */
export function removeReaderFlags(tx: Db, userId: string): Promise<void> {
  return removeFlags(tx, eq(flags.userId, userId));
}
