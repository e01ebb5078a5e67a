import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';

import { DAILY_BACKUPS_KEPT } from '@opinion-spectrum/contract';

import { secretForBackup } from '../auth/secret';
import type { Services } from '../services';
import { answerBackupRequests } from '../storage/backup/backup-requests';
import {
  backupsFolder,
  DAILY_BACKUP_JOB,
  dailyBackupFile,
  listBackupDays,
} from '../storage/backup/daily-backups';
import { backUpLive } from '../storage/backup/live-backup';
import { holdsRows } from '../storage/backup/table-dump';
import { vacuum } from '../storage/database/vacuum';
import type { Job } from './scheduler';

function backUp({ config, storage }: Services, file: string): Promise<void> {
  const { dataDir } = config;
  return backUpLive(storage, { dataDir, file, readSecret: (tx) => secretForBackup(tx, config) });
}

async function backUpOnceADay(services: Services): Promise<void> {
  const { config, storage } = services;
  const { dataDir } = config;
  const file = dailyBackupFile(dataDir, storage.clock().toISOString().slice(0, 10));
  // Skips an empty database, whose backup would rotate out an older one that has data.
  if (existsSync(file) || !(await holdsRows(storage.db))) return;

  await mkdir(backupsFolder(dataDir), { recursive: true, mode: 0o700 });
  await backUp(services, file);
  const days = await listBackupDays(dataDir);
  for (const day of days.slice(0, -DAILY_BACKUPS_KEPT)) await rm(dailyBackupFile(dataDir, day));
  storage.log.info('Wrote the daily backup');
  await vacuum(storage.db);
  storage.log.info('Vacuumed the database');
}

/** For the embedded database. PostgreSQL has its own tools for these. */
export const upkeepJobs: Job[] = [
  { name: DAILY_BACKUP_JOB, schedule: '0 * * * *', run: backUpOnceADay },
  {
    name: 'requested backups',
    schedule: '* * * * * *',
    run: (services) =>
      answerBackupRequests(services.config.dataDir, (file) => backUp(services, file)),
  },
];
