import { lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { LIFETIME_MS } from '../../lib/lifetimes';
import { countRemovedNewsletters } from '../mail/newsletter-counts';
import {
  addressCodes,
  deletedAccountTokens,
  rateLimits,
  sessions,
  verifications,
} from '../schema/accounts';
import { outbox } from '../schema/outbox';
import { newsletterCodes, notices } from '../schema/settings';
import type { Storage } from '../storage';

/** Few enough that other writes never wait long. */
export const ROWS_PER_TURN = 2000;

/** Skips rows in use, so that it can never deadlock with a request. `also` can read `removed`. */
async function removeUpTo(
  storage: Storage,
  column: PgColumn,
  moment: Date,
  also?: SQL,
): Promise<number> {
  const removal = sql`
    with removed as (
      delete from ${column.table} where ctid = any(array(
        select ctid from ${column.table} where ${lte(column, moment)}
        limit ${ROWS_PER_TURN} for update skip locked
      )) returning *
    ) ${also && sql`, also as (${also})`}
    select count(*)::int from removed`;
  let total = 0;
  for (;;) {
    const { rows } = await storage.db.execute<{ count: number }>(removal);
    const count = rows[0]?.count ?? 0;
    total += count;
    if (count < ROWS_PER_TURN) return total;
  }
}

export async function removeExpired(storage: Storage): Promise<void> {
  const { clock, log } = storage;
  const now = clock();
  const deadlines = [
    sessions.expiresAt,
    deletedAccountTokens.expiresAt,
    verifications.expiresAt,
    newsletterCodes.expiresAt,
    addressCodes.expiresAt,
  ];
  for (const column of deadlines) await removeUpTo(storage, column, now);
  // The rate limiter uses the system time, not the injected clock.
  await removeUpTo(storage, rateLimits.expire, new Date());
  await removeUpTo(storage, notices.createdAt, new Date(now.getTime() - LIFETIME_MS.notice));

  const messages = await removeUpTo(
    storage,
    outbox.expiresAt,
    now,
    countRemovedNewsletters('failed'),
  );
  if (messages > 0) log.warn({ messages }, 'Gave up on mail that no relay accepted in time');
}
