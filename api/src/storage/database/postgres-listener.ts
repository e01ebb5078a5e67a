import pg from 'pg';

import { SIGNAL_CHANNEL, type SignalListener } from './driver';

const CHECK_EVERY_MS = 400;

/**
 * Keeps one connection listening. A connection can die without a word, so it is asked for an answer
 * at every check, and each check that finds none since the last reports a gap.
 */
export async function listenForSignals(
  options: pg.ClientConfig,
  listener: SignalListener,
): Promise<() => Promise<void>> {
  let client: pg.Client | null = null;
  let pending: Promise<void> | null = null;
  let answered = true;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({ ...options, query_timeout: options.connectionTimeoutMillis });
    client.on('notification', ({ payload }) => payload && listener.onSignal(payload));
    client.on('error', listener.onGap);
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    listener.onGap();
  }

  async function askOrReconnect(): Promise<void> {
    try {
      await (client ? client.query('') : connect());
      answered = true;
    } catch {
      client?.connection.stream.destroy();
      client = null;
    }
  }

  function check(): void {
    if (stopped) return;
    if (!answered) listener.onGap();
    answered = false;
    pending ??= askOrReconnect().finally(() => (pending = null));
  }

  await connect();
  // Timers run before sockets are read, so an answer that is waiting there gets its turn first.
  const timer = setInterval(() => setImmediate(check), CHECK_EVERY_MS);
  return async () => {
    stopped = true;
    clearInterval(timer);
    await pending;
    await client?.end();
  };
}
