import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../lib/config';

export const secretFile = (dataDir: string): string => join(dataDir, 'secret');

/** Writes the whole secret or nothing, readable by its owner alone. */
export async function writeSecret(dataDir: string, secret: string): Promise<void> {
  const arriving = `${secretFile(dataDir)}.new`;
  await writeFile(arriving, secret, { mode: 0o600, flush: true });
  await rename(arriving, secretFile(dataDir));
}

/** `AUTH_SECRET`, or else the one generated for this data folder, which the caller has locked. */
export async function readOrCreateSecret({ authSecret, dataDir }: Config): Promise<string> {
  if (authSecret) return authSecret;
  if (!existsSync(secretFile(dataDir))) {
    await writeSecret(dataDir, randomBytes(32).toString('base64url'));
  }
  return (await readFile(secretFile(dataDir), 'utf8')).trim();
}
