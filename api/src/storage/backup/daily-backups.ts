import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

export const DAILY_BACKUP_JOB = 'daily backup';

export const backupsFolder = (dataDir: string): string => join(dataDir, 'backups');

/** `day` is a UTC date, such as 2027-01-31. */
export const dailyBackupFile = (dataDir: string, day: string): string =>
  join(backupsFolder(dataDir), `${day}.backup`);

/** The days that have a backup, oldest first. */
export async function listBackupDays(dataDir: string): Promise<string[]> {
  if (!existsSync(backupsFolder(dataDir))) return [];
  const names = await readdir(backupsFolder(dataDir));
  return names.flatMap((name) => /^(\d{4}-\d\d-\d\d)\.backup$/.exec(name)?.[1] ?? []).sort();
}
