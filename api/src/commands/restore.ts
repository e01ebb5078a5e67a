import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { systemClock } from '../lib/clock';
import { type Environment, readConfig } from '../lib/config';
import { createLog } from '../lib/log';
import { SetupError } from '../lib/refusal';
import { saveSecret, secretFile } from '../lib/secret';
import { readBackup } from '../storage/backup/backup-file';
import { skipDueAnnouncements } from '../storage/notices/after-restore';
import { openDriver } from '../storage/storage';

export async function restore(
  environment: Environment,
  file: string,
  now = systemClock(),
): Promise<void> {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  const givenSecret = environment.AUTH_SECRET?.trim();
  // The backup brings its own secret, so none is demanded here, even with DATABASE_URL.
  const config = readConfig({ ...environment, AUTH_SECRET: givenSecret || randomUUID() });

  const driver = await openDriver(config, { log: createLog() });
  await driver
    .transaction(
      async (tx) => {
        const secret = await readBackup(tx, file);
        await skipDueAnnouncements(tx, now);
        if (!givenSecret) return saveSecret(config.dataDir, secret);
        if (givenSecret !== secret) {
          throw new SetupError(
            "AUTH_SECRET differs from the backup's secret, which would sign everyone out. Restore with AUTH_SECRET unset.",
          );
        }
      },
      { unhurried: true },
    )
    .finally(driver.close);

  console.log(`Restored ${file}`);
  if (config.databaseUrl && !givenSecret)
    console.log(`Set AUTH_SECRET to the text in ${secretFile(config.dataDir)}`);
}
