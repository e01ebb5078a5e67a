import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';

/** A line is held in memory whole, and one picture is as large as a thousand other rows. */
const rowsPerLine = (table: string): number => (table === 'pictures' ? 1 : 1000);

/** Rows that would open an account: with the secret, a code's hash or a queued link can be read. */
const LEFT_OUT: Record<string, SQL> = {
  sign_in_codes: sql`true`,
  newsletter_codes: sql`true`,
  address_codes: sql`true`,
  outbox: sql`kind in ('link', 'code')`,
};

/** A database with only this table's row still counts as empty. */
const FILLED_AT_START = 'secret_fingerprint';

export type Table = { name: string; columns: string[] };

/** Our tables as the database has them now, each after those it refers to. */
export async function listTables(tx: Db): Promise<Table[]> {
  const { rows } = await tx.execute<Table & { parents: string[] }>(sql`
    select relname as name,
      to_json(array(select attname from pg_attribute
        where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '')) as columns,
      to_json(array(select parent.relname from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = t.oid and confrelid <> t.oid)) as parents
    from pg_class t
    where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname <> 'migrations'
    order by relname`);

  const ordered = new Set<Table>();
  const visit = (table: (typeof rows)[number]): void => {
    rows.filter(({ name }) => table.parents.includes(name)).forEach(visit);
    ordered.add(table);
  };
  rows.forEach(visit);
  return [...ordered];
}

export async function holdsRows(tx: Db): Promise<boolean> {
  for (const { name } of await listTables(tx)) {
    if (name === FILLED_AT_START) continue;
    const { rows } = await tx.execute(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Lines of `{"table": NAME, "rows": […]}`. JSON reads the same on every PostgreSQL version. */
export async function* dumpLines(tx: Db): AsyncGenerator<string> {
  for (const { name } of await listTables(tx)) {
    await tx.execute(
      sql`declare dump cursor for select to_json(t)::text as row from ${sql.identifier(name)} t
        where not (${LEFT_OUT[name] ?? sql`false`})`,
    );
    for (;;) {
      const { rows } = await tx.execute<{ row: string }>(
        sql.raw(`fetch ${rowsPerLine(name)} from dump`),
      );
      if (rows.length === 0) break;
      yield `{"table":${JSON.stringify(name)},"rows":[${rows.map(({ row }) => row).join()}]}\n`;
    }
    await tx.execute(sql`close dump`);
  }
}

/** Loads what `dumpLines` wrote into empty tables of the same version. */
export async function loadLines(tx: Db, lines: AsyncIterable<string>): Promise<void> {
  const tables = await listTables(tx);
  if (tables.some(({ name }) => name === FILLED_AT_START))
    await tx.execute(sql`delete from ${sql.identifier(FILLED_AT_START)}`);
  for await (const line of lines) {
    const wanted: string = JSON.parse(line).table;
    const table = tables.find(({ name }) => name === wanted);
    if (!table) throw new SyntaxError(`There is no table named ${wanted}.`);
    const name = sql.identifier(table.name);
    const columns = sql.join(
      table.columns.map((column) => sql.identifier(column)),
      sql`, `,
    );
    await tx.execute(sql`
      insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, ${line}::text::json -> 'rows')`);
  }
  await advanceSequences(tx, tables);
}

async function advanceSequences(tx: Db, tables: Table[]): Promise<void> {
  for (const { name, columns } of tables) {
    const { rows } = await tx.execute<{ column: string; sequence: string }>(sql`
      select "column", sequence from unnest(${sql.param(columns)}::text[]) "column",
        pg_get_serial_sequence(quote_ident(${name}), "column") sequence
      where sequence is not null`);
    for (const { column, sequence } of rows) {
      await tx.execute(
        sql`select setval(${sequence}, max(${sql.identifier(column)})) from ${sql.identifier(name)}`,
      );
    }
  }
}
