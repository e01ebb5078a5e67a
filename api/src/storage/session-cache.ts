import { MINUTE_MS } from '@opinion-spectrum/contract';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { sessions, users } from './schema/accounts';
import type { Storage } from './storage';

const MOST_SESSIONS = 50_000;
/** Only a backstop, for a connection that died without a sign and so brings no signals. */
const LONGEST_KEPT_MS = MINUTE_MS;

export type KnownSession = {
  id: string;
  userId: string;
  email: string;
  proven: boolean;
  expiresAt: Date;
};

export type SessionCache = {
  recall: (bearer: string) => KnownSession | undefined;
  /** Reads the session with this stored token, and keeps it under the bearer token that held it. */
  load: (bearer: string, token: string) => Promise<KnownSession | undefined>;
};

/** Sessions in use, each forgotten when its account's signal comes from any instance. */
export function createSessionCache(storage: Storage): SessionCache {
  const select = storage.db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      email: sql<string>`${users.email}`,
      proven: users.emailVerified,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.token, sql.placeholder('token')))
    .prepare('session_by_token');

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
    load: async (bearer, token) => {
      const heardBefore = signalsHeard;
      const [session] = await select.execute({ token });
      // A read that began before a session ended must not bring it back.
      if (session && signalsHeard === heardBefore) {
        kept.set(bearer, session);
        bearersOf.set(session.userId, [...(bearersOf.get(session.userId) ?? []), bearer]);
      }
      return session;
    },
  };
}
