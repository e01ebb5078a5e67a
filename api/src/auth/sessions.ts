import type { Session } from '@opinion-spectrum/contract';

import { endOf } from '../lib/lifetimes';
import type { Account } from '../storage/accounts/accounts';
import { insertSession } from '../storage/accounts/sessions';
import type { Db } from '../storage/database/driver';
import type { AuthContext } from './context';
import { roleOf } from './identify';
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
