import { randomInt } from 'node:crypto';

import {
  NEWSLETTER_CODE_DIGITS,
  type Settings,
  type SettingsChange,
} from '@opinion-spectrum/contract';

import { endOf } from '../lib/lifetimes';
import { Refusal } from '../lib/refusal';
import { findAddress, writeForAddress } from '../storage/accounts/accounts';
import type { Db } from '../storage/database/driver';
import { queueMail } from '../storage/mail/outbox';
import {
  confirmSubscription,
  countWrongTry,
  endSubscription,
  findCode,
  readSettings,
  replaceCode,
  writeSettings,
} from '../storage/settings/settings';
import type { Announce } from '../storage/storage';
import { type AuthContext, writeAsCaller } from './context';
import type { Caller } from './identify';
import type { Attempt } from './limits';

const CODE_TRIES = 5;

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** Who asks, and from which client address. */
type Asker = Caller & { client: string };

function refuseCode(code: string, message: string): Refusal {
  return new Refusal(422, code, message, { fields: { code: message } });
}

async function mailCode(
  { storage, keys, limits }: AuthContext,
  { id: userId, email, client }: Asker,
  tx: Db,
  announce: Announce,
): Promise<void> {
  await limits.spend(tx, { action: 'codeMail', client, email });
  const code = String(randomInt(10 ** NEWSLETTER_CODE_DIGITS)).padStart(
    NEWSLETTER_CODE_DIGITS,
    '0',
  );
  const now = storage.clock();
  const expiresAt = endOf('code', now);
  await replaceCode(tx, { userId, hash: keys.hash('code', userId + code), expiresAt });
  await queueMail(tx, announce, {
    kind: 'code',
    recipient: email,
    userId,
    content: await keys.encrypt(code),
    dueAt: now,
    expiresAt,
  });
}

/** Turning the newsletter on mails a code. Leaving it on mails nothing. */
export function changeSettings(
  context: AuthContext,
  asker: Asker,
  change: SettingsChange,
): Promise<Settings> {
  return writeAsCaller(context.storage, asker, async (tx, announce) => {
    const before = await readSettings(tx, asker.id);
    if (change.newsletter === false) await endSubscription(tx, asker.id);
    await writeSettings(tx, asker, change);
    if (change.newsletter && !before.newsletter) await mailCode(context, asker, tx, announce);
    return readSettings(tx, asker.id);
  });
}

export function resendCode(context: AuthContext, asker: Asker): Promise<Settings> {
  return writeAsCaller(context.storage, asker, async (tx, announce) => {
    const settings = await readSettings(tx, asker.id);
    if (!settings.newsletter || settings.newsletterConfirmedAt) {
      throw new Refusal(409, 'not_pending', 'No subscription is waiting for a code.');
    }
    await mailCode(context, asker, tx, announce);
    return settings;
  });
}

/** Repeating a confirmation, as after a lost answer, succeeds and changes nothing. */
export async function confirmCode(
  { storage, keys, limits }: AuthContext,
  asker: Asker,
  code: string,
): Promise<Settings> {
  const { id: userId, email, client } = asker;
  const attempt: Attempt = { action: 'wrongCode', client, email };

  const settings = await writeAsCaller(storage, asker, async (tx) => {
    const before = await readSettings(tx, userId);
    if (before.newsletterConfirmedAt) return before;
    const stored = await findCode(tx, userId);
    if (!stored || stored.expiresAt <= storage.clock() || stored.wrongTries >= CODE_TRIES) {
      throw refuseCode('code_expired', 'This code no longer works. Ask for a new one.');
    }

    await limits.spend(tx, attempt);
    if (stored.hash === keys.hash('code', userId + code)) {
      await limits.refund(tx, attempt);
      await confirmSubscription(tx, userId, storage.clock());
    } else {
      await countWrongTry(tx, userId);
    }
    return readSettings(tx, userId);
  });

  // Refused after the commit, so that the wrong try stays counted.
  if (!settings.newsletterConfirmedAt) {
    throw refuseCode('wrong_code', 'This code is not right. Check the newest email.');
  }
  return settings;
}

export function unsubscribeUrl({ config, keys }: AuthContext, userId: string): string {
  return `${config.publicUrl}${UNSUBSCRIBE_PATH}?token=${keys.sign('unsubscribe', userId)}`;
}

export async function unsubscribe({ storage }: AuthContext, userId: string): Promise<void> {
  const email = await findAddress(storage.db, userId);
  if (email) await writeForAddress(storage, email, (tx) => endSubscription(tx, userId));
}
