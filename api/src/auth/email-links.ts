import type { LinkSession } from '@opinion-spectrum/contract';
import { isAPIError } from 'better-auth/api';

import { endOf } from '../lib/lifetimes';
import { Refusal } from '../lib/refusal';
import { findAccount, findLink, writeForAddress } from '../storage/accounts/accounts';
import type { Db } from '../storage/database/driver';
import { queueMail } from '../storage/mail/outbox';
import { dropOrphanedPushToken } from '../storage/accounts/sessions';
import type { AuthContext } from './context';
import { identityProvider } from './identity-provider';

function deadLink(): Refusal {
  const message = 'This link has expired or was already used. Ask for a new one.';
  return new Refusal(422, 'link_expired', message, { fields: { token: message } });
}

export function linkFor({ config }: AuthContext, token: string): string {
  return `${config.publicUrl}/sign-in/verify?token=${token}`;
}

export function createLinkToken(context: AuthContext, email: string): Promise<string> {
  return context.storage.write((tx) => identityProvider(context, tx).createLink(email));
}

/** Does the same for every address, so the answer never tells who has an account. */
export async function mailLink(context: AuthContext, email: string, client: string): Promise<void> {
  const { storage, limits, keys } = context;
  await limits.spend(storage.db, { action: 'linkMail', client, email });
  await writeForAddress(storage, email, async (tx, announce) => {
    const now = storage.clock();
    const token = await identityProvider(context, tx).createLink(email);
    await queueMail(tx, announce, {
      kind: 'link',
      recipient: email,
      content: await keys.encrypt(linkFor(context, token)),
      dueAt: now,
      expiresAt: endOf('link', now),
    });
  });
}

async function addressOfLink(context: AuthContext, db: Db, token: string): Promise<string> {
  const link = await findLink(db, context.keys.hash('link', token));
  if (!link || link.expiresAt <= context.storage.clock()) throw deadLink();
  return link.email;
}

export async function redeemLink(context: AuthContext, token: string): Promise<LinkSession> {
  const email = await addressOfLink(context, context.storage.db, token);
  return writeForAddress(context.storage, email, async (tx, announce) => {
    // Whoever held the lock before us may have used the link.
    await addressOfLink(context, tx, token);
    const before = await findAccount(tx, email);
    const session = await identityProvider(context, tx)
      .redeemLink(token)
      .catch((error: unknown) => {
        // Better Auth refuses with a redirect, should the link expire at this very moment.
        throw isAPIError(error) && error.status === 'FOUND' ? deadLink() : error;
      });
    if (!before || before.proven) return { ...session, passwordCancelled: false };

    await dropOrphanedPushToken(tx, before.id);
    announce('account', before.id);
    return { ...session, passwordCancelled: before.passwordHash !== null };
  });
}
