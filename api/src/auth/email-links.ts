import type { LinkPurpose, LinkRequest, LinkSession } from '@opinion-spectrum/contract';

import { endOf } from '../lib/lifetimes';
import { Refusal } from '../lib/refusal';
import { signInMailContent } from '../mail/account-mail';
import {
  findAccount,
  insertUser,
  markProven,
  removePassword,
  writeForAddress,
} from '../storage/accounts/accounts';
import {
  countWrongSignInCode,
  findLink,
  findSignInCode,
  hasWorkingLink,
  insertLink,
  spendLink,
} from '../storage/accounts/email-links';
import { endAllSessions } from '../storage/accounts/sessions';
import type { Db } from '../storage/database/driver';
import { queueMail } from '../storage/mail/outbox';
import type { SendSignal } from '../storage/storage';
import { checkCode, randomCode, unlockCodes } from './codes';
import type { AuthContext } from './context';
import { randomToken } from './keys';
import { mailboxOf } from './limits';
import { startSession } from './sessions';

export type NewLink = { token: string; url: string; code: string; expiresAt: Date };

function linkExpired(): Refusal {
  const message = 'This link has expired or was already used. Ask for a new one.';
  return new Refusal(422, 'link_expired', message, { fields: { token: message } });
}

export async function createLink(
  { config, storage, keys }: AuthContext,
  tx: Db,
  email: string,
  purpose: LinkPurpose,
): Promise<NewLink> {
  const token = randomToken();
  const code = randomCode();
  const expiresAt = endOf('link', storage.clock());
  const link = { tokenHash: keys.hash('link', token), email, purpose, expiresAt };
  await insertLink(tx, link, keys.hash('code', email + code));
  return { token, url: `${config.publicUrl}/sign-in/verify?token=${token}`, code, expiresAt };
}

/**
 * A stranger can use up a mailbox's allowance and leave its owner no link: by asking under another
 * spelling, or by registering the address and deleting the account. Spellings are endless, so only
 * the plain one and those known to be in use are owed a link.
 */
async function isOwedLink(
  { config, storage }: AuthContext,
  tx: Db,
  email: string,
): Promise<boolean> {
  if (await hasWorkingLink(tx, email, storage.clock())) return false;
  if (email === mailboxOf(email) || config.editorEmails.has(email)) return true;
  return (await findAccount(tx, email))?.proven ?? false;
}

/** Sends the same mail whether or not the address has an account. */
export async function mailLink(
  context: AuthContext,
  { email, purpose }: LinkRequest,
  client: string,
): Promise<void> {
  const { storage, limits, keys } = context;
  await writeForAddress(storage, email, async (tx, signal) => {
    const isOwed = await isOwedLink(context, tx, email);
    await limits.spend(tx, { action: 'linkMail', client, email, isOwed });
    const { url, code, expiresAt } = await createLink(context, tx, email, purpose);
    await queueMail(tx, signal, {
      kind: 'link',
      recipient: email,
      content: keys.encrypt(signInMailContent(url, code, purpose)),
      dueAt: storage.clock(),
      expiresAt,
    });
  });
}

/** `signedInAs` is the account, if any, on whose device the code was entered. */
async function signInByMail(
  context: AuthContext,
  tx: Db,
  signal: SendSignal,
  { linkHash, signedInAs }: { linkHash: string; signedInAs?: string },
): Promise<LinkSession> {
  const now = context.storage.clock();
  const link = await spendLink(tx, linkHash);
  if (!link || link.expiresAt <= now) throw linkExpired();

  const { email, purpose } = link;
  const account =
    (await findAccount(tx, email)) ?? (await insertUser(tx, { email, proven: true }, now));
  // Anyone can register an address, so what was set up before its first proof may be a stranger's.
  const revokesAccess = !account.proven && account.id !== signedInAs;
  if (!account.proven) await markProven(tx, signal, account.id, now);
  if (revokesAccess) {
    await removePassword(tx, account.id);
    await endAllSessions(tx, account.id);
  }

  const session = await startSession(context, tx, { ...account, proven: true }, 'mail');
  return { ...session, purpose, passwordCancelled: revokesAccess && account.passwordHash !== null };
}

export async function redeemLink(context: AuthContext, token: string): Promise<LinkSession> {
  const { storage, keys } = context;
  const link = await findLink(storage.db, keys.hash('link', token));
  if (!link) throw linkExpired();
  return writeForAddress(storage, link.email, async (tx, signal) => {
    const session = await signInByMail(context, tx, signal, { linkHash: link.tokenHash });
    await unlockCodes(context, tx, link.email);
    return session;
  });
}

export async function redeemCode(
  context: AuthContext,
  { email, code }: { email: string; code: string },
  { client, signedInAs }: { client: string; signedInAs?: string },
): Promise<LinkSession> {
  const result = await writeForAddress(context.storage, email, async (tx, signal) => {
    const checked = await checkCode(context, tx, {
      email,
      client,
      hash: context.keys.hash('code', email + code),
      stored: await findSignInCode(tx, email),
      countWrongTry: () => countWrongSignInCode(tx, email),
    });
    if (checked instanceof Refusal) return checked;
    return signInByMail(context, tx, signal, { linkHash: checked.linkHash, signedInAs });
  });
  if (result instanceof Refusal) throw result;
  return result;
}
