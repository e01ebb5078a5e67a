import { eq, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { wrongCodes } from '../schema/accounts';

export async function countWrongCodes(db: Db, addressHash: string): Promise<number> {
  const [row] = await db.select().from(wrongCodes).where(eq(wrongCodes.addressHash, addressHash));
  return row?.count ?? 0;
}

export async function addWrongCode(tx: Db, addressHash: string): Promise<void> {
  await tx
    .insert(wrongCodes)
    .values({ addressHash, count: 1 })
    .onConflictDoUpdate({
      target: wrongCodes.addressHash,
      set: { count: sql`${wrongCodes.count} + 1` },
    });
}

export async function clearWrongCodes(tx: Db, addressHash: string): Promise<void> {
  await tx.delete(wrongCodes).where(eq(wrongCodes.addressHash, addressHash));
}
