import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { CHOICES, DAY_MS, picturePath } from '@opinion-spectrum/contract';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { backup } from '../../src/commands/backup';
import { restore } from '../../src/commands/restore';
import { readConfig } from '../../src/lib/config';
import { secretFile } from '../../src/lib/secret';
import { DATA_VERSION } from '../../src/storage/database/migrations';
import { openDriver } from '../../src/storage/storage';
import { PASSWORD, succeeded } from '../support/client';
import { reactAcross, readersOf } from '../support/crowd';
import { skipDailyBackup } from '../support/daily-backup';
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

test('a backup made amid reactions holds every one that was answered, and tallies that add up', async () => {
  const busyTopic = await source.publish();
  const file = join(folder, 'amid-reactions');
  const reactAll = (choice: string) =>
    Promise.all(readers.map((reader) => reactAcross(reader, busyTopic, Array(4).fill(choice))));
  await reactAll('disagree');
  let isWritten = false;
  const written = backup(source.environment, file).finally(() => (isWritten = true));
  for (let round = 0; !isWritten; round += 1) await reactAll(CHOICES[round % CHOICES.length]);
  await written;

  const target = await emptyTarget();
  await restore(target, file);
  const config = readConfig({ ...target, AUTH_SECRET: 'x'.repeat(32) });
  const { db, close } = await openDriver(config, source.services.storage);
  onTestFinished(close);
  expect(await miscounts(db)).toEqual([]);
  const { rows } = await db.execute(sql`select 1 from reactions where topic_id = ${busyTopic.id}`);
  expect(rows).toHaveLength(4 * readers.length);
  expect(readdirSync(source.environment.DATA_DIR)).not.toContain('database.copy');
});

test('the server writes a backup each day and keeps the last seven', async () => {
  const newsroom = await openNewsroom({ DATABASE_URL: '' }, { dailyBackups: true });
  onTestFinished(newsroom.close);
  const { environment, now } = newsroom;
  const days = [-7, -6, -5, -4, -3, -2, -1, 0, 1].map((day) => new Date(+now() + day * DAY_MS));
  for (const day of days.slice(0, -2)) skipDailyBackup(environment, day);
  await newsroom.publish();
  await newsroom.advance(DAY_MS);

  const backups = join(environment.DATA_DIR, 'backups');
  const names = days.map((day) => `${day.toISOString().slice(0, 10)}.backup`);
  expect(readdirSync(backups).sort()).toEqual(names.slice(-7));
  for (const name of names.slice(-2))
    expect(gunzipSync(readFileSync(join(backups, name))).toString()).toContain('"table":"topics"');
});

test('a server refuses a database from a newer release', async () => {
  const newsroom = await openNewsroom();
  onTestFinished(newsroom.close);
  await newsroom.services.storage.db.execute(
    sql`insert into migrations values (${DATA_VERSION + 1})`,
  );
  await expect(newsroom.restart()).rejects.toThrow('The database is from a newer release');
});
