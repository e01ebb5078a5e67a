import { LIFETIME_MS } from '../lib/lifetimes';
import { removeMailSavedBefore } from '../mail/saved-mail';
import { announceNewTopics, announceNextMilestone } from '../storage/notices/announcements';
import { removeExpired } from '../storage/accounts/expiry';
import { mailJobs } from './mail-jobs';
import { EVERY_MINUTE, type Job } from './scheduler';

const EVERY_TEN_SECONDS = '*/10 * * * * *';
const EVERY_HOUR = '17 * * * *';

export const accountJobs: Job[] = [
  {
    name: 'announce topics',
    schedule: EVERY_MINUTE,
    wakeOn: ['topic'],
    run: ({ storage }) => announceNewTopics(storage),
  },
  {
    name: 'announce milestones',
    schedule: EVERY_TEN_SECONDS,
    run: async ({ storage }, stopping) => {
      let more = true;
      while (more && !stopping.aborted) more = await announceNextMilestone(storage);
    },
  },
  ...mailJobs,
  {
    name: 'remove what has expired',
    schedule: EVERY_HOUR,
    run: async ({ storage, config }) => {
      await removeExpired(storage);
      const cutoff = new Date(storage.clock().getTime() - LIFETIME_MS.savedMail);
      await removeMailSavedBefore(config.dataDir, cutoff);
    },
  },
];
