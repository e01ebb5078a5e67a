import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, afterEach, expect, test } from 'vitest';

import { apiClient, PASSWORD, succeeded } from '../../test/support/client';
import { validDraft } from '../../test/support/drafts';
import { freePort } from '../../test/support/free-port';
import { openNewsroom } from '../../test/support/newsroom';
import { createLog } from '../lib/log';
import { STAND_IN_EDITOR, startStandIn } from './stand-in';

const port = await freePort();
const url = `http://127.0.0.1:${port}`;
const standIn = await startStandIn({ PORT: String(port) }, createLog({ write: () => {} }));
const { token } = await standIn.services.accounts.openSession(STAND_IN_EDITOR);
const editor = apiClient(url, token);

const turn = (fault: string, base = url) => fetch(`${base}/stand-in/${fault}`, { method: 'POST' });

afterEach(() => turn('off'));
afterAll(() => standIn.stop());

test('it serves the real routes from memory', async () => {
  const { id } = await succeeded(editor.post('/editor/topics', validDraft()));
  await succeeded(editor.post(`/editor/topics/${id}/publish`));
  expect((await apiClient(url).get('/topics')).body.topics).toMatchObject([{ id }]);
  expect(existsSync(join(standIn.services.config.dataDir, 'database'))).toBe(false);
});

test('401 can be limited to some calls, and ends with the switch', async () => {
  await turn('401?path=/me');
  expect(await editor.get('/me')).toMatchObject({
    status: 401,
    body: { error: { code: 'not_signed_in' } },
  });
  expect((await editor.get('/topics')).status).toBe(200);
  await turn('off');
  expect((await editor.get('/me')).status).toBe(200);
});

test("422 names the request's own fields", async () => {
  await turn('422');
  const { status, body } = await editor.post('/auth/sign-up', {
    email: 'a@example.org',
    password: PASSWORD,
  });
  expect([status, Object.keys(body.error.fields)]).toEqual([422, ['email', 'password']]);
});

test('a timeout never answers, and changes nothing', async () => {
  await turn('timeout');
  const signOut = fetch(`${url}/api/v1/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(1000),
  });
  await expect(signOut).rejects.toMatchObject({ name: 'TimeoutError' });
  await turn('off');
  expect((await editor.get('/me')).status).toBe(200);
});

test('an unknown fault is refused', async () => {
  expect((await turn('500')).status).toBe(422);
});

test('the real server has no switch', async () => {
  const newsroom = await openNewsroom();
  expect((await turn('401', newsroom.url)).status).toBe(404);
  expect((await newsroom.guest.get('/topics')).status).toBe(200);
  await newsroom.close();
});
