import { and, eq, inArray, ne, notInArray } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { deletedAccountTokens, sessions } from '../schema/accounts';
import { settings } from '../schema/settings';

const NO_PUSH_TOKEN = { pushToken: null, pushSessionId: null };

export async function insertSession(tx: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await tx.insert(sessions).values(session);
}

export async function findSession(
  db: Db,
  id: string,
): Promise<{ byLink: boolean; createdAt: Date } | undefined> {
  const [session] = await db
    .select({ byLink: sessions.byLink, createdAt: sessions.createdAt })
    .from(sessions)
    .where(eq(sessions.id, id));
  return session;
}

export async function isTokenOfDeletedAccount(db: Db, tokenHash: string): Promise<boolean> {
  return (await db.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash))) > 0;
}

/** Skips locked rows, which are being ended or renewed already, and so cannot deadlock. */
export async function renewSessions(db: Db, ids: string[], expiresAt: Date): Promise<void> {
  const free = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.id, ids))
    .for('update', { skipLocked: true });
  await db.update(sessions).set({ expiresAt }).where(inArray(sessions.id, free));
}

export async function endSession(tx: Db, userId: string, sessionId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.id, sessionId));
  await tx.update(settings).set(NO_PUSH_TOKEN).where(eq(settings.userId, userId));
}

export async function endOtherSessions(tx: Db, userId: string, keptId: string): Promise<void> {
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, keptId)));
  await dropOrphanedPushToken(tx, userId);
}

export async function endAllSessions(tx: Db, userId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await dropOrphanedPushToken(tx, userId);
}

/** A device whose session has ended must get no more of the account's notices. */
async function dropOrphanedPushToken(tx: Db, userId: string): Promise<void> {
  const living = tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, userId));
  await tx
    .update(settings)
    .set(NO_PUSH_TOKEN)
    .where(and(eq(settings.userId, userId), notInArray(settings.pushSessionId, living)));
}
