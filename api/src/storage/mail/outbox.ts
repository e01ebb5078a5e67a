import { SECOND_MS } from '@opinion-spectrum/contract';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { outbox } from '../schema/outbox';
import type { SendSignal, Storage } from '../storage';
import { countRemovedNewsletters } from './newsletter-counts';

/** How long a killed sender's message waits before another takes it. */
export const LEASE_MS = 30 * SECOND_MS;

export type QueuedMail = typeof outbox.$inferSelect;
export type MailKind = QueuedMail['kind'];

export async function queueMail(
  tx: Db,
  signal: SendSignal,
  mail: typeof outbox.$inferInsert,
): Promise<void> {
  await tx.insert(outbox).values(mail);
  signal('mail', mail.kind);
}

/** Leases the longest-waiting messages in one statement, so no transaction stays open during SMTP. */
export async function claimMail(
  { db, clock }: Storage,
  kind: MailKind,
  count: number,
): Promise<QueuedMail[]> {
  const now = clock();
  const next = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.kind, kind), lte(outbox.dueAt, now), gt(outbox.expiresAt, now)))
    .orderBy(outbox.dueAt)
    .limit(count)
    .for('update', { skipLocked: true });
  return db
    .update(outbox)
    .set({ dueAt: new Date(now.getTime() + LEASE_MS), attempts: sql`${outbox.attempts} + 1` })
    .where(sql`${outbox.id} = any(array${next})`)
    .returning();
}

/** Does nothing if another sender has taken the message since. */
export async function postponeMail(
  { db, clock }: Storage,
  { id, attempts }: QueuedMail,
  waitMs: number,
  failure?: Pick<QueuedMail, 'failure' | 'failedAt' | 'bounces' | 'rejected'>,
): Promise<void> {
  await db
    .update(outbox)
    .set({ ...failure, dueAt: new Date(clock().getTime() + waitMs) })
    .where(and(eq(outbox.id, id), eq(outbox.attempts, attempts)));
}

/** Keeps a newsletter from every sender until `resumeAnnouncements` finds its topic live again. */
export async function pauseMail(db: Db, ids: string[]): Promise<void> {
  await db.update(outbox).set({ dueAt: null }).where(inArray(outbox.id, ids));
}

export async function removeMail(db: Db, ids: string[], outcome: 'sent' | 'failed'): Promise<void> {
  await db.execute(sql`
    with removed as (delete from outbox where ${inArray(outbox.id, ids)} returning kind, content)
    ${countRemovedNewsletters(outcome)}`);
}

export async function removeSubscriberMail(tx: Db, userId: string): Promise<void> {
  await tx.delete(outbox).where(eq(outbox.userId, userId));
}
