import { randomInt } from 'node:crypto';

import { CODE_DIGITS } from '@opinion-spectrum/contract';

import { Refusal } from '../lib/refusal';
import { addWrongCode, clearWrongCodes, countWrongCodes } from '../storage/accounts/wrong-codes';
import type { Db } from '../storage/database/driver';
import type { AuthContext } from './context';
import { constantTimeEqual } from './keys';
import type { Attempt } from './limits';

// The rules for every mailed code that proves an address, whatever it is for.

/** An address's count of wrong codes never expires, which also stops slow guessing. */
const MOST_WRONG_TRIES = { forCode: 5, forAddress: 10 };

const MESSAGES = {
  code_expired: 'This code no longer works. Ask for a new one.',
  wrong_code: 'This code is not right. Check the newest email.',
  codes_locked:
    'Too many wrong codes were entered for this address. Sign in with the link in a sign-in email, and codes will work again.',
};

type StoredCode = { hash: string; wrongTries: number; expiresAt: Date };

type CodeTry<Stored> = {
  email: string;
  client: string;
  /** The typed code, hashed as the stored one was. */
  hash: string;
  stored: Stored | undefined;
  /** Raises `stored.wrongTries`. */
  countWrongTry: () => Promise<void>;
};

function refusal(code: keyof typeof MESSAGES): Refusal {
  return new Refusal(422, code, MESSAGES[code], { fields: { code: MESSAGES[code] } });
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/**
 * Gives the stored code if the typed one is right. Call it under the address's lock, and throw a
 * refusal only after the commit, since a rollback would undo the count.
 */
export async function checkCode<Stored extends StoredCode>(
  { storage, keys, limits }: AuthContext,
  tx: Db,
  { email, client, hash, stored, countWrongTry }: CodeTry<Stored>,
): Promise<Stored | Refusal> {
  if (
    !stored ||
    stored.expiresAt <= storage.clock() ||
    stored.wrongTries >= MOST_WRONG_TRIES.forCode
  )
    return refusal('code_expired');

  const attempt: Attempt = { action: 'wrongCode', client, email };
  await limits.spend(tx, attempt);
  const addressHash = keys.hash('address', email);
  if ((await countWrongCodes(tx, addressHash)) >= MOST_WRONG_TRIES.forAddress)
    return refusal('codes_locked');

  if (constantTimeEqual(stored.hash, hash)) {
    await limits.refund(tx, attempt);
    return stored;
  }
  await countWrongTry();
  await addWrongCode(tx, addressHash);
  return refusal('wrong_code');
}

/** Resets the count of wrong codes. Call it only once a sign-in link has been used. */
export async function unlockCodes(
  { keys, limits }: AuthContext,
  tx: Db,
  email: string,
): Promise<void> {
  await clearWrongCodes(tx, keys.hash('address', email));
  await limits.forgive(tx, { action: 'wrongCode', email });
}
