import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';

import { currentSession } from '@/stores/accounts/session';
import { pendingReturn, rememberReturn, trackCurrentPath } from '@/stores/accounts/sign-in-return';
import { NO_ANSWER, refusal, serve, signInAs } from '@/test/server';

import { accountApi, publicApi } from './client';

jest.spyOn(router, 'push').mockImplementation(() => {});

test('only account calls carry the token, and never for another account', async () => {
  signInAs('reader', 'one');
  const requests = serve({ 'GET /topics': {}, 'GET /me': {} });
  await publicApi('GET /topics', { query: {} });
  await accountApi('GET /me');
  await expect(accountApi('GET /me', { userId: 'two' })).rejects.toMatchObject({ status: 401 });
  expect(requests.map(({ token }) => token)).toEqual([undefined, 'one-token']);
  expect(currentSession()).not.toBeNull();
});

test('a parameter stays within its part of the path', async () => {
  const requests = serve({ 'GET /topics/a%2Fb%3Fc': {} });
  await publicApi('GET /topics/:id', { params: { id: 'a/b?c' } });
  expect(requests).toHaveLength(1);
});

test('a refusal carries its code, fields and wait', async () => {
  const error = { code: 'slow_down', message: 'Wait.', fields: { email: 'Not now.' } };
  serve({ 'POST /auth/sign-in': refusal(429, error, { 'retry-after': '7' }) });
  const body = { email: 'reader@example.org', password: 'a password' };
  await expect(publicApi('POST /auth/sign-in', { body })).rejects.toMatchObject({
    ...error,
    status: 429,
    retryAfterMs: 7000,
  });
});

test('no answer means offline until the next one, and signs nobody out', async () => {
  signInAs();
  serve({ 'GET /me': NO_ANSWER });
  await expect(accountApi('GET /me')).rejects.toMatchObject({ unreachable: true });
  expect(onlineManager.isOnline()).toBe(false);
  expect(currentSession()).not.toBeNull();

  await expect(publicApi('GET /topics/:id', { params: { id: 'gone' } })).rejects.toMatchObject({
    status: 404,
  });
  expect(onlineManager.isOnline()).toBe(true);
});

test('several 401s open Sign-in once, and remember where the reader was', async () => {
  signInAs();
  trackCurrentPath('/topic/1/spectrum?position=3');
  serve({ 'GET /me': refusal(401) });
  await Promise.allSettled([accountApi('GET /me'), accountApi('GET /me')]);
  expect(currentSession()).toBeNull();
  expect(jest.mocked(router.push).mock.calls).toEqual([['/sign-in']]);
  expect(pendingReturn().path).toBe('/topic/1/spectrum?position=3');
});

test('a late 401 for an old token leaves the new sign-in alone', async () => {
  signInAs('reader', 'old');
  serve({ 'GET /me': () => signInAs('reader', 'new') && refusal(401) });
  await expect(accountApi('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(currentSession()?.user.id).toBe('new');
});

test.each([
  'https://example.org',
  '//example.org',
  '/\\example.org',
  '/\t/example.org',
  '/sign-in/verify?token=1',
])('Sign-in does not lead on to %j', (path) => {
  rememberReturn(path);
  expect(pendingReturn().path).toBe('/');
});
