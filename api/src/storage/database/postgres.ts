import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { type Log, rootCause } from '../../lib/log';
import { SetupError } from '../../lib/refusal';
import type { Db, Driver, SignalListener } from './driver';
import { isOutage } from './outage';
import { listenForSignals } from './postgres-listener';

const CONNECT_TIMEOUT_MS = 5000;
export const QUERY_TIMEOUT_MS = 20_000;
const ON_THIS_MACHINE = ['', 'localhost', '127.0.0.1', '[::1]'];

/** Verified TLS, unless the database is on this machine or the address turns TLS off. */
export function withVerifiedTls(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const asked = url.searchParams.get('sslmode') ?? url.searchParams.get('ssl');
  const host = url.searchParams.get('host') ?? url.hostname;
  const local = ON_THIS_MACHINE.includes(host) || host.startsWith('/');
  const plain = asked ? asked === 'disable' : local;
  url.searchParams.delete('ssl');
  url.searchParams.set('sslmode', plain ? 'disable' : 'verify-full');
  return url.href;
}

function cannotConnect(error: unknown): never {
  const cause = rootCause(error);
  const reason =
    cause instanceof Error ? cause.message || String(Reflect.get(cause, 'code')) : String(cause);
  const advice = /SSL|certificate/.test(reason)
    ? ' Add sslrootcert=FILE for a private authority, or sslmode=disable on a network that you trust.'
    : '';
  throw new SetupError(`DATABASE_URL: cannot connect: ${reason}.${advice}`);
}

/** A pooler in transaction mode accepts LISTEN and prepared statements, and then loses both. */
async function requireOwnSessions(options: pg.ClientConfig): Promise<void> {
  const [listener, sender] = [new pg.Client(options), new pg.Client(options)];
  async function sendAndWait(): Promise<false> {
    await Promise.all([listener.connect(), sender.connect()]);
    await listener.query('listen opinion_spectrum_check');
    await sender.query('notify opinion_spectrum_check');
    return setTimeout(CONNECT_TIMEOUT_MS, false, { ref: false });
  }
  const heard = await Promise.race([once(listener, 'notification'), sendAndWait()])
    .catch(cannotConnect)
    .finally(() => Promise.all([listener.end(), sender.end()]));
  if (heard) return;
  throw new SetupError(
    'DATABASE_URL: notifications do not arrive, as behind a pooler in transaction mode. Set pool_mode = session, or connect to PostgreSQL directly.',
  );
}

/** Drizzle's own pooled transaction never returns the client when BEGIN fails. */
async function transactionOn<Result>(
  pool: pg.Pool,
  work: (tx: Db) => Promise<Result>,
  readsFirst = false,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const begun = client.query('begin');
    if (!readsFirst) await begun;
    const [, result] = await Promise.all([begun, work(drizzle(client) as unknown as Db)]);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open, so that connection is closed, not reused.
    const ended = !isOutage(error) && (await client.query('rollback').catch(() => null));
    client.release(!ended);
    throw error;
  }
}

export async function openPostgres(
  url: string,
  listener: SignalListener,
  log: Log,
): Promise<Driver> {
  const options = {
    connectionString: withVerifiedTls(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  await requireOwnSessions({ ...options, query_timeout: QUERY_TIMEOUT_MS });
  const stopListening = await listenForSignals(options, listener).catch(cannotConnect);

  const noteLoss = (error: Error): void => log.warn({ error }, 'Lost a database connection');
  const openPool = (limits: pg.PoolConfig): pg.Pool =>
    new pg.Pool({ ...options, ...limits })
      .on('error', noteLoss)
      // The pool only watches idle clients, and an unwatched error would end the process.
      .on('connect', (client) => client.on('error', noteLoss));

  // An instance that hangs in a transaction must not hold its locks against the others for ever.
  const pool = openPool({
    pipeline: true,
    query_timeout: QUERY_TIMEOUT_MS,
    // PgBouncer refuses this as a start-up parameter.
    onConnect: (client) =>
      client.query(`set idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`),
  });
  const noTimeoutPool = openPool({ max: 2, maxUses: 1 });

  return {
    db: drizzle(pool) as unknown as Db,
    transaction: (work, { noTimeout, readsFirst } = {}) =>
      transactionOn(noTimeout ? noTimeoutPool : pool, work, readsFirst),
    close: async () => {
      await Promise.all([stopListening(), pool.end(), noTimeoutPool.end()]);
    },
  };
}
