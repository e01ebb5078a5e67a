import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { DAY_MS, picturePath } from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { backup } from '../../src/commands/backup';
import { restore } from '../../src/commands/restore';
import { secretFile } from '../../src/lib/secret';
import { DATA_VERSION } from '../../src/storage/database/migrations';
import { PASSWORD, succeeded } from '../support/client';
import { reactAcross, readersOf } from '../support/crowd';
import { freshData, scratchFolder } from '../support/fresh-data';
import { openNewsroom } from '../support/newsroom';
import { uploadedPicture } from '../support/pictures';
import { miscounts } from '../support/recount';
import { sharedNewsroom } from '../support/shared-newsroom';

vi.spyOn(console, 'log').mockImplementation(() => {});

// Backups always come from the embedded database, and go into the kind that this run tests.
const source = await sharedNewsroom({ DATABASE_URL: '', AUTH_SECRET: '' });
const folder = scratchFolder();
afterAll(() => rmSync(folder, { recursive: true }));

const picture = await uploadedPicture(source);
const pictureAt = async ({ url }) =>
  Buffer.from(await (await fetch(url + picturePath(picture, 'large'))).arrayBuffer());
const topic = await source.publish({
  picture,
  title: 'Orbán, “quotes”, back\\slash, \u2028 and 🗳️',
});
const readers = await readersOf(source, 5);
await Promise.all(
  readers.map((reader) => reactAcross(reader, topic, Array(4).fill('support_some'))),
);
const withPassword = await source.reader();
const whileServing = join(folder, 'while-serving');
await backup(source.environment, whileServing);

async function emptyTarget() {
  const target = await freshData();
  onTestFinished(() => rmSync(target.DATA_DIR, { recursive: true }));
  return { ...target, AUTH_SECRET: '' };
}

async function expectWhole(target) {
  const AUTH_SECRET = target.DATABASE_URL ? readFileSync(secretFile(target.DATA_DIR), 'utf8') : '';
  const copy = await openNewsroom({ ...target, AUTH_SECRET });
  try {
    for (const path of [
      `/topics/${topic.id}`,
      `/topics/${topic.id}/recap`,
      '/topics/search?q=orban',
      '/me',
    ]) {
      expect(await succeeded(copy.withSession(readers[0]).get(path))).toEqual(
        await succeeded(readers[0].get(path)),
      );
    }
    expect(await pictureAt(copy)).toEqual(await pictureAt(source));
    expect((await pictureAt(copy)).includes('WEBP')).toBe(true);
    expect(await miscounts(copy.services.storage.db)).toEqual([]);
    await succeeded(
      copy.guest.post('/auth/sign-in', { email: withPassword.user.email, password: PASSWORD }),
    );
    await copy.publish();
  } finally {
    await copy.close();
  }
}

test('a backup made while serving restores topics, accounts, sessions and tallies, but only once', async () => {
  const target = await emptyTarget();
  await restore(target, whileServing);
  await expect(restore(target, whileServing)).rejects.toThrow('already has data');
  await expectWhole(target);
  expect(statSync(whileServing).mode & 0o077).toBe(0);
});

test('a backup can be made while the server is stopped', async () => {
  const file = join(folder, 'while-stopped');
  await source.stop();
  await backup(source.environment, file).finally(source.restart);
  const target = await emptyTarget();
  await restore(target, file);
  await expectWhole(target);
});

test('a cut-off, foreign or newer file, or another secret, changes nothing', async () => {
  const target = await emptyTarget();
  const whole = readFileSync(whileServing);
  const newer = gzipSync(
    gunzipSync(whole)
      .toString()
      .replace(/"dataVersion":\d+/, `"dataVersion":${DATA_VERSION + 1}`),
  );
  const attempts = [
    [whole.subarray(0, -4), 'cut off'],
    [whole.subarray(0, whole.length / 2), 'cut off'],
    ['', 'not a backup'],
    ['plain text', 'not a backup'],
    [gzipSync('{"other":"format"}'), 'not a backup'],
    [newer, 'from a newer release'],
  ] as const;
  for (const [content, message] of attempts) {
    writeFileSync(join(folder, 'bad'), content);
    await expect(restore(target, join(folder, 'bad'))).rejects.toThrow(message);
  }
  await expect(restore({ ...target, AUTH_SECRET: 'x'.repeat(32) }, whileServing)).rejects.toThrow(
    'sign everyone out',
  );
  expect(readdirSync(target.DATA_DIR)).not.toContain('secret');

  await restore(target, whileServing);
  await expectWhole(target);
});

test('the server writes a backup each day and keeps the last seven', async () => {
  const days: string[] = [];
  for (let day = 0; day < 9; day += 1) {
    await source.advance(DAY_MS);
    days.push(`${source.now().toISOString().slice(0, 10)}.backup`);
  }
  expect(readdirSync(join(source.environment.DATA_DIR, 'backups')).sort()).toEqual(days.slice(-7));
});

test('a server refuses a database from a newer release', async () => {
  const newsroom = await openNewsroom();
  onTestFinished(newsroom.close);
  await newsroom.services.storage.db.execute(
    sql`insert into migrations values (${DATA_VERSION + 1})`,
  );
  await expect(newsroom.restart()).rejects.toThrow('The database is from a newer release');
});
