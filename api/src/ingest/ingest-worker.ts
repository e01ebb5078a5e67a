import { SECOND_MS } from '@opinion-spectrum/contract';
import Tinypool from 'tinypool';

import { errorCode, type Log } from '../lib/log';
import { createMutex } from '../lib/mutex';
import { workerEntry } from '../lib/worker-entry';
import { ReadProblem } from './read-problem';
import type { Outcome, Tasks } from './tasks';

export type RunTask = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
) => Promise<ReturnType<Tasks[Name]>>;

export type IngestWorker = {
  /** Runs tasks, which fail as soon as `stopping` aborts. */
  until: (stopping: AbortSignal) => RunTask;
  close: () => Promise<void>;
};

const IDLE_MS = 3 * SECOND_MS;
const TIME_LIMIT_MS = 30 * SECOND_MS;

/** One thread, which starts when there is a task and ends when idle, to give its memory back. */
export function createIngestWorker(log: Log): IngestWorker {
  const pool = new Tinypool({
    ...workerEntry('ingest'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 192 },
  });
  pool.on('error', (error) => log.error({ error }, 'The ingest worker failed'));
  // Tasks wait here, not in the pool, so that waiting does not count against their time limit.
  const inTurn = createMutex();

  const until: IngestWorker['until'] = (stopping) => (name, input) =>
    inTurn(async () => {
      const overdue = new AbortController();
      const timer = setTimeout(() => overdue.abort(), TIME_LIMIT_MS);
      const signal = AbortSignal.any([stopping, overdue.signal]);
      try {
        const outcome: Outcome<never> = await pool.run({ name, input }, { signal });
        if ('problem' in outcome) throw new ReadProblem(outcome.problem);
        return outcome.result;
      } catch (error) {
        if (!overdue.signal.aborted && errorCode(error) !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        throw new ReadProblem('This takes too much time or memory to read.');
      } finally {
        clearTimeout(timer);
      }
    });

  return { until, close: () => pool.destroy() };
}
