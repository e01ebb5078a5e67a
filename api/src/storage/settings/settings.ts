import type { Settings, SettingsChange } from '@opinion-spectrum/contract';
import { eq, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { removeSubscriberMail } from '../mail/outbox';
import { newsletterCodes, settings } from '../schema/settings';

export type StoredCode = typeof newsletterCodes.$inferSelect;

export async function readSettings(db: Db, userId: string): Promise<Settings> {
  const [row] = await db.select().from(settings).where(eq(settings.userId, userId));
  return {
    userId,
    notifyDaily: row?.notifyDaily ?? false,
    notifyMilestones: row?.notifyMilestones ?? false,
    newsletter: row?.newsletter ?? false,
    newsletterConfirmedAt: row?.newsletterConfirmedAt?.toISOString() ?? null,
    pushToken: row?.pushToken ?? null,
    categoriesFilter: row?.categoriesFilter ?? [],
  };
}

export async function writeSettings(
  tx: Db,
  { id: userId, sessionId }: { id: string; sessionId: string },
  change: SettingsChange,
): Promise<void> {
  const values = { ...change, userId, pushSessionId: change.pushToken ? sessionId : undefined };
  await tx
    .insert(settings)
    .values(values)
    .onConflictDoUpdate({ target: settings.userId, set: values });
}

/** Also drops any pending code, and whatever newsletters have not left yet. */
export async function endSubscription(tx: Db, userId: string): Promise<void> {
  await tx
    .update(settings)
    .set({ newsletter: false, newsletterConfirmedAt: null })
    .where(eq(settings.userId, userId));
  await dropCodeAndMail(tx, userId);
}

export async function confirmSubscription(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.update(settings).set({ newsletterConfirmedAt: now }).where(eq(settings.userId, userId));
  await dropCodeAndMail(tx, userId);
}

async function dropCodeAndMail(tx: Db, userId: string): Promise<void> {
  await tx.delete(newsletterCodes).where(eq(newsletterCodes.userId, userId));
  await removeSubscriberMail(tx, userId);
}

export async function replaceCode(tx: Db, code: Omit<StoredCode, 'wrongTries'>): Promise<void> {
  await dropCodeAndMail(tx, code.userId);
  await tx.insert(newsletterCodes).values(code);
}

export async function findCode(db: Db, userId: string): Promise<StoredCode | undefined> {
  const [code] = await db.select().from(newsletterCodes).where(eq(newsletterCodes.userId, userId));
  return code;
}

export async function countWrongTry(tx: Db, userId: string): Promise<void> {
  await tx
    .update(newsletterCodes)
    .set({ wrongTries: sql`${newsletterCodes.wrongTries} + 1` })
    .where(eq(newsletterCodes.userId, userId));
}
