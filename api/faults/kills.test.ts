import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';

import { API_PREFIX } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { stallRelay } from '../test/support/account-helpers';
import { succeeded } from '../test/support/client';
import { freePort } from '../test/support/free-port';
import { DATABASES, prepareSite, refusedWith, runCommand } from './server-process';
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

test('SIGTERM does not wait for a half-sent request or a hung relay, and the mail goes out later', async () => {
  const site = await prepareSite('embedded');
  const instance = await site.startInstance();
  connect(Number(instance.env.PORT), '127.0.0.1')
    .on('error', () => {})
    .write(`POST ${API_PREFIX}/auth/sign-in HTTP/1.1\r\nHost: a\r\nContent-Length: 99\r\n\r\n{`);
  const relay = stallRelay(site);
  await succeeded(instance.guest.post('/auth/email-link', { email: 'reader@example.org' }));
  await expect.poll(() => relay.held).toHaveLength(1);

  expect(await instance.signal('SIGTERM')).toBe(0);
  await expect.poll(instance.log).toContain('Stopping without the requests or jobs');

  site.mailbox.behaviour.beforeAccepting = async () => {};
  await instance.start();
  await expect.poll(() => site.mailbox.messages).toHaveLength(1);
});

test('a second server on the same folder refuses to start, and the files there are private', async () => {
  const site = await prepareSite('embedded');
  const instance = await site.startInstance();
  const env = { ...instance.env, PORT: String(await freePort()) };
  expect(await runCommand(['serve'], env)).toEqual(refusedWith('Another server is using'));

  await instance.publish();
  await instance.signal('SIGTERM');
  const { DATA_DIR } = site.settings;
  const names = readdirSync(DATA_DIR, { recursive: true }).map(String);
  expect(names).toContain('secret');
  expect(
    readdirSync(DATA_DIR).filter((name) => statSync(join(DATA_DIR, name)).mode & 0o077),
  ).toEqual([]);
});
