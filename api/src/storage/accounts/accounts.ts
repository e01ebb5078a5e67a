import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { removeReaderFlags } from '../flags/flags';
import { credentials, deletedAccountTokens, sessions, users } from '../schema/accounts';
import { flagsSeen } from '../schema/flags';
import { settings } from '../schema/settings';
import { IS_PRIVATE, topics } from '../schema/topics';
import type { SendSignal, Storage } from '../storage';
import { revokeAddressCode } from './address-codes';
import { revokeLinks } from './email-links';

export type Account = { id: string; email: string; proven: boolean; passwordHash: string | null };

/**
 * One transaction, which waits for any other on the same address, on any instance. The lock is on
 * the address because the account may not exist yet. It comes before any lock on a row.
 */
export function writeForAddress<Result>(
  storage: Storage,
  email: string,
  work: (tx: Db, signal: SendSignal) => Promise<Result>,
): Promise<Result> {
  return storage.write(async (tx, signal) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
    return work(tx, signal);
  });
}

export async function findAccount(db: Db, email: string): Promise<Account | undefined> {
  const [account] = await db
    .select({ id: users.id, proven: users.emailVerified, passwordHash: credentials.passwordHash })
    .from(users)
    .leftJoin(credentials, eq(credentials.userId, users.id))
    .where(eq(users.email, email));
  return account && { ...account, email };
}

export async function hasAccounts(db: Db): Promise<boolean> {
  return (await db.select({ id: users.id }).from(users).limit(1)).length > 0;
}

/** Null for an account that has been deleted. */
export async function findAddress(db: Db, userId: string): Promise<string | null> {
  const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return user?.email ?? null;
}

export async function insertUser(
  tx: Db,
  { email, proven, needsProof }: Pick<Account, 'email' | 'proven'> & { needsProof?: boolean },
  now: Date,
): Promise<Account> {
  const id = randomUUID();
  await tx
    .insert(users)
    .values({ id, email, emailVerified: proven, needsProof, createdAt: now, updatedAt: now });
  return { id, email, proven, passwordHash: null };
}

/** Cached sessions are outdated by this, since a proven address may be an editor's. */
export async function markProven(tx: Db, signal: SendSignal, id: string, now: Date): Promise<void> {
  await tx
    .update(users)
    .set({ emailVerified: true, needsProof: false, updatedAt: now })
    .where(eq(users.id, id));
  signal('account', id);
}

export async function storePassword(tx: Db, userId: string, passwordHash: string): Promise<void> {
  await tx
    .insert(credentials)
    .values({ userId, passwordHash })
    .onConflictDoUpdate({ target: credentials.userId, set: { passwordHash } });
}

export async function removePassword(tx: Db, userId: string): Promise<void> {
  await tx.delete(credentials).where(eq(credentials.userId, userId));
}

/** Holds off the reader's new reactions and flags, and other changes to the counts of their flags. */
async function lockReaderAndTopics(tx: Db, id: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, id)).for('no key update');
  await tx.execute(sql`
    select id from topics where id = any(array(
      select topic_id from flags join opinions o on o.id = opinion_id where user_id = ${id}
    )) order by id for no key update`);
}

/**
 * Leaves the bare user row, which the team's topics still name as their author, and the reactions,
 * which are for `removeReaderReactions`.
 */
export async function eraseAccount(
  tx: Db,
  { id, email }: { id: string; email: string },
  now: Date,
): Promise<void> {
  await lockReaderAndTopics(tx, id);
  await removeReaderFlags(tx, id);
  await tx.delete(flagsSeen).where(eq(flagsSeen.editorId, id));
  await tx.delete(topics).where(and(eq(topics.authorId, id), IS_PRIVATE));
  await tx
    .update(users)
    .set({ email: null, emailVerified: false, deleted: true, updatedAt: now })
    .where(eq(users.id, id));
  const tokens = tx
    .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, id));
  await tx.insert(deletedAccountTokens).select(tokens);
  await tx.delete(sessions).where(eq(sessions.userId, id));
  await removePassword(tx, id);
  await revokeLinks(tx, email);
  await revokeAddressCode(tx, { id, email });
  // Last, because the jobs that write notices and newsletters wait for this row.
  await tx.delete(settings).where(eq(settings.userId, id));
}
