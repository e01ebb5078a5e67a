import fs from 'node:fs';

import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { freshData } from '../../../test/support/fresh-data';
import { createLog } from '../../lib/log';
import { openEmbedded } from './embedded';
import { isOutage } from './outage';

// Runs the database on this thread, where its calls to the file system can be watched.
vi.mock('./database-thread', async () => {
  const tasks = await import('./database-tasks');
  return { onDatabaseThread: (name, input) => tasks[name](input) };
});

const { DATA_DIR } = await freshData();
const log = createLog({ write: () => {} });
const driver = await openEmbedded(DATA_DIR, log);
await driver.db.execute(sql`create table notes (note text)`);
afterAll(async () => {
  await driver.close();
  fs.rmSync(DATA_DIR, { recursive: true });
});

const addNote = (note: string) =>
  driver.transaction((tx) => tx.execute(sql`insert into notes values (${note})`));

function spyOn(name: 'fsyncSync' | 'writeSync') {
  const spy = vi.spyOn(fs, name);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test('a commit returns only after fsync on the file that it last wrote', async () => {
  const [written, synced] = [spyOn('writeSync'), spyOn('fsyncSync')];
  await addNote('durable');
  expect(synced.mock.lastCall![0]).toBe(written.mock.lastCall![0]);
  expect(synced.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    written.mock.invocationCallOrder.at(-1)!,
  );
});

test('when the log cannot be written the commit is an outage, and the database then restarts whole', async () => {
  await addNote('before');
  const fullDisk = spyOn('writeSync').mockImplementation(() => {
    throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  });
  expect(await addNote('refused').catch(isOutage)).toBe(true);
  fullDisk.mockRestore();

  await addNote('after');
  const { rows } = await driver.db.execute(sql`select note from notes where note <> 'durable'`);
  expect(rows).toEqual([{ note: 'before' }, { note: 'after' }]);
});

test('the folder cannot be opened twice', async () => {
  await expect(openEmbedded(DATA_DIR, log)).rejects.toThrow(`Another server is using ${DATA_DIR}`);
});
