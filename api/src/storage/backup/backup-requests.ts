import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { writeAtomically } from '../../lib/files';
import { SetupError } from '../../lib/refusal';

// Only the process that holds the data folder can read its database, so `backup` asks the running
// server through files there. Whoever may write to that folder may already read the data.

const ASKING = '.request';
const POLL_MS = 100;

const requestFolder = (dataDir: string): string => join(dataDir, 'backup-requests');

/** Returns false if `serverIsGone` says so before the backup is ready. */
export async function requestBackup(
  dataDir: string,
  file: string,
  serverIsGone: () => boolean,
): Promise<boolean> {
  const answer = join(requestFolder(dataDir), randomUUID());
  try {
    await mkdir(requestFolder(dataDir), { recursive: true, mode: 0o700 });
    await writeFile(answer + ASKING, '');
    while (existsSync(answer + ASKING)) {
      if (serverIsGone()) return false;
      await setTimeout(POLL_MS);
    }
    if (!existsSync(answer))
      throw new SetupError('The server could not write the backup. Its log says why.');
    await writeAtomically(file, (unfinished) => copyFile(answer, unfinished));
    return true;
  } finally {
    await Promise.all([answer, answer + ASKING].map((path) => rm(path, { force: true })));
  }
}

export async function answerBackupRequests(
  dataDir: string,
  write: (file: string) => Promise<void>,
): Promise<void> {
  const folder = requestFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    if (!name.endsWith(ASKING)) continue;
    await write(join(folder, name.slice(0, -ASKING.length))).finally(() =>
      rm(join(folder, name), { force: true }),
    );
  }
}
