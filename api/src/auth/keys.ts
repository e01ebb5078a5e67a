import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';

/** Keeps a value that was signed or hashed for one purpose from being valid for another. */
type Purpose = 'session' | 'unsubscribe' | 'link' | 'code' | 'limit' | 'address' | 'fingerprint';

/** Signing, hashing and encryption with the server's secret. */
export type Keys = {
  hash: (purpose: Purpose, value: string) => string;
  sign: (purpose: Purpose, value: string) => string;
  /** The value that was signed, or null if the signature is not this server's. */
  unsign: (purpose: Purpose, signed: string) => string | null;
  encrypt: (text: string) => string;
  decrypt: (encrypted: string) => string;
};

const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

export const randomToken = (): string => randomBytes(20).toString('hex');

/** What is stored of a session's token. The token is random, so its hash needs no key. */
export const hashToken = (token: string): string => sha256(token).toString('hex');

/** Compares hashes, since `timingSafeEqual` needs equal lengths. */
export const constantTimeEqual = (a: string, b: string): boolean =>
  timingSafeEqual(sha256(a), sha256(b));

export function createKeys(secret: string): Keys {
  const hash: Keys['hash'] = (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
  const sign: Keys['sign'] = (purpose, value) => `${value}.${hash(purpose, value)}`;
  const cipher = managedNonce(xchacha20poly1305)(sha256(secret));
  return {
    hash,
    sign,
    unsign: (purpose, signed) => {
      const [value = ''] = signed.split('.', 1);
      return constantTimeEqual(sign(purpose, value), signed) ? value : null;
    },
    encrypt: (text) => Buffer.from(cipher.encrypt(Buffer.from(text))).toString('hex'),
    decrypt: (hex) => Buffer.from(cipher.decrypt(Buffer.from(hex, 'hex'))).toString(),
  };
}
