import { MINUTE_MS } from '@opinion-spectrum/contract';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { batched } from '../../lib/batcher';
import { sessions, users } from '../schema/accounts';
import type { Storage } from '../storage';

const MOST_SESSIONS = 50_000;
/** Only a backstop, for rows changed outside the server, which send no signal. */
const LONGEST_KEPT_MS = 10 * MINUTE_MS;

export type KnownSession = {
  id: string;
  userId: string;
  email: string;
  proven: boolean;
  expiresAt: Date;
};

export type SessionCache = {
  recall: (bearer: string) => KnownSession | undefined;
  /** Reads the session with this token hash, and keeps it under the bearer token. */
  load: (bearer: string, tokenHash: string) => Promise<KnownSession | undefined>;
};

/** In a rush most sessions are new to the cache, so those asked for together share one query. */
function sessionReader({ db }: Storage): (tokenHash: string) => Promise<KnownSession | undefined> {
  const select = db
    .select({
      tokenHash: sessions.tokenHash,
      id: sessions.id,
      userId: sessions.userId,
      email: sql<string>`${users.email}`,
      proven: users.emailVerified,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')}::text[])`)
    .prepare('sessions_by_token');

  return batched(async (hashes: string[]) => {
    const rows = await select.execute({ hashes });
    const found = new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
    return hashes.map((tokenHash) => found.get(tokenHash));
  });
}

/** Sessions in use, each forgotten when its account's signal comes from any instance. */
export function createSessionCache(storage: Storage): SessionCache {
  const readSession = sessionReader(storage);
  const bearersOf = new Map<string, string[]>();
  const kept = new LRUCache<string, KnownSession>({
    max: MOST_SESSIONS,
    ttl: LONGEST_KEPT_MS,
    dispose: ({ userId }, bearer) => {
      const others = (bearersOf.get(userId) ?? []).filter((each) => each !== bearer);
      if (others.length > 0) bearersOf.set(userId, others);
      else bearersOf.delete(userId);
    },
  });

  let signalsHeard = 0;
  storage.watch('account', (userId) => {
    signalsHeard += 1;
    if (userId === null) kept.clear();
    else for (const bearer of bearersOf.get(userId) ?? []) kept.delete(bearer);
  });

  return {
    recall: (bearer) => kept.get(bearer),
    load: async (bearer, tokenHash) => {
      const heardBefore = signalsHeard;
      const session = await readSession(tokenHash);
      // A read that began before a session ended must not bring it back.
      if (session && signalsHeard === heardBefore) {
        kept.set(bearer, session);
        bearersOf.set(session.userId, [...(bearersOf.get(session.userId) ?? []), bearer]);
      }
      return session;
    },
  };
}
