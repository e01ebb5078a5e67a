import { existsSync } from 'node:fs';
import { dirname } from 'node:path';

import { secretForBackup } from '../auth/secret';
import { systemClock } from '../lib/clock';
import { type Config, type Environment, readConfig } from '../lib/config';
import { createLog } from '../lib/log';
import { SetupError } from '../lib/refusal';
import { writeBackup } from '../storage/backup/backup-file';
import { requestBackup } from '../storage/backup/backup-requests';
import { embeddedFolder } from '../storage/database/driver';
import { isFolderInUse } from '../storage/database/folder-lock';
import { openStorage } from '../storage/storage';

async function backUpDirectly(config: Config, file: string): Promise<void> {
  const storage = await openStorage(config, { clock: systemClock, log: createLog() });
  await storage
    .write(async (tx) => writeBackup(tx, file, await secretForBackup(tx, config)))
    .finally(storage.close);
}

export async function backup(environment: Environment, file: string): Promise<void> {
  const config = readConfig(environment);
  const { dataDir } = config;
  if (config.databaseUrl)
    throw new SetupError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  if (!existsSync(embeddedFolder(dataDir)))
    throw new SetupError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  if (!existsSync(dirname(file))) throw new SetupError(`There is no folder ${dirname(file)}.`);

  const noServer = (): boolean => !isFolderInUse(dataDir);
  if (noServer() || !(await requestBackup(dataDir, file, noServer)))
    await backUpDirectly(config, file);
  console.log(`Wrote ${file}`);
}
