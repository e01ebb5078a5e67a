import { join } from 'node:path';

import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

type Rows<Row> = { rows: Row[] };

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** Drizzle over either database, inside or outside a transaction. */
export type Db = PgDatabase<RowsResult>;

export const SIGNAL_CHANNEL = 'opinion_spectrum';

export type SignalListener = {
  onSignal: (payload: string) => void;
  /** Signals may have been missed. */
  onGap: () => void;
};

export type TransactionOptions = {
  /** Without a time limit, as a migration needs. */
  noTimeout?: boolean;
  /** The work's first queries change nothing, so they need not wait for BEGIN's answer. */
  readsFirst?: boolean;
};

/** For work that touches a row for every reader, which a time limit would fail on every try. */
export const GROWS_WITH_READERS: TransactionOptions = { noTimeout: true };

/** What differs between the embedded database and PostgreSQL. */
export type Driver = {
  db: Db;
  transaction: <Result>(
    work: (tx: Db) => Promise<Result>,
    options?: TransactionOptions,
  ) => Promise<Result>;
  close: () => Promise<void>;
};

export const embeddedFolder = (dataDir: string): string => join(dataDir, 'database');
