import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { DAILY_BACKUPS_KEPT } from '@opinion-spectrum/contract';

import { secretForBackup } from '../auth/secret';
import type { Services } from '../services';
import { writeBackup } from '../storage/backup/backup-file';
import { answerBackupRequests } from '../storage/backup/backup-requests';
import { holdsRows } from '../storage/backup/table-dump';
import { vacuum } from '../storage/database/vacuum';
import type { Job } from './scheduler';

const DAILY_BACKUP = /^\d{4}-\d\d-\d\d\.backup$/;

async function backUp({ config, storage }: Services, file: string): Promise<void> {
  await storage.write(async (tx) => writeBackup(tx, file, await secretForBackup(tx, config)));
}

async function backUpOnceADay(services: Services): Promise<void> {
  const { config, storage } = services;
  const folder = join(config.dataDir, 'backups');
  const file = join(folder, `${storage.clock().toISOString().slice(0, 10)}.backup`);
  // Skips an empty database, whose backup would rotate out an older one that has data.
  if (existsSync(file) || !(await holdsRows(storage.db))) return;

  await mkdir(folder, { recursive: true, mode: 0o700 });
  await backUp(services, file);
  const backups = (await readdir(folder)).filter((name) => DAILY_BACKUP.test(name)).sort();
  for (const name of backups.slice(0, -DAILY_BACKUPS_KEPT)) await rm(join(folder, name));
  await vacuum(storage.db);
}

/** For the embedded database. PostgreSQL has its own tools for these. */
export const upkeepJobs: Job[] = [
  { name: 'daily backup', schedule: '0 * * * *', run: backUpOnceADay },
  {
    name: 'requested backups',
    schedule: '* * * * * *',
    run: (services) =>
      answerBackupRequests(services.config.dataDir, (file) => backUp(services, file)),
  },
];
