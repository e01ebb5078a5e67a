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

/** What differs between the embedded database and PostgreSQL. */
export type Driver = {
  db: Db;
  /** An unhurried one, such as a migration, has no time limit. */
  transaction: <Result>(
    work: (tx: Db) => Promise<Result>,
    options?: { unhurried: boolean },
  ) => Promise<Result>;
  close: () => Promise<void>;
};

export const embeddedFolder = (dataDir: string): string => join(dataDir, 'database');
