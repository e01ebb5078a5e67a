import { rm } from 'node:fs/promises';

import Tinypool from 'tinypool';

import { createMutex } from '../../lib/mutex';
import { workerEntry } from '../../lib/worker-entry';
import { type Db, embeddedFolder } from '../database/driver';
import { errorFrom, type Failure } from '../database/failure';
import type { Storage } from '../storage';
import type { CopyDump } from './dump-copy';
import { mirrorFolder } from './folder-mirror';

type LiveBackup = {
  dataDir: string;
  file: string;
  readSecret: (tx: Db) => Promise<string | undefined>;
};

const oneAtATime = createMutex();

/** The thread ends with its work, which gives its memory back. */
async function dumpOnThread(dump: CopyDump): Promise<void> {
  const thread = new Tinypool({
    ...workerEntry('backup'),
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 192 },
  });
  const failure: Failure | null = await thread.run(dump).finally(() => thread.destroy());
  if (failure) throw errorFrom(failure);
}

/**
 * Backs up an embedded database that is being served. Its files are copied while it runs, and it
 * waits only while those that changed meanwhile are copied again. Another thread reads the copy.
 */
export function backUpLive(storage: Storage, backup: LiveBackup): Promise<void> {
  const { dataDir, file, readSecret } = backup;
  const copy = `${embeddedFolder(dataDir)}.copy`;
  const removeCopy = (): Promise<void> => rm(copy, { recursive: true, force: true });
  const updateCopy = mirrorFolder(embeddedFolder(dataDir), copy);

  return oneAtATime(async () => {
    await removeCopy();
    try {
      // The first pass is long. The second leaves little for the one that others wait for.
      await updateCopy();
      await updateCopy();
      // A transaction holds the only connection, so no file changes during it.
      const secret = await storage.write(async (tx) => {
        await updateCopy();
        return readSecret(tx);
      });
      await dumpOnThread({ copy, file, secret });
    } finally {
      await removeCopy();
    }
  });
}
