import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { adoptSecret } from '../auth/secret';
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
  // No secret is demanded here, even with DATABASE_URL: the backup may hold it, or it may be lost.
  const config = readConfig({ ...environment, AUTH_SECRET: givenSecret || randomUUID() });

  const driver = await openDriver(config, { log: createLog() });
  const heldSecret = await driver
    .transaction(
      async (tx) => {
        const secret = await readBackup(tx, file);
        await skipDueAnnouncements(tx, now);
        if (secret) await adoptSecret(tx, secret);
        if (givenSecret && !(await adoptSecret(tx, givenSecret))) {
          throw new SetupError(
            "AUTH_SECRET differs from the backup's secret, which would sign everyone out. Restore with AUTH_SECRET unset.",
          );
        }
        if (secret && !givenSecret) await saveSecret(config.dataDir, secret);
        return secret !== undefined;
      },
      { noTimeout: true },
    )
    .finally(driver.close);

  console.log(`Restored ${file}`);
  if (givenSecret) return;
  if (!heldSecret)
    console.log('The backup holds no secret. Start with the AUTH_SECRET that its server had.');
  else if (config.databaseUrl)
    console.log(`Set AUTH_SECRET to the text in ${secretFile(config.dataDir)}`);
}
