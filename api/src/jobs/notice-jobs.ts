import {
  announceNewTopics,
  notifyOfNextMilestone,
  resumeAnnouncements,
} from '../storage/notices/announcements';
import { EVERY_MINUTE, type Job } from './scheduler';

const EVERY_TEN_SECONDS = '*/10 * * * * *';

export const noticeJobs: Job[] = [
  {
    name: 'announce topics',
    schedule: EVERY_MINUTE,
    wakeOn: ['topic'],
    run: async ({ storage }) => {
      await announceNewTopics(storage);
      await resumeAnnouncements(storage);
    },
  },
  {
    name: 'notify of milestones',
    schedule: EVERY_TEN_SECONDS,
    run: async ({ storage }, stopping) => {
      let more = true;
      while (more && !stopping.aborted) more = await notifyOfNextMilestone(storage);
    },
  },
];
