import { DAY_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import {
  ageRateLimits,
  askForCode,
  codeIn,
  newAddress,
  otherCode,
  provenReader,
  rowsOf,
  signIn,
  times,
} from '../support/account-helpers';
import { type Answer, EDITOR_EMAIL, PASSWORD, succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const { guest } = newsroom;

const from = (forwarded: string) => ({ 'x-forwarded-for': forwarded });
const countOf = (answers: Answer[], status: number) =>
  answers.filter((answer) => answer.status === status).length;

/** Counts attempts as a hundred requests would, without their hashing and mail. */
async function useUp(action, client: string, count = 100) {
  const { accounts, storage } = newsroom.services;
  await times(count, () =>
    accounts.limits.spend(storage.db, { action, client, email: newAddress() }),
  );
}

const askForLink = async (forwarded: string) =>
  (await guest.post('/auth/email-link', { email: newAddress() }, from(forwarded))).status;

test('a burst of guesses from many addresses gets ten tries, then 429 with Retry-After', async () => {
  const { email } = (await newsroom.reader()).user;
  const answers = await times(14, () => signIn(newsroom, email, 'a guess'));
  expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 4]);

  const refused = await signIn(newsroom, email);
  expect(refused).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(Number(refused.headers.get('retry-after'))).toBeLessThanOrEqual(15 * 60);

  // The owner still gets in by link, and a new password lifts the limit.
  const owner = await newsroom.signInByLink(email);
  await succeeded(owner.put('/me/password', { password: PASSWORD }));
  expect((await signIn(newsroom, email)).status).toBe(200);
});

test('right passwords are not counted', async () => {
  const { email } = (await newsroom.reader()).user;
  await times(9, () => signIn(newsroom, email, 'a guess'));
  for (let n = 0; n < 3; n += 1) expect((await signIn(newsroom, email)).status).toBe(200);
});

test('an address gets five links, and more once the time has passed', async () => {
  const ask = () => guest.post('/auth/email-link', { email: 'popular@example.org' });
  const answers = await times(7, ask);
  expect([countOf(answers, 202), countOf(answers, 429)]).toEqual([5, 2]);
  await ageRateLimits(newsroom, 15 * MINUTE_MS);
  expect((await ask()).status).toBe(202);
});

test.each([
  ['signUp', '/auth/sign-up', 200],
  ['wrongPassword', '/auth/sign-in', 401],
  ['linkMail', '/auth/email-link', 202],
])('one client address gets a hundred of %s', async (action, path, usual) => {
  const attempt = async (client: string) =>
    (await guest.post(path, { email: newAddress(), password: PASSWORD }, from(client))).status;
  await useUp(action, '203.0.113.1', 99);
  expect(await attempt('203.0.113.1')).toBe(usual);
  expect(await attempt('203.0.113.1')).toBe(429);
  expect(await attempt('203.0.113.2')).toBe(usual);
  expect((await guest.get('/topics', from('203.0.113.1'))).status).toBe(200);
});

test('a client is the same however it is written, whatever it claims before the proxy', async () => {
  await useUp('linkMail', '203.0.113.9');
  await useUp('linkMail', '2001:db8:0:1::');
  const spellings = [
    '198.51.100.1, 203.0.113.9',
    '203.0.113.9:4711',
    '::ffff:203.0.113.9',
    '2001:db8:0:1::1',
    '[2001:DB8:0:1:ffff::2]:4711',
  ];
  for (const spelling of spellings) expect(await askForLink(spelling)).toBe(429);
  for (const other of ['2001:db8:0:2::1', 'unknown']) expect(await askForLink(other)).toBe(202);
});

const askAt = (email: string, headers = {}) => guest.post('/auth/email-link', { email }, headers);

test('a mailbox gets five links and five codes, however its address is spelled', async () => {
  const tagged = (n: number) => `stranger+${n}@example.org`;
  expect(countOf(await times(8, (n) => askAt(tagged(n))), 202)).toBe(5);
  const dotted = (n: number) => `${'abcdefgh'.slice(0, n + 1)}.${'bcdefghi'.slice(n)}@gmail.com`;
  expect(countOf(await times(8, (n) => askAt(dotted(n))), 202)).toBe(5);

  const codes = await times(8, async (n) => {
    const reader = await newsroom.reader(tagged(n));
    return n % 2 ? reader.post('/me/confirm-email') : reader.put('/settings', { newsletter: true });
  });
  expect([countOf(codes, 200), countOf(codes, 429)]).toEqual([5, 3]);
});

test("a mailbox's owner gets a link after a stranger has used its allowance on other tags", async () => {
  await provenReader(newsroom, 'owner+news@example.org');
  await times(6, (n) => askAt(`owner+${n}@example.org`));
  for (const email of ['owner@example.org', 'owner+news@example.org']) {
    expect(countOf(await times(3, () => askAt(email)), 202)).toBe(1);
  }
});

test('using up the links and deleting the account leaves the future editor a way in', async () => {
  const squatter = await newsroom.reader(EDITOR_EMAIL);
  await times(5, () => newsroom.signInLink(EDITOR_EMAIL));
  await succeeded(squatter.delete('/me'));
  const again = await newsroom.reader(EDITOR_EMAIL);

  expect((await newsroom.signInByLink(EDITOR_EMAIL)).user.role).toBe('editor');
  expect((await again.get('/me')).status).toBe(401);
});

test('a hundred wrong passwords for one account do not stop a classmate', async () => {
  const [target, classmate] = await times(2, () => newsroom.reader());
  const attempt = ({ user }, password: string) =>
    guest.post('/auth/sign-in', { email: user.email, password }, from('203.0.113.30'));
  expect(countOf(await times(110, () => attempt(target, 'a guess')), 401)).toBe(10);
  expect((await attempt(classmate, PASSWORD)).status).toBe(200);
});

test("a client that is refused uses none of an address's allowance", async () => {
  const email = newAddress();
  await useUp('linkMail', '203.0.113.31');
  expect(countOf(await times(6, () => askAt(email, from('203.0.113.31'))), 429)).toBe(6);
  expect(countOf(await times(5, () => askAt(email)), 202)).toBe(5);
});

test('a refused code mail leaves the newsletter off', async () => {
  const reader = await provenReader(newsroom);
  for (let n = 0; n < 5; n += 1) {
    await succeeded(reader.put('/settings', { newsletter: true }));
    await succeeded(reader.put('/settings', { newsletter: false }));
  }
  expect((await reader.put('/settings', { newsletter: true })).status).toBe(429);
  expect((await reader.get('/settings')).body.newsletter).toBe(false);
});

test('new codes do not buy more than twenty guesses a day', async () => {
  const reader = await provenReader(newsroom);
  let code = await askForCode(newsroom, reader);
  for (let round = 0; round < 4; round += 1) {
    await times(5, () => reader.post('/newsletter/confirm', { code: otherCode(code) }));
    await succeeded(reader.post('/newsletter/resend'));
    code = codeIn(await newsroom.mailbox.next(reader.user.email));
  }
  expect((await reader.post('/newsletter/confirm', { code })).status).toBe(429);
});

test('the counters name no address', async () => {
  await askForLink('203.0.113.50');
  const keys = (await rowsOf(newsroom, 'rate_limits')).map(({ key }) => key);
  expect(keys.length).toBeGreaterThan(0);
  expect(keys.join()).not.toMatch(/example\.org|203\.0/);
});

test('expired counters are cleaned up', async () => {
  await askForLink('203.0.113.51');
  await ageRateLimits(newsroom, 30 * DAY_MS);
  await newsroom.runJobs();
  expect(await rowsOf(newsroom, 'rate_limits')).toEqual([]);
});

test('without TRUST_PROXY the header is ignored, and counts outlive a restart', async () => {
  await useUp('linkMail', '127.0.0.1', 99);
  await newsroom.restart({ TRUST_PROXY: '0' });
  expect(await askForLink('198.51.100.7')).toBe(202);
  expect(await askForLink('198.51.100.8')).toBe(429);
});
