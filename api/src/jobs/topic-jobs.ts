import { advanceTopics } from '../storage/topics/topic-states';
import { EVERY_MINUTE, type Job } from './scheduler';

export const topicJobs: Job[] = [
  {
    name: 'publish and archive topics',
    schedule: EVERY_MINUTE,
    run: ({ storage }) => advanceTopics(storage),
  },
  {
    // Builds the search index at start, so that the first search need not wait for it.
    name: 'index topics for search',
    schedule: EVERY_MINUTE,
    run: ({ liveTopics }, stopping) => liveTopics.search.catchUp(stopping),
  },
];
