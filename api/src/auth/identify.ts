import { DAY_MS, type User } from '@opinion-spectrum/contract';

import { batched } from '../lib/batcher';
import type { Config } from '../lib/config';
import { endOf } from '../lib/lifetimes';
import { createSessionCache, type KnownSession } from '../storage/accounts/session-cache';
import { renewSessions } from '../storage/accounts/sessions';
import type { Storage } from '../storage/storage';
import { hashToken, type Keys } from './keys';

const RENEW_EVERY_MS = DAY_MS;

export type Caller = User & { sessionId: string };
export type Identify = (bearer: string) => Promise<Caller | null>;

export function roleOf(config: Config, email: string, proven: boolean): User['role'] {
  return proven && config.editorEmails.has(email) ? 'editor' : 'reader';
}

export function createIdentify(config: Config, storage: Storage, keys: Keys): Identify {
  const cache = createSessionCache(storage);

  const isRenewalDue = ({ expiresAt }: KnownSession): boolean =>
    endOf('session', storage.clock()).getTime() - expiresAt.getTime() > RENEW_EVERY_MS;

  // Renewals are batched, because most sessions need theirs at the same time each morning.
  const renew = batched(async (due: KnownSession[]) => {
    const expiresAt = endOf('session', storage.clock());
    const ids = due.map(({ id }) => id);
    try {
      await renewSessions(storage.db, ids, expiresAt);
      for (const session of due) session.expiresAt = expiresAt;
    } catch (error) {
      // A full disk must not stop a reader from reading.
      storage.log.warn({ error }, 'Could not renew sessions');
    }
    return due;
  });

  async function lookUp(bearer: string): Promise<KnownSession | undefined> {
    const token = keys.unsign('session', bearer);
    const session = token ? await cache.load(bearer, hashToken(token)) : undefined;
    if (!session || session.expiresAt <= storage.clock()) return undefined;
    if (isRenewalDue(session)) await renew(session);
    return session;
  }

  return async (bearer) => {
    const known = cache.recall(bearer);
    const session = known && !isRenewalDue(known) ? known : await lookUp(bearer);
    if (!session) return null;
    const { id, userId, email, proven } = session;
    return { id: userId, email, role: roleOf(config, email, proven), sessionId: id };
  };
}
