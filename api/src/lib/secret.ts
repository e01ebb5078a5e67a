import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from './config';
import { writeWhole } from './files';

export const secretFile = (dataDir: string): string => join(dataDir, 'secret');

export async function saveSecret(dataDir: string, secret: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeWhole(secretFile(dataDir), (unfinished) =>
    writeFile(unfinished, secret, { mode: 0o600 }),
  );
}

/** `AUTH_SECRET`, or else one that is generated once and kept in the data folder. */
export async function loadSecret({ authSecret, dataDir }: Config): Promise<string> {
  if (authSecret) return authSecret;
  if (!existsSync(secretFile(dataDir)))
    await saveSecret(dataDir, randomBytes(32).toString('base64url'));
  return (await readFile(secretFile(dataDir), 'utf8')).trim();
}
