import { and, eq, ne, notInArray, sql } from 'drizzle-orm';

import type { Db } from './driver';
import { sessions } from './schema/accounts';
import { settings } from './schema/settings';

const NO_PUSH_TOKEN = { pushToken: null, pushSessionId: null };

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

/** Does not wait for the disk: a renewal that a crash loses is simply made again. */
export async function renewSession(db: Db, id: string, expiresAt: Date): Promise<void> {
  const withoutFlush = sql`set_config('synchronous_commit', 'off', true) is not null`;
  await db
    .update(sessions)
    .set({ expiresAt })
    .where(and(eq(sessions.id, id), withoutFlush));
}

export async function endSession(tx: Db, userId: string, sessionId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.id, sessionId));
  await tx.update(settings).set(NO_PUSH_TOKEN).where(eq(settings.userId, userId));
}

export async function endOtherSessions(tx: Db, userId: string, keptId: string): Promise<void> {
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, keptId)));
  await dropOrphanedPushToken(tx, userId);
}

/** A device whose session has ended must get no more of the account's notices. */
export async function dropOrphanedPushToken(tx: Db, userId: string): Promise<void> {
  const living = tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, userId));
  await tx
    .update(settings)
    .set(NO_PUSH_TOKEN)
    .where(and(eq(settings.userId, userId), notInArray(settings.pushSessionId, living)));
}
