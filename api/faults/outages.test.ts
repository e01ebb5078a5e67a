import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { react } from '../test/support/crowd';
import { skipDailyBackup } from '../test/support/daily-backup';
import { validDraft } from '../test/support/drafts';
import { scratchFolder } from '../test/support/fresh-data';
import { DATABASES, prepareSite } from './server-process';
import { prepareTraffic } from './traffic';

const DISK_BYTES = 200 * 1024 * 1024;

/** A small disk of the test's own. Null where mounting is not allowed. */
function mountSmallDisk() {
  const folder = scratchFolder();
  const { status } = spawnSync('mount', [
    '-t',
    'tmpfs',
    '-o',
    `size=${DISK_BYTES}`,
    'tmpfs',
    folder,
  ]);
  onTestFinished(() => {
    spawnSync('umount', ['--lazy', folder]);
    rmSync(folder, { recursive: true });
  });
  if (status === 0) chmodSync(folder, 0o777);
  return status === 0 ? folder : null;
}

/** About 60 kB that doesn't compress. */
function bulkyDraft() {
  const sourceUrl = () => `https://example.org/${randomBytes(1000).toString('hex')}`;
  return validDraft({
    facts: Array.from({ length: 20 }, () => ({ text: 'A fact.', sourceUrl: sourceUrl() })),
  });
}

test('while PostgreSQL is away writes get a 503, and afterwards the server recovers by itself', async () => {
  const site = await prepareSite('postgres');
  const instance = await site.startInstance();
  const traffic = await prepareTraffic(instance);
  const [opinion] = (await instance.publish()).opinions;
  const reader = await instance.reader();

  await traffic.runInto(async () => site.cluster.halt(), 100);
  const refused = await react(reader, opinion, 'disagree');
  expect(refused).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  expect(refused.headers.get('retry-after')).toBe('2');
  expect((await instance.guest.get('/health')).status).toBe(503);
  expect((await instance.guest.post('/auth/email-link', { email: 'a@example.org' })).status).toBe(
    503,
  );
  expect(
    (
      await instance.guest.post('/auth/sign-up', {
        email: 'a@example.org',
        password: 'long enough',
      })
    ).status,
  ).toBe(503);

  site.cluster.start();
  await expect.poll(async () => (await react(reader, opinion, 'disagree')).status).toBe(200);
  await traffic.expectNothingLost();
  expect(await site.recount()).toEqual([]);
});

test.for(DATABASES)(
  'a full disk gives a 503 and loses nothing on %s',
  async (database, { skip }) => {
    const disk = mountSmallDisk();
    if (!disk) return skip('Mounting a small disk needs root.');
    const site = await prepareSite(database, disk);
    // A backup that was under way would free the room of its copy.
    skipDailyBackup(site.settings, new Date());
    const instance = await site.startInstance();
    const traffic = await prepareTraffic(instance);
    const editor = await instance.editor();
    const save = async () => (await editor.post('/editor/topics', bulkyDraft())).status;
    const filler = join(disk, 'filler');
    const fill = async () =>
      expect(() => writeFileSync(filler, Buffer.alloc(DISK_BYTES))).toThrow(/ENOSPC/);

    await traffic.runInto(fill, 100);
    const statuses = new Set();
    for (let attempt = 0; attempt < 50; attempt += 1) statuses.add(await save());
    expect([...statuses].filter((status) => Number(status) >= 300)).toEqual([503]);

    rmSync(filler);
    await expect.poll(save).toBeLessThan(300);
    await traffic.expectNothingLost();
    await instance.signal('SIGTERM');
    expect(await site.recount()).toEqual([]);
  },
);
