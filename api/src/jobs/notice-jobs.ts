import { setImmediate } from 'node:timers/promises';

import {
  announceToNextReaders,
  notifyOfNextMilestone,
  resumeAnnouncements,
  startAnnouncements,
} from '../storage/notices/announcements';
import { EVERY_MINUTE, type Job } from './scheduler';

const EVERY_TEN_SECONDS = '*/10 * * * * *';

/** Repeats `turn` while it finds work, and lets requests in between. */
async function inTurns(turn: () => Promise<boolean>, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted && (await turn())) await setImmediate();
}

export const noticeJobs: Job[] = [
  {
    name: 'announce topics',
    schedule: EVERY_MINUTE,
    wakeOn: ['topic'],
    run: async ({ storage }, stopping) => {
      await startAnnouncements(storage);
      await inTurns(() => announceToNextReaders(storage), stopping);
      await resumeAnnouncements(storage);
    },
  },
  {
    name: 'notify of milestones',
    schedule: EVERY_TEN_SECONDS,
    run: ({ storage }, stopping) => inTurns(() => notifyOfNextMilestone(storage), stopping),
  },
];
