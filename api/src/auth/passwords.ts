import type { Credentials, Session } from '@opinion-spectrum/contract';

import { endOf } from '../lib/lifetimes';
import { Refusal } from '../lib/refusal';
import {
  findAccount,
  insertUser,
  storePassword,
  writeForAddress,
} from '../storage/accounts/accounts';
import { revokeLinks } from '../storage/accounts/email-links';
import { endOtherSessions, findSession } from '../storage/accounts/sessions';
import { type AuthContext, writeAsCaller } from './context';
import type { Caller } from './identify';
import type { Attempt } from './limits';
import { hashPassword, queueHashing, verifyPassword } from './password-hash';
import { startSession } from './sessions';

function addressTaken(): Refusal {
  const message = 'This address already has an account. Sign in instead.';
  return new Refusal(422, 'email_taken', message, { fields: { email: message } });
}

function wrongPassword(): Refusal {
  return new Refusal(401, 'wrong_password', 'The email address or the password is wrong.');
}

/** Counting is part of the turn, so that a crowd waits here and not in front of other queries. */
function countAndHash<Result>(
  { storage, limits }: AuthContext,
  attempt: Attempt,
  hash: () => Promise<Result>,
): Promise<Result> {
  return queueHashing(async () => {
    await storage.write((tx) => limits.spend(tx, attempt));
    return hash();
  });
}

export async function signUp(
  context: AuthContext,
  { email, password }: Credentials,
  client: string,
): Promise<Session> {
  const { config, storage, limits } = context;
  const attempt: Attempt = { action: 'signUp', client, email };
  const passwordHash = await countAndHash(context, attempt, () => hashPassword(password));
  return writeForAddress(storage, email, async (tx) => {
    if (await findAccount(tx, email)) throw addressTaken();
    // Without a relay no code could reach the reader.
    const needsProof = config.smtpUrl !== undefined && !(await limits.countNewAccount(tx, client));
    const account = await insertUser(tx, { email, proven: false, needsProof }, storage.clock());
    await storePassword(tx, account.id, passwordHash);
    return startSession(context, tx, account, 'password');
  });
}

export async function signIn(
  context: AuthContext,
  { email, password }: Credentials,
  client: string,
): Promise<Session> {
  const { storage, limits } = context;
  const attempt: Attempt = { action: 'wrongPassword', client, email };
  const checkedHash = await countAndHash(context, attempt, async () => {
    const stored = (await findAccount(storage.db, email))?.passwordHash;
    if (!(await verifyPassword(password, stored))) throw wrongPassword();
    return stored;
  });

  return writeForAddress(storage, email, async (tx) => {
    // The password may have been replaced, cancelled or deleted during the check.
    const account = await findAccount(tx, email);
    if (!account || account.passwordHash !== checkedHash) throw wrongPassword();
    await limits.refund(tx, attempt);
    return startSession(context, tx, account, 'password');
  });
}

export async function setPassword(
  context: AuthContext,
  caller: Caller,
  password: string,
  client: string,
): Promise<void> {
  const { storage, limits } = context;
  const { id, email, sessionId } = caller;
  const session = await findSession(storage.db, sessionId);
  if (!session?.byLink || endOf('passwordChance', session.createdAt) <= storage.clock()) {
    throw new Refusal(
      403,
      'link_required',
      'Sign in with a new email link or code to set a password.',
    );
  }
  const attempt: Attempt = { action: 'newPassword', client, email };
  const passwordHash = await countAndHash(context, attempt, () => hashPassword(password));

  await writeAsCaller(storage, caller, async (tx, signal) => {
    await storePassword(tx, id, passwordHash);
    await revokeLinks(tx, email);
    await endOtherSessions(tx, id, sessionId);
    await limits.forgive(tx, { action: 'wrongPassword', email });
    signal('account', id);
  });
}
