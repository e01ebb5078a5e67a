import { createHmac } from 'node:crypto';

import { constantTimeEqual, symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';

/** Keeps what was made for one use from passing for another. */
type Purpose = 'session' | 'unsubscribe' | 'link' | 'code' | 'limit';

/** What the server's secret does. Without it, a copy of the database opens no account. */
export type Keys = {
  hash: (purpose: Purpose, value: string) => string;
  sign: (purpose: Purpose, value: string) => string;
  /** The value that was signed, or null if the signature is not this server's. */
  unsign: (purpose: Purpose, signed: string) => string | null;
  encrypt: (text: string) => Promise<string>;
  decrypt: (encrypted: string) => Promise<string>;
};

export function createKeys(secret: string): Keys {
  const hash: Keys['hash'] = (purpose, value) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
  const sign: Keys['sign'] = (purpose, value) => `${value}.${hash(purpose, value)}`;
  return {
    hash,
    sign,
    unsign: (purpose, signed) => {
      const [value = ''] = signed.split('.', 1);
      return constantTimeEqual(sign(purpose, value), signed) ? value : null;
    },
    encrypt: (data) => symmetricEncrypt({ key: secret, data }),
    decrypt: (data) => symmetricDecrypt({ key: secret, data }),
  };
}
