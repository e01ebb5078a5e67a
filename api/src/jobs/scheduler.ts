import { Cron } from 'croner';

import type { Services } from '../services';
import type { SignalKind } from '../storage/database/signals';

export type Job = {
  name: string;
  /** A cron pattern. Every job also runs once at start. */
  schedule: string;
  /** Signals that make it run at once. */
  wakeOn?: SignalKind[];
  /** Long work should return soon after `stopping` aborts. */
  run: (services: Services, stopping: AbortSignal) => Promise<unknown>;
};

export const EVERY_MINUTE = '* * * * *';

export type Scheduler = {
  /** Runs every job now, in order, and waits for them. */
  runAll: () => Promise<void>;
  stop: () => Promise<void>;
};

/** Runs never overlap, and all the calls made during one run share a single further run. */
function oneAtATime(run: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let waiting = false;
  return () => {
    if (waiting) return latest;
    waiting = true;
    latest = latest.then(() => {
      waiting = false;
      return run();
    });
    return latest;
  };
}

export function startJobs(jobs: Job[], services: Services): Scheduler {
  const stopping = new AbortController();
  const running = jobs.map((job) => {
    const wake = oneAtATime(async () => {
      try {
        if (!stopping.signal.aborted) await job.run(services, stopping.signal);
        services.failedJobs.delete(job.name);
      } catch (error) {
        services.failedJobs.set(job.name, error);
        services.storage.log.error({ error, job: job.name }, 'A job failed');
      }
    });
    for (const kind of job.wakeOn ?? []) services.storage.watch(kind, () => void wake());
    void wake();
    return { wake, timer: new Cron(job.schedule, wake) };
  });

  const runAll = async (): Promise<void> => {
    for (const { wake } of running) await wake();
  };
  return {
    runAll,
    stop: async () => {
      stopping.abort();
      for (const { timer } of running) timer.stop();
      await runAll();
    },
  };
}
