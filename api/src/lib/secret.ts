import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { writeAtomically } from './files';

export const secretFile = (dataDir: string): string => join(dataDir, 'secret');

export async function saveSecret(dataDir: string, secret: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeAtomically(secretFile(dataDir), (unfinished) =>
    writeFile(unfinished, secret, { mode: 0o600 }),
  );
}

/** Undefined if the file is missing or empty. */
export async function readSavedSecret(dataDir: string): Promise<string | undefined> {
  if (!existsSync(secretFile(dataDir))) return undefined;
  return (await readFile(secretFile(dataDir), 'utf8')).trim() || undefined;
}
