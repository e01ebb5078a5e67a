import { advanceTopics } from '../storage/topic-states';
import { EVERY_MINUTE, type Job } from './scheduler';

export const topicJobs: Job[] = [
  {
    name: 'publish and archive topics',
    schedule: EVERY_MINUTE,
    run: ({ storage }) => advanceTopics(storage),
  },
];
