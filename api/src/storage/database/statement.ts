import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import type { Db } from './driver';

export type Statement<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/**
 * A query for a busy path, whose values are `sql.placeholder`s. Its text is built once, and
 * PostgreSQL parses it once on each connection. Drizzle's own `prepare` takes no raw SQL.
 */
export function statement<Values extends Record<string, unknown>, Row = never>(
  name: string,
  query: SQL,
): Statement<Values, Row> {
  const built = new PgDialect().sqlToQuery(query);
  return async (db, values) => {
    const result = await db._.session.prepareQuery(built, undefined, name, false).execute(values);
    return (result as { rows: Row[] }).rows;
  };
}
