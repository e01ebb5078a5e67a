import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';
import * as z from 'zod';

import { writeAtomically } from '../../lib/files';
import { errorCode } from '../../lib/log';
import { SetupError } from '../../lib/refusal';
import type { Db } from '../database/driver';
import { DATA_VERSION, migrate, refuseNewerData } from '../database/migrations';
import { dumpLines, holdsRows, loadLines } from './table-dump';

const FORMAT = 'opinion-spectrum backup';

const headerSchema = z.object({
  format: z.literal(FORMAT),
  dataVersion: z.int().positive(),
  secret: z.string().optional(),
});

/** Gzipped JSON lines: a header, then the rows. Gzip's checksum is what reveals a cut-off file. */
export async function writeBackup(tx: Db, file: string, secret?: string): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify({ format: FORMAT, dataVersion: DATA_VERSION, secret })}\n`;
    yield* dumpLines(tx);
  }
  await writeAtomically(file, (unfinished) =>
    pipeline(lines, createGzip({ level: 1 }), createWriteStream(unfinished, { mode: 0o600 })),
  );
}

async function loadBackup(
  tx: Db,
  lines: AsyncIterableIterator<string>,
): Promise<string | undefined> {
  const { dataVersion, secret } = headerSchema.parse(JSON.parse((await lines.next()).value));
  refuseNewerData(dataVersion, 'The backup');
  if (await holdsRows(tx))
    throw new SetupError('This database already has data. Restore into an empty one.');
  if ((await migrate(tx, dataVersion)) > dataVersion) {
    throw new SetupError(
      'This backup is from an older release. Restore it into a new database that no server has opened.',
    );
  }
  await loadLines(tx, lines);
  await migrate(tx);
  await tx.execute(sql`analyze`);
  return secret;
}

/** Loads a backup inside the caller's transaction, and returns its secret if it holds one. */
export async function readBackup(tx: Db, file: string): Promise<string | undefined> {
  const text = createGunzip();
  const lines = createInterface({ input: text })[Symbol.asyncIterator]();
  // A failure to read also destroys `text`, so it surfaces through `lines`.
  pipeline(createReadStream(file), text).catch(() => undefined);
  try {
    return await loadBackup(tx, lines);
  } catch (error) {
    const damaged =
      error instanceof SyntaxError ||
      error instanceof z.ZodError ||
      errorCode(error)?.startsWith('Z_');
    throw damaged
      ? new SetupError(`${file} is cut off, damaged or not a backup. Nothing was changed.`)
      : error;
  } finally {
    text.destroy();
  }
}
