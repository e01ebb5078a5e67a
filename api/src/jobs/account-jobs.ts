import { mailJobs } from './mail-jobs';
import type { Job } from './scheduler';

export const accountJobs: Job[] = [...mailJobs];
