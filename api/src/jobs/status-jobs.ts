import { findProblems } from '../status/problems';
import type { Job } from './scheduler';

export const statusJobs: Job[] = [
  {
    name: 'log problems',
    schedule: '*/15 * * * *',
    run: async (services) => {
      for (const { kind, message } of await findProblems(services))
        services.storage.log.warn({ problem: kind }, message);
    },
  },
];
