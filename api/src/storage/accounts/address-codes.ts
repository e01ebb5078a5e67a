import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { addressCodes } from '../schema/accounts';
import { outbox } from '../schema/outbox';

type AddressCode = typeof addressCodes.$inferSelect;

export async function insertAddressCode(
  tx: Db,
  code: Omit<AddressCode, 'wrongTries'>,
): Promise<void> {
  await tx.insert(addressCodes).values(code);
}

export async function findAddressCode(db: Db, userId: string): Promise<AddressCode | undefined> {
  const [code] = await db.select().from(addressCodes).where(eq(addressCodes.userId, userId));
  return code;
}

export async function countWrongAddressCode(tx: Db, userId: string): Promise<void> {
  await tx
    .update(addressCodes)
    .set({ wrongTries: sql`${addressCodes.wrongTries} + 1` })
    .where(eq(addressCodes.userId, userId));
}

/** Deletes the code, and its mail if that has not left. A newsletter code's mail has a user id. */
export async function revokeAddressCode(
  tx: Db,
  { id, email }: { id: string; email: string },
): Promise<void> {
  await tx.delete(addressCodes).where(eq(addressCodes.userId, id));
  await tx
    .delete(outbox)
    .where(and(eq(outbox.kind, 'code'), eq(outbox.recipient, email), isNull(outbox.userId)));
}
