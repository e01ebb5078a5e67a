import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';

import { currentSession } from '@/stores/session';
import { pendingReturn, rememberReturn, trackCurrentPath } from '@/stores/sign-in-return';
import { NO_ANSWER, refusal, serve, signInAs } from '@/test/server';

import { accountApi, publicApi } from './client';

jest.spyOn(router, 'push').mockImplementation(() => {});

test('only account calls carry the token, and never for another account', async () => {
  signInAs('reader', 'one');
  const requests = serve({ 'GET /topics': {}, 'GET /me': {} });
  await publicApi.get('/topics');
  await accountApi.get('/me');
  await expect(accountApi.get('/me', { userId: 'two' })).rejects.toMatchObject({ status: 401 });
  expect(requests.map(({ token }) => token)).toEqual([undefined, 'one-token']);
  expect(currentSession()).not.toBeNull();
});

test('a refusal carries its code, fields and wait', async () => {
  const error = { code: 'slow_down', message: 'Wait.', fields: { email: 'Not now.' } };
  serve({ 'POST /auth/sign-in': refusal(429, error, { 'retry-after': '7' }) });
  await expect(publicApi.post('/auth/sign-in')).rejects.toMatchObject({
    ...error,
    status: 429,
    retryAfterMs: 7000,
  });
});

test('no answer means offline until the next one, and signs nobody out', async () => {
  signInAs();
  serve({ 'GET /me': NO_ANSWER });
  await expect(accountApi.get('/me')).rejects.toMatchObject({ unreachable: true });
  expect(onlineManager.isOnline()).toBe(false);
  expect(currentSession()).not.toBeNull();

  await expect(publicApi.get('/topics/gone')).rejects.toMatchObject({ status: 404 });
  expect(onlineManager.isOnline()).toBe(true);
});

test('several 401s open Sign-in once, and remember where the reader was', async () => {
  signInAs();
  trackCurrentPath('/topic/1/spectrum?position=3');
  serve({ 'GET /me': refusal(401) });
  await Promise.allSettled([accountApi.get('/me'), accountApi.get('/me')]);
  expect(currentSession()).toBeNull();
  expect(jest.mocked(router.push).mock.calls).toEqual([['/sign-in']]);
  expect(pendingReturn().path).toBe('/topic/1/spectrum?position=3');
});

test('a late 401 for an old token leaves the new sign-in alone', async () => {
  signInAs('reader', 'old');
  serve({ 'GET /me': () => signInAs('reader', 'new') && refusal(401) });
  await expect(accountApi.get('/me')).rejects.toMatchObject({ status: 401 });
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
