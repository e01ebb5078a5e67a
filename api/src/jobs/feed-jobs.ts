import { EVERY_MINUTE, type Job } from './scheduler';

export const feedJobs: Job[] = [
  {
    name: 'refresh feeds',
    schedule: EVERY_MINUTE,
    wakeOn: ['sources'],
    run: ({ feedService }, stopping) => feedService.refresh(stopping),
  },
];
