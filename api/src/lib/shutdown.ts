import { SECOND_MS } from '@opinion-spectrum/contract';

/** How long requests and jobs in flight may take to finish once the server is stopping. */
export const STOP_GRACE_MS = 10 * SECOND_MS;
const STOP_DEADLINE_MS = 17 * SECOND_MS;

async function stopAndExit(stop: () => Promise<void>): Promise<never> {
  setTimeout(() => {
    console.error('The database did not close in time. Exiting without it.');
    process.exit(1);
  }, STOP_DEADLINE_MS);
  await stop();
  // A connection to a hung relay would keep the process alive.
  process.exit(0);
}

/** Calls `stop` once. Under npm, Ctrl-C arrives twice: from the terminal and from npm. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= stopAndExit(stop)));
}
