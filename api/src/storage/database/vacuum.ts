import { sql } from 'drizzle-orm';

import type { Db } from './driver';

/** Autovacuum does not run in the embedded database. */
export async function vacuum(db: Db): Promise<void> {
  await db.execute(sql`vacuum analyze`);
}
