import { DAY_MS, type Problem } from '@opinion-spectrum/contract';

import { errorReason } from '../lib/log';
import type { Services } from '../services';
import { DAILY_BACKUP_JOB, listBackupDays } from '../storage/backup/daily-backups';
import { listFeeds } from '../storage/feeds/feeds';
import { readMailTrouble } from '../storage/mail/mail-trouble';

/** From the start of a backup's day, so a whole later day has passed without one. */
const OLD_BACKUP_MS = 2 * DAY_MS;

const counted = (count: number, noun: string): string =>
  count === 1 ? `1 ${noun} is` : `${count.toLocaleString('en')} ${noun}s are`;

async function mailProblem({ storage, mailer }: Services): Promise<string | undefined> {
  const trouble = await readMailTrouble(storage, mailer.lastAcceptedAt());
  if (!trouble) return undefined;
  const subject = counted(trouble.messages, 'email');
  return trouble.reason
    ? `${subject} stuck: ${trouble.reason}.`
    : `${subject} late: sending cannot keep up.`;
}

async function backupProblem({
  config,
  storage,
  failedJobs,
}: Services): Promise<string | undefined> {
  if (config.databaseUrl) return undefined;
  const failure = failedJobs.get(DAILY_BACKUP_JOB);
  if (failure) return `The last backup failed: ${errorReason(failure) ?? "see the server's log"}.`;
  const day = (await listBackupDays(config.dataDir)).at(-1);
  const isOld = day && storage.clock().getTime() - Date.parse(day) > OLD_BACKUP_MS;
  return isOld ? `The last backup is from ${day}.` : undefined;
}

async function feedProblem({ storage }: Services): Promise<string | undefined> {
  const failing = (await listFeeds(storage)).filter(({ lastError }) => lastError);
  const [first] = failing;
  return first && `${counted(failing.length, 'feed')} failing. ${first.title}: ${first.lastError}`;
}

/** What needs someone's attention, in words for an editor to pass on. */
export async function findProblems(services: Services, proxyProblem?: string): Promise<Problem[]> {
  const found = [
    { kind: 'mail', message: await mailProblem(services) },
    { kind: 'backup', message: await backupProblem(services) },
    { kind: 'proxy', message: proxyProblem },
    { kind: 'feeds', message: await feedProblem(services) },
  ] as const;
  return found.flatMap(({ kind, message }) => (message ? [{ kind, message }] : []));
}
