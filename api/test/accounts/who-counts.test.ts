import { DAY_MS, HOUR_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import {
  ageRateLimits,
  askForCode,
  codeIn,
  otherCode,
  signIn,
  tablesHolding,
  times,
} from '../support/account-helpers';
import { succeeded } from '../support/client';
import { react } from '../support/crowd';
import { crowdNetwork, signUpFrom } from '../support/shared-network';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const [opinion] = (await newsroom.publish()).opinions;

const HALL = '203.0.113.10';
await crowdNetwork(newsroom, HALL);

const reactionStatus = async (reader) => (await react(reader, opinion, 'disagree')).status;
const confirm = (reader, code?: string) => reader.post('/me/confirm-email', code && { code });

async function mailedCode(reader) {
  expect(await succeeded(confirm(reader))).toEqual({ confirmed: false });
  const message = await newsroom.mailbox.next(reader.user.email);
  expect(message.subject).toContain('email address');
  return codeIn(message);
}

test('of a burst of sign-ups from one client ten count, and deleting them frees no place', async () => {
  const readers = await times(14, () => signUpFrom(newsroom, '203.0.113.11'));
  const statuses = await Promise.all(readers.map(reactionStatus));
  expect(statuses.sort()).toEqual([...Array(10).fill(200), ...Array(4).fill(403)]);

  await Promise.all(readers.map((reader) => succeeded(reader.delete('/me'))));
  expect(await reactionStatus(await signUpFrom(newsroom, '203.0.113.11'))).toBe(403);
  expect(await reactionStatus(await signUpFrom(newsroom, '203.0.113.12'))).toBe(200);
  expect(await tablesHolding(newsroom, '203.0.113')).toEqual([]);
});

test('a code lets the eleventh react and flag, and keeps the password', async () => {
  const reader = await signUpFrom(newsroom, HALL);
  const flag = () => reader.put(`/opinions/${opinion.id}/flag`, { reason: 'dead_link' });
  for (const refused of [await react(reader, opinion, 'disagree'), await flag()])
    expect(refused).toMatchObject({ status: 403, body: { error: { code: 'confirm_email' } } });

  const code = await mailedCode(reader);
  expect((await confirm(reader, otherCode(code))).status).toBe(422);
  expect(await reactionStatus(reader)).toBe(403);
  for (const sent of [`${code.slice(0, 3)} ${code.slice(3)}`, code, undefined])
    expect(await succeeded(confirm(reader, sent))).toEqual({ confirmed: true });

  expect(await reactionStatus(reader)).toBe(200);
  expect((await flag()).status).toBe(204);
  expect((await signIn(newsroom, reader.user.email)).status).toBe(200);
  expect((await reader.get('/settings')).body.newsletter).toBe(false);
});

test('a sign-in link is proof too', async () => {
  const { user } = await signUpFrom(newsroom, HALL);
  expect(await reactionStatus(await newsroom.signInByLink(user.email))).toBe(200);
});

test('a code expires, and ten wrong ones lock every kind of code', async () => {
  const reader = await signUpFrom(newsroom, HALL);
  const stale = await mailedCode(reader);
  await newsroom.advance(HOUR_MS);
  expect((await confirm(reader, stale)).body.error.code).toBe('code_expired');

  for (let round = 0; round < 2; round += 1) {
    const wrong = otherCode(await mailedCode(reader));
    await times(5, () => confirm(reader, wrong));
  }
  expect((await confirm(reader, await mailedCode(reader))).body.error.code).toBe('codes_locked');
  const code = await askForCode(newsroom, reader);
  expect((await reader.post('/newsletter/confirm', { code })).body.error.code).toBe('codes_locked');
});

test('deleting the account erases its code and the unsent mail', async ({ onTestFinished }) => {
  const { behaviour } = newsroom.mailbox;
  behaviour.beforeAccepting = () => Promise.reject(new Error('Not now'));
  onTestFinished(() => void (behaviour.beforeAccepting = async () => {}));
  const reader = await signUpFrom(newsroom, HALL);
  await succeeded(confirm(reader));
  await succeeded(reader.delete('/me'));
  expect(await tablesHolding(newsroom, reader.user.email)).toEqual([]);
  expect(await tablesHolding(newsroom, reader.user.id)).toEqual(['users']);
});

test('the count starts again after 30 days, but an account that owed proof still does', async () => {
  await ageRateLimits(newsroom, 29 * DAY_MS);
  const waiting = await signUpFrom(newsroom, HALL);
  await ageRateLimits(newsroom, DAY_MS);
  expect(await reactionStatus(await signUpFrom(newsroom, HALL))).toBe(200);
  expect(await reactionStatus(waiting)).toBe(403);
});

test('without a relay nobody is asked for a code', async () => {
  await crowdNetwork(newsroom, HALL);
  await newsroom.restart({ SMTP_URL: '' });
  expect(await reactionStatus(await signUpFrom(newsroom, HALL))).toBe(200);
});
