import { endOf } from '../lib/lifetimes';
import { Refusal } from '../lib/refusal';
import { addressCodeContent } from '../mail/account-mail';
import { findAccount, markProven } from '../storage/accounts/accounts';
import {
  countWrongAddressCode,
  findAddressCode,
  insertAddressCode,
  revokeAddressCode,
} from '../storage/accounts/address-codes';
import { queueMail } from '../storage/mail/outbox';
import { checkCode, randomCode } from './codes';
import { type AuthContext, writeAsCaller } from './context';
import type { Caller } from './identify';

/** False, with no mail, if the address is proven already. */
export function mailAddressCode(
  { storage, keys, limits }: AuthContext,
  caller: Caller,
  client: string,
): Promise<boolean> {
  const { id: userId, email } = caller;
  return writeAsCaller(storage, caller, async (tx, signal) => {
    if ((await findAccount(tx, email))?.proven) return false;
    await limits.spend(tx, { action: 'codeMail', client, email });
    const code = randomCode();
    const dueAt = storage.clock();
    const expiresAt = endOf('code', dueAt);
    await revokeAddressCode(tx, caller);
    await insertAddressCode(tx, { userId, hash: keys.hash('code', userId + code), expiresAt });
    const content = keys.encrypt(addressCodeContent(code));
    await queueMail(tx, signal, { kind: 'code', recipient: email, content, dueAt, expiresAt });
    return true;
  });
}

/** Keeps the password and sessions. Repeating it, as after a lost answer, changes nothing. */
export async function proveAddress(
  context: AuthContext,
  caller: Caller,
  code: string,
  client: string,
): Promise<void> {
  const { storage, keys } = context;
  const { id, email } = caller;
  const refusal = await writeAsCaller(storage, caller, async (tx, signal) => {
    if ((await findAccount(tx, email))?.proven) return null;
    const checked = await checkCode(context, tx, {
      email,
      client,
      hash: keys.hash('code', id + code),
      stored: await findAddressCode(tx, id),
      countWrongTry: () => countWrongAddressCode(tx, id),
    });
    if (checked instanceof Refusal) return checked;
    await markProven(tx, signal, id, storage.clock());
    await revokeAddressCode(tx, caller);
    return null;
  });
  if (refusal) throw refusal;
}
