import type { Job } from './scheduler';

export const feedJobs: Job[] = [];
