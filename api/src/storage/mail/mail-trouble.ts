import { MINUTE_MS } from '@opinion-spectrum/contract';
import { and, eq, gt, isNotNull, lt, or, sql } from 'drizzle-orm';

import { outbox } from '../schema/outbox';
import type { Storage } from '../storage';

const OVERDUE_MS = 15 * MINUTE_MS;

/** `reason` is that of the latest failure, or null if the messages have only waited long. */
export type MailTrouble = { messages: number; reason: string | null };

/** A missing mailbox is no trouble of the newsroom's once the relay has accepted other mail. */
export async function readMailTrouble(
  { db, clock }: Storage,
  lastAcceptedAt: Date,
): Promise<MailTrouble | undefined> {
  const now = clock();
  const hasFailed = and(
    isNotNull(outbox.failedAt),
    or(eq(outbox.bounces, 0), gt(outbox.failedAt, lastAcceptedAt)),
  );
  const isOverdue = lt(outbox.dueAt, new Date(now.getTime() - OVERDUE_MS));
  const [trouble] = await db
    .select({ messages: sql<number>`count(*) over ()::int`, reason: outbox.failure })
    .from(outbox)
    .where(and(gt(outbox.expiresAt, now), isNotNull(outbox.dueAt), or(hasFailed, isOverdue)))
    .orderBy(sql`${outbox.failedAt} desc nulls last`)
    .limit(1);
  return trouble;
}
