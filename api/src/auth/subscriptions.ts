import type { Settings, SettingsChange } from '@opinion-spectrum/contract';

import { endOf } from '../lib/lifetimes';
import { Refusal } from '../lib/refusal';
import { findAddress, markProven, writeForAddress } from '../storage/accounts/accounts';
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
import type { SendSignal } from '../storage/storage';
import { checkCode, randomCode } from './codes';
import { type AuthContext, writeAsCaller } from './context';
import type { Caller } from './identify';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** Who asks, and from which client address. */
type Asker = Caller & { client: string };

async function mailCode(
  { storage, keys, limits }: AuthContext,
  { id: userId, email, client }: Asker,
  tx: Db,
  signal: SendSignal,
): Promise<void> {
  await limits.spend(tx, { action: 'codeMail', client, email });
  const code = randomCode();
  const now = storage.clock();
  const expiresAt = endOf('code', now);
  await replaceCode(tx, { userId, hash: keys.hash('code', userId + code), expiresAt });
  await queueMail(tx, signal, {
    kind: 'code',
    recipient: email,
    userId,
    content: keys.encrypt(code),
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
  return writeAsCaller(context.storage, asker, async (tx, signal) => {
    const before = await readSettings(tx, asker.id);
    if (change.newsletter === false) await endSubscription(tx, asker.id);
    await writeSettings(tx, asker, change);
    if (change.newsletter && !before.newsletter) await mailCode(context, asker, tx, signal);
    return readSettings(tx, asker.id);
  });
}

export function resendCode(context: AuthContext, asker: Asker): Promise<Settings> {
  return writeAsCaller(context.storage, asker, async (tx, signal) => {
    const settings = await readSettings(tx, asker.id);
    if (!settings.newsletter || settings.newsletterConfirmedAt) {
      throw new Refusal(409, 'not_pending', 'No subscription is waiting for a code.');
    }
    await mailCode(context, asker, tx, signal);
    return settings;
  });
}

/** The code also proves the address. Repeating it, as after a lost answer, changes nothing. */
export async function confirmCode(
  context: AuthContext,
  asker: Asker,
  code: string,
): Promise<Settings> {
  const { storage, keys } = context;
  const { id: userId, email, client } = asker;
  const result = await writeAsCaller(storage, asker, async (tx, signal) => {
    const before = await readSettings(tx, userId);
    if (before.newsletterConfirmedAt) return before;
    const checked = await checkCode(context, tx, {
      email,
      client,
      hash: keys.hash('code', userId + code),
      stored: await findCode(tx, userId),
      countWrongTry: () => countWrongTry(tx, userId),
    });
    if (checked instanceof Refusal) return checked;
    await markProven(tx, signal, userId, storage.clock());
    await confirmSubscription(tx, userId, storage.clock());
    return readSettings(tx, userId);
  });
  if (result instanceof Refusal) throw result;
  return result;
}

export function unsubscribeUrl({ config, keys }: AuthContext, userId: string): string {
  return `${config.publicUrl}${UNSUBSCRIBE_PATH}?token=${keys.sign('unsubscribe', userId)}`;
}

export async function unsubscribe({ storage }: AuthContext, userId: string): Promise<void> {
  const email = await findAddress(storage.db, userId);
  if (email) await writeForAddress(storage, email, (tx) => endSubscription(tx, userId));
}
