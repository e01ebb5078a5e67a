import { appendFileSync, mkdirSync } from 'node:fs';

import { backupsFolder, dailyBackupFile } from '../../src/storage/backup/daily-backups';

/** Leaves an empty file as the day's backup, since a real one starts a second database. */
export function skipDailyBackup({ DATA_DIR = '' }: Record<string, string>, day: Date): void {
  mkdirSync(backupsFolder(DATA_DIR), { recursive: true, mode: 0o700 });
  appendFileSync(dailyBackupFile(DATA_DIR, day.toISOString().slice(0, 10)), '', { mode: 0o600 });
}
