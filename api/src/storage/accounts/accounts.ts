import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { removeReaderReactions } from '../reactions/reaction-removal';
import { credentials, sessions, users, verifications } from '../schema/accounts';
import { outbox } from '../schema/outbox';
import { settings } from '../schema/settings';
import { IS_PRIVATE, topics } from '../schema/topics';
import type { Announce, Storage } from '../storage';

export type Account = { id: string; proven: boolean; passwordHash: string | null };

/**
 * One transaction, which waits for any other on the same address, on any instance. The lock is on
 * the address because the account may not exist yet. It comes before any lock on a row.
 */
export function writeForAddress<Result>(
  storage: Storage,
  email: string,
  work: (tx: Db, announce: Announce) => Promise<Result>,
): Promise<Result> {
  return storage.write(async (tx, announce) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
    return work(tx, announce);
  });
}

export async function findAccount(db: Db, email: string): Promise<Account | undefined> {
  const [account] = await db
    .select({ id: users.id, proven: users.emailVerified, passwordHash: credentials.password })
    .from(users)
    .leftJoin(credentials, eq(credentials.userId, users.id))
    .where(eq(users.email, email));
  return account;
}

/** Null for an account that has been deleted. */
export async function findAddress(db: Db, userId: string): Promise<string | null> {
  const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return user?.email ?? null;
}

export async function storePassword(
  tx: Db,
  userId: string,
  passwordHash: string,
  now: Date,
): Promise<void> {
  const change = { password: passwordHash, updatedAt: now };
  await tx
    .insert(credentials)
    .values({ ...change, userId, accountId: userId, providerId: 'credential', createdAt: now })
    .onConflictDoUpdate({ target: credentials.userId, set: change });
}

const linkAddress = sql<string>`${verifications.value}::jsonb ->> 'email'`;

export async function findLink(
  db: Db,
  tokenHash: string,
): Promise<{ email: string; expiresAt: Date } | undefined> {
  const [link] = await db
    .select({ email: linkAddress, expiresAt: verifications.expiresAt })
    .from(verifications)
    .where(eq(verifications.identifier, `magic-link:${tokenHash}`));
  return link;
}

/** Leaves only the bare user row, which the team's topics still name as their author. */
export async function eraseAccount(
  tx: Db,
  { id, email }: { id: string; email: string },
  now: Date,
): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, id)).for('no key update');
  await removeReaderReactions(tx, id);
  await tx.delete(topics).where(and(eq(topics.authorId, id), IS_PRIVATE));
  await tx
    .update(users)
    .set({ email: null, emailVerified: false, deleted: true, updatedAt: now })
    .where(eq(users.id, id));
  await tx.delete(sessions).where(eq(sessions.userId, id));
  await tx.delete(credentials).where(eq(credentials.userId, id));
  await tx.delete(verifications).where(eq(linkAddress, email));
  await tx.delete(outbox).where(and(isNull(outbox.userId), eq(outbox.recipient, email)));
  // Last, because the jobs that write notices and newsletters wait for this row.
  await tx.delete(settings).where(eq(settings.userId, id));
}
