import type { Job } from './scheduler';

export const topicJobs: Job[] = [];
