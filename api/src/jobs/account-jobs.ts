import { LIFETIME_MS } from '../lib/lifetimes';
import { removeMailSavedBefore } from '../mail/saved-mail';
import { removeExpired } from '../storage/accounts/expiry';
import { removeDeletedReadersReactions } from '../storage/reactions/reaction-removal';
import type { Job } from './scheduler';

const EVERY_HOUR = '17 * * * *';

export const accountJobs: Job[] = [
  {
    name: 'remove what has expired',
    schedule: EVERY_HOUR,
    run: async ({ storage, config }) => {
      await removeExpired(storage);
      const cutoff = new Date(storage.clock().getTime() - LIFETIME_MS.savedMail);
      await removeMailSavedBefore(config.dataDir, cutoff);
    },
  },
  {
    name: 'finish deleting accounts',
    schedule: '*/5 * * * *',
    run: ({ storage }) => removeDeletedReadersReactions(storage),
  },
];
