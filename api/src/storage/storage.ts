import type { Clock } from '../lib/clock';
import type { Config } from '../lib/config';
import type { Log } from '../lib/log';
import type { Db, Driver, TransactionOptions } from './database/driver';
import { migrate } from './database/migrations';
import { type Signal, type SignalKind, Signals, type Watcher } from './database/signals';
import { skipDueAnnouncementsIfRestored } from './notices/after-restore';

export type SendSignal = (kind: SignalKind, id: string) => void;

export type Storage = {
  db: Db;
  clock: Clock;
  log: Log;
  /**
   * One transaction. Use only `tx` inside it: the embedded database has one connection, so `db`
   * would wait for ever. Locks are taken in one order, users before topics, and each by id.
   */
  write: <Result>(
    work: (tx: Db, signal: SendSignal) => Promise<Result>,
    options?: TransactionOptions,
  ) => Promise<Result>;
  /** Hears the signals of writes: this process's before `write` returns, other processes' soon after. */
  watch: (kind: SignalKind, watcher: Watcher) => void;
  close: () => Promise<void>;
};

export type StorageOptions = { clock: Clock; log: Log; inMemory?: boolean };

/** Loads only the driver in use, since the embedded one is large. The tables may not exist yet. */
export async function openDriver(
  config: Config,
  { log, inMemory }: Omit<StorageOptions, 'clock'>,
  signals = new Signals(),
): Promise<Driver> {
  if (inMemory) return (await import('./database/embedded')).openInMemory(log);
  if (config.databaseUrl)
    return (await import('./database/postgres')).openPostgres(config.databaseUrl, signals, log);
  return (await import('./database/embedded')).openEmbedded(config.dataDir, log);
}

export async function openStorage(config: Config, options: StorageOptions): Promise<Storage> {
  const { clock, log } = options;
  const signals = new Signals();
  const driver = await openDriver(config, options, signals);
  try {
    await driver.transaction(
      async (tx) => {
        await migrate(tx);
        await skipDueAnnouncementsIfRestored(tx, clock());
      },
      { noTimeout: true },
    );
  } catch (error) {
    await driver.close();
    throw error;
  }

  const write: Storage['write'] = async (work, transactionOptions) => {
    const sent: Signal[] = [];
    try {
      return await driver.transaction(async (tx) => {
        const result = await work(tx, (kind, id) => sent.push({ kind, id }));
        if (sent.length > 0) await tx.execute(signals.statementFor(sent));
        return result;
      }, transactionOptions);
    } finally {
      // Also after an error, because a commit whose answer was lost may have happened.
      for (const signal of sent) signals.deliver(signal);
    }
  };

  return {
    db: driver.db,
    clock,
    log,
    write,
    watch: (kind, watcher) => signals.watch(kind, watcher),
    close: driver.close,
  };
}
