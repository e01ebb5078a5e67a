import type { Session } from '@opinion-spectrum/contract';

import { endOf } from '../lib/lifetimes';
import { notSignedIn, Refusal } from '../lib/refusal';
import { type Account, eraseAccount } from '../storage/accounts/accounts';
import { endSession, insertSession, isTokenOfDeletedAccount } from '../storage/accounts/sessions';
import type { Db } from '../storage/database/driver';
import { removeReaderReactions } from '../storage/reactions/reaction-removal';
import type { Storage } from '../storage/storage';
import { type AuthContext, writeAsCaller } from './context';
import { type Caller, roleOf } from './identify';
import { hashToken, randomToken } from './keys';

export async function startSession(
  { config, storage, keys }: AuthContext,
  tx: Db,
  { id, email, proven }: Account,
  method: 'password' | 'mail',
): Promise<Session> {
  const token = randomToken();
  const now = storage.clock();
  await insertSession(tx, {
    userId: id,
    tokenHash: hashToken(token),
    byLink: method === 'mail',
    createdAt: now,
    expiresAt: endOf('session', now),
  });
  return {
    token: keys.sign('session', token),
    user: { id, email, role: roleOf(config, email, proven) },
  };
}

/** The 401 for a token without an active session. */
export async function refusalOfToken(
  { storage, keys }: AuthContext,
  bearer: string,
): Promise<Refusal> {
  const token = keys.unsign('session', bearer);
  return token && (await isTokenOfDeletedAccount(storage.db, hashToken(token)))
    ? new Refusal(401, 'account_deleted', 'This account has been deleted.')
    : notSignedIn();
}

export function signOut(storage: Storage, caller: Caller): Promise<void> {
  return writeAsCaller(storage, caller, async (tx, signal) => {
    await endSession(tx, caller.id, caller.sessionId);
    signal('account', caller.id);
  });
}

export async function deleteAccount(storage: Storage, caller: Caller): Promise<void> {
  await writeAsCaller(storage, caller, async (tx, signal) => {
    await eraseAccount(tx, caller, storage.clock());
    signal('account', caller.id);
  });
  await removeReaderReactions(storage, caller.id);
}
