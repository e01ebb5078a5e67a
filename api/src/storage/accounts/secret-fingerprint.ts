import { sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { secretFingerprint } from '../schema/accounts';

/** Undefined for a new database, or one from 0.1.0. Instances that start together take turns. */
export async function readFingerprint(tx: Db): Promise<string | undefined> {
  await tx.execute(sql`lock table ${secretFingerprint} in exclusive mode`);
  const [row] = await tx.select().from(secretFingerprint);
  return row?.fingerprint;
}

export async function storeFingerprint(tx: Db, fingerprint: string): Promise<void> {
  await tx.delete(secretFingerprint);
  await tx.insert(secretFingerprint).values({ fingerprint });
}
