import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { API_PREFIX } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { freePort } from '../test/support/free-port';
import { COMMAND, DATABASES, prepareSite } from './server-process';
import { prepareTraffic } from './traffic';

test.for(DATABASES)('twenty kills lose no acknowledged write on %s', async (database) => {
  const site = await prepareSite(database);
  const instance = await site.startInstance();
  const traffic = await prepareTraffic(instance);
  for (let kill = 0; kill < 20; kill += 1) {
    await traffic.runInto(() => instance.signal('SIGKILL'), 40 + kill * 7);
    await instance.start();
    await traffic.expectNothingLost();
  }
  expect(await instance.signal('SIGTERM')).toBe(0);
  expect(await site.recount()).toEqual([]);
});

test.for(DATABASES)('SIGTERM finishes a request in flight on %s', async (database) => {
  const instance = await (await prepareSite(database)).startInstance();
  const [opinion] = (await instance.publish()).opinions;
  const reader = await instance.reader();
  const slow = request(`${instance.url}${API_PREFIX}/opinions/${opinion.id}/reaction`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${reader.token}`, expect: '100-continue' },
  });
  await once(slow, 'continue');

  const exit = instance.signal('SIGTERM');
  await expect.poll(() => instance.guest.get('/health').catch(() => 'closed')).toBe('closed');
  const [answer] = await once(slow.end('{"choice":"disagree"}'), 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(await exit).toBe(0);

  await instance.start();
  expect((await reader.get('/me/reactions')).body.reactions).toMatchObject([
    { choice: 'disagree' },
  ]);
});

test('a second server on the same folder refuses to start, and the files there are private', async () => {
  const site = await prepareSite('embedded');
  const instance = await site.startInstance();
  const env = { ...instance.env, PORT: String(await freePort()) };
  const second = spawnSync(process.execPath, [COMMAND, 'serve'], { env, encoding: 'utf8' });
  expect(second).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Another server is using'),
  });

  await instance.publish();
  await instance.signal('SIGTERM');
  const { DATA_DIR } = site.settings;
  const names = readdirSync(DATA_DIR, { recursive: true }).map(String);
  expect(names).toContain('secret');
  expect(
    readdirSync(DATA_DIR).filter((name) => statSync(join(DATA_DIR, name)).mode & 0o077),
  ).toEqual([]);
});
