import type { Job } from './scheduler';

export const accountJobs: Job[] = [];
