import { Agent } from 'node:https';

import { API_PREFIX, LARGEST_PICTURE_BYTES } from '@opinion-spectrum/contract';
import axios from 'axios';
import { expect, test } from 'vitest';

import { startNginx } from './proxies';
import { prepareSite } from './server-process';

/** An editor's client through nginx, on a server that has had one sign-in request through it. */
async function behindNginx(TRUST_PROXY: string, change?: (site: string) => string) {
  const instance = await (await prepareSite('postgres')).startInstance({ TRUST_PROXY });
  const { token } = await instance.editor();
  await instance.signal('SIGTERM');
  await instance.start();

  const nginx = await startNginx(instance.env.PORT, change);
  const editor = axios.create({
    baseURL: nginx.url + API_PREFIX,
    headers: { authorization: `Bearer ${token}` },
    httpsAgent: new Agent({ ca: nginx.certificate }),
    proxy: false,
  });
  await editor.post('/auth/email-link', { email: 'reader@example.org' });
  return { instance, editor, problems: (await editor.get('/editor/status')).data.problems };
}

test('behind the shipped nginx file all is well, and the server keeps connections longer', async () => {
  const { instance, editor, problems } = await behindNginx('1');
  expect(problems).toEqual([]);

  const upload = await editor.post('/editor/pictures', Buffer.alloc(LARGEST_PICTURE_BYTES), {
    validateStatus: null,
  });
  expect(upload).toMatchObject({ status: 422, data: { error: { message: expect.any(String) } } });
  expect((await instance.guest.get('/health')).headers.get('keep-alive')).toBe('timeout=620');
  await instance.signal('SIGTERM');
  expect(instance.log()).not.toContain('TRUST_PROXY');
});

test.for([
  ['0', 'Requests come through a proxy, but TRUST_PROXY is 0', undefined],
  [
    '1',
    'TRUST_PROXY is 1, but no proxy adds X-Forwarded-For',
    (site) => site.replace(/.*X-Forwarded-For.*/, ''),
  ],
] as const)(
  'with TRUST_PROXY=%s the log and the status say "%s"',
  async ([trusted, message, change]) => {
    const { instance, problems } = await behindNginx(trusted, change);
    expect(problems).toEqual([{ kind: 'proxy', message: expect.stringContaining(message) }]);
    await expect.poll(instance.log).toContain(message);
  },
);
