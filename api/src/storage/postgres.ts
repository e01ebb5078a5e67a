import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Log } from '../lib/log';
import { MIGRATIONS_DIR } from '../lib/paths';
import { type Db, type Driver, SIGNAL_CHANNEL, type SignalListener } from './driver';

const CONNECT_TIMEOUT_MS = 5000;
const RELISTEN_MS = 250;

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateInTurn(options: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(options);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('opinion-spectrum migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

/** Keeps one connection listening, and reports a gap for as long as it is down. */
async function listen(
  options: pg.ClientConfig,
  listener: SignalListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(options);
    client.on('notification', ({ payload }) => payload && listener.onSignal(payload));
    client.on('error', listener.onGap);
    client.once('end', () => {
      listener.onGap();
      if (!stopped) retry = setTimeout(() => connect().catch(() => client.end()), RELISTEN_MS);
    });
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    listener.onGap();
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres(
  url: string,
  listener: SignalListener,
  log: Log,
): Promise<Driver> {
  const options = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  await migrateInTurn(options);
  const stopListening = await listen(options, listener);

  const pool = new pg.Pool(options);
  const noteLoss = (error: Error): void => log.warn({ error }, 'Lost a database connection');
  pool.on('error', noteLoss);
  // The pool only watches idle clients, and an unwatched error would end the process.
  pool.on('connect', (client) => client.on('error', noteLoss));

  return {
    db: drizzle(pool) as unknown as Db,
    // Drizzle's own pooled transaction never returns the client when BEGIN fails.
    transaction: async (work) => {
      const client = await pool.connect();
      try {
        return await (drizzle(client) as unknown as Db).transaction(work);
      } finally {
        client.release();
      }
    },
    close: async () => {
      await Promise.all([stopListening(), pool.end()]);
    },
  };
}
