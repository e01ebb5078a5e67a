import { randomBytes, scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

import { busy } from '../lib/refusal';
import { constantTimeEqual } from './keys';

// A stored hash is `salt:key`, both in hex. It does not record these, so they cannot change.
const COST: ScryptOptions = { N: 2 ** 14, r: 16, p: 1, maxmem: 2 ** 26 };
const KEY_BYTES = 64;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** Each hash takes 32 MB and one of Node's four shared threads, which files and gzip need too. */
export const HASHES_AT_ONCE = 2;
export const MOST_WAITING = 300;
const limit = pLimit(HASHES_AT_ONCE);

/** Runs a request's hashing in its turn, or refuses it at once if too many are waiting. */
export async function queueHashing<Result>(work: () => Promise<Result>): Promise<Result> {
  if (limit.activeCount + limit.pendingCount >= HASHES_AT_ONCE + MOST_WAITING) throw busy();
  return limit(work);
}

export async function hashPassword(
  password: string,
  salt = randomBytes(16).toString('hex'),
): Promise<string> {
  const key = await deriveKey(password.normalize('NFKC'), salt, KEY_BYTES, COST);
  return `${salt}:${key.toString('hex')}`;
}

/** Takes as long without a hash as with one, so the time taken reveals no account. */
export async function verifyPassword(password: string, hash?: string | null): Promise<boolean> {
  return constantTimeEqual(await hashPassword(password, hash?.split(':')[0]), hash ?? '');
}
