import { sql } from 'drizzle-orm';

import type { Db } from './driver';

/** Autovacuum does not run in the embedded database. Other queries get in between these. */
export async function vacuum(db: Db): Promise<void> {
  const { rows: tables } = await db.execute<{ name: string; isToast: boolean }>(sql`
    select oid::regclass::text as name, relkind = 't' as "isToast"
    from pg_class where relkind in ('r', 't')`);
  for (const { name, isToast } of tables) {
    await db.execute(sql.raw(`vacuum (process_toast false) ${name}`));
    if (!isToast) await db.execute(sql.raw(`analyze ${name}`));
  }
}
