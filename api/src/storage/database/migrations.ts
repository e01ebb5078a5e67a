import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS_DIR } from '../../lib/paths';
import { SetupError } from '../../lib/refusal';
import type { Db } from './driver';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** The version of the stored data: how many migrations this release has. */
export const DATA_VERSION = migrations.length;

export function refuseNewerData(version: number, what: string): void {
  if (version <= DATA_VERSION) return;
  throw new SetupError(
    `${what} is from a newer release (data version ${version}; this release knows ${DATA_VERSION}). Upgrade the server.`,
  );
}

/**
 * Brings the database up to `target` inside the caller's transaction, and returns the version that
 * it then has. Drizzle's own runner can neither stop at a version nor share a transaction, and a
 * restore needs both. Instances that start together take turns.
 */
export async function migrate(tx: Db, target = DATA_VERSION): Promise<number> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('opinion-spectrum migrations'))`);
  await tx.execute(sql`create table if not exists migrations (version integer primary key)`);
  const { rows: applied } = await tx.execute(sql`select version from migrations`);
  refuseNewerData(applied.length, 'The database');

  for (const [index, migration] of migrations.slice(0, target).entries()) {
    if (index < applied.length) continue;
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into migrations values (${index + 1})`);
  }
  return Math.max(applied.length, target);
}
