import { statSync } from 'node:fs';

import { DAY_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { describe, expect, test } from 'vitest';

import { secretFile } from '../../src/lib/secret';
import {
  newAddress,
  provenReader,
  rowsOf,
  signIn,
  statusOfMe,
  times,
  tokenIn,
} from '../support/account-helpers';
import { apiClient, PASSWORD, SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const { guest } = newsroom;

const verify = (link: string) => guest.post('/auth/email-link/verify', { token: tokenIn(link) });
const unmailedLink = (email: string) => newsroom.services.accounts.signInLink(email);
const NEW_PASSWORD = 'a different passphrase';

describe('passwords', () => {
  test('an address ignores case and surrounding spaces', async () => {
    const { user } = await newsroom.reader('  Ada.Reader@Example.ORG ');
    expect(user).toEqual({ id: user.id, email: 'ada.reader@example.org', role: 'reader' });
    const again = newsroom.withSession(
      await succeeded(signIn(newsroom, 'ADA.reader@example.org ')),
    );
    expect((await again.get('/me')).body).toEqual(user);
  });

  test('a password matches however its accents were typed', async () => {
    const email = newAddress();
    await succeeded(
      guest.post('/auth/sign-up', { email, password: 'crème brûlée'.normalize('NFC') }),
    );
    expect((await signIn(newsroom, email, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });

  test('a wrong password, an unknown address and an account without a password look alike', async () => {
    const wrong = await signIn(newsroom, (await newsroom.reader()).user.email, 'x');
    expect(wrong).toMatchObject({ status: 401, body: { error: { code: 'wrong_password' } } });
    for (const email of [newAddress(), (await provenReader(newsroom)).user.email]) {
      expect(await signIn(newsroom, email)).toMatchObject({ status: 401, body: wrong.body });
    }
  });

  test.each([
    [{ email: 'nobody', password: PASSWORD }, 'email'],
    [{ email: 'a@example.org\r\nBcc: b@example.org', password: PASSWORD }, 'email'],
    [{ email: newAddress(), password: 'short' }, 'password'],
    [{ email: newAddress(), password: 'x'.repeat(129) }, 'password'],
    [{ email: newAddress(), password: 'has a \0 in it' }, 'password'],
    [{ email: newAddress() }, 'password'],
  ])('bad sign-up input names its field (%#)', async (input, field) => {
    const { status, body } = await guest.post('/auth/sign-up', input);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });

  test('of simultaneous sign-ups for one address, one wins and the rest are told it is taken', async () => {
    const email = newAddress();
    const answers = await times(4, () =>
      guest.post('/auth/sign-up', { email, password: PASSWORD }),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
    expect(answers.find(({ status }) => status === 422)!.body.error).toMatchObject({
      code: 'email_taken',
      fields: { email: expect.any(String) },
    });
  });
});

describe('email links', () => {
  test('a link creates the account, and works once even when tried twice at once', async () => {
    const email = newAddress();
    const link = await newsroom.signInLink(email);
    expect(link.startsWith(`${newsroom.url}/sign-in/verify?token=`)).toBe(true);

    const [first, second] = (await times(2, () => verify(link))).sort(
      (a, b) => a.status - b.status,
    );
    expect(first.body).toMatchObject({ user: { email }, passwordCancelled: false });
    expect(second).toMatchObject({ status: 422, body: { error: { code: 'link_expired' } } });
  });

  test('opening a link does not use it up', async () => {
    const link = await unmailedLink(newAddress());
    await (await fetch(link)).text();
    expect((await verify(link)).status).toBe(200);
  });

  test('a link lasts 15 minutes', async () => {
    const [early, late] = await times(2, () => unmailedLink(newAddress()));
    await newsroom.advance(13 * MINUTE_MS);
    expect((await verify(early)).status).toBe(200);
    await newsroom.advance(2 * MINUTE_MS);
    expect((await verify(late)).status).toBe(422);
  });

  test("a link's address never comes from the request", async () => {
    const email = newAddress();
    const headers = {
      'x-forwarded-host': 'elsewhere.example',
      origin: 'https://elsewhere.example',
    };
    expect((await guest.post('/auth/email-link', { email }, headers)).status).toBe(202);
    const { text, html } = await newsroom.mailbox.next(email);
    expect(html).toContain(`href="${newsroom.url}/sign-in/verify?token=`);
    expect(text).not.toContain('elsewhere');
  });

  test("whoever registers an editor's address first never becomes an editor", async () => {
    const squatter = await newsroom.reader(SECOND_EDITOR_EMAIL);
    await squatter.put('/settings', { pushToken: 'their-device' });
    expect(squatter.user.role).toBe('reader');
    expect((await squatter.get('/editor/topics')).status).toBe(403);

    const { body } = await verify(await unmailedLink(SECOND_EDITOR_EMAIL));
    expect(body).toMatchObject({ user: { role: 'editor' }, passwordCancelled: true });
    expect(await statusOfMe(squatter)).toBe(401);
    expect((await signIn(newsroom, SECOND_EDITOR_EMAIL)).status).toBe(401);
    expect((await newsroom.withSession(body).get('/settings')).body.pushToken).toBeNull();
  });

  test("later links keep a proven account's password and sessions", async () => {
    const reader = await provenReader(newsroom);
    await succeeded(reader.put('/me/password', { password: PASSWORD }));
    expect((await verify(await unmailedLink(reader.user.email))).body.passwordCancelled).toBe(
      false,
    );
    expect(await statusOfMe(reader)).toBe(200);
    expect((await signIn(newsroom, reader.user.email)).status).toBe(200);
  });
});

describe('setting a password', () => {
  test('replaces a forgotten one, and ends the other sessions', async () => {
    const earlier = await provenReader(newsroom);
    const { email } = earlier.user;
    await succeeded(earlier.put('/me/password', { password: PASSWORD }));
    await earlier.put('/settings', { pushToken: 'lost-phone' });

    const current = await provenReader(newsroom, email);
    expect((await current.put('/me/password', { password: NEW_PASSWORD })).status).toBe(204);
    expect([await statusOfMe(earlier), await statusOfMe(current)]).toEqual([401, 200]);
    expect((await current.get('/settings')).body.pushToken).toBeNull();
    expect((await signIn(newsroom, email)).status).toBe(401);
    expect((await signIn(newsroom, email, NEW_PASSWORD)).status).toBe(200);
  });

  test("keeps this device's push token", async () => {
    const reader = await provenReader(newsroom);
    await reader.put('/settings', { pushToken: 'this-phone' });
    await reader.put('/settings', { notifyDaily: true });
    await succeeded(reader.put('/me/password', { password: PASSWORD }));
    expect((await reader.get('/settings')).body.pushToken).toBe('this-phone');
  });

  test('needs a link sign-in within the last 15 minutes', async () => {
    const refused = { status: 403, body: { error: { code: 'link_required' } } };
    const byPassword = await newsroom.reader();
    expect(await byPassword.put('/me/password', { password: NEW_PASSWORD })).toMatchObject(refused);
    const byLink = await provenReader(newsroom);
    await newsroom.advance(15 * MINUTE_MS);
    expect(await byLink.put('/me/password', { password: NEW_PASSWORD })).toMatchObject(refused);
  });
});

describe('sessions', () => {
  test('sign-out ends that session at once, and removes the push token', async () => {
    const phone = await provenReader(newsroom);
    const laptop = await provenReader(newsroom, phone.user.email);
    await phone.put('/settings', { pushToken: 'phone' });
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await statusOfMe(phone)).toBe(401);
    expect((await laptop.get('/settings')).body.pushToken).toBeNull();
  });

  test('what is stored of a token is useless, even with the secret', async () => {
    const reader = await provenReader(newsroom);
    const { token_hash: token } = (await rowsOf(newsroom, 'sessions')).find(
      (row) => row.user_id === reader.user.id,
    );
    const borrowed = (await provenReader(newsroom)).token.split('.')[1];
    const signed = newsroom.services.accounts.keys.sign('session', token);
    for (const tried of [
      token,
      signed,
      `${token}.`,
      `${token}.${borrowed}`,
      `${reader.token}.x`,
      '.',
    ]) {
      expect(await statusOfMe(apiClient(newsroom.url, tried))).toBe(401);
    }
  });

  test('a session lasts 90 days from its last use', async () => {
    const [regular, absent] = await times(2, () => provenReader(newsroom));
    expect(await statusOfMe(absent)).toBe(200);
    await newsroom.advance(89 * DAY_MS);
    expect(await statusOfMe(regular)).toBe(200);
    await newsroom.advance(2 * DAY_MS);
    expect(await statusOfMe(absent)).toBe(401);
    await newsroom.advance(87 * DAY_MS);
    expect(await statusOfMe(regular)).toBe(200);
  });

  test('sessions outlive a restart, and the role follows EDITOR_EMAILS', async () => {
    const editor = await provenReader(newsroom, SECOND_EDITOR_EMAIL);
    await newsroom.restart({ EDITOR_EMAILS: '' });
    expect((await editor.get('/me')).body).toEqual({ ...editor.user, role: 'reader' });
  });

  test.skipIf(newsroom.services.config.authSecret)('the generated secret is private', () => {
    expect(statSync(secretFile(newsroom.services.config.dataDir)).mode & 0o777).toBe(0o600);
  });
});

describe('races', () => {
  /** Starts the call before and together with `rival`, so that some of them overlap it. */
  async function during(
    rival: () => Promise<{ status: number }>,
    call: () => ReturnType<typeof verify>,
  ) {
    const overlapping = [call(), call(), call()];
    await Promise.race(overlapping);
    overlapping.push(call(), call());
    expect((await rival()).status).toBeLessThan(300);
    return Promise.all(overlapping);
  }

  async function expectNoSurvivor(answers: Awaited<ReturnType<typeof verify>>[]) {
    for (const { status, body } of answers) {
      expect([200, 401, 422]).toContain(status);
      if (status === 200) expect(await statusOfMe(newsroom.withSession(body))).toBe(401);
    }
  }

  test('a sign-up that races the first proof leaves no session or password', async () => {
    const email = newAddress();
    const link = await unmailedLink(email);
    const [signedUp, proven] = await Promise.all([
      guest.post('/auth/sign-up', { email, password: PASSWORD }),
      verify(link),
    ]);
    expect(proven.status).toBe(200);
    await expectNoSurvivor([signedUp]);
    expect((await signIn(newsroom, email)).status).toBe(401);
  });

  test('sign-ins that race the first proof leave no session', async () => {
    const { email } = (await newsroom.reader()).user;
    const link = await unmailedLink(email);
    await expectNoSurvivor(
      await during(
        () => verify(link),
        () => signIn(newsroom, email),
      ),
    );
  });

  test('sign-ins that race a deletion leave no session', async () => {
    const reader = await newsroom.reader();
    await expectNoSurvivor(
      await during(
        () => reader.delete('/me'),
        () => signIn(newsroom, reader.user.email),
      ),
    );
  });

  test('sign-ins that race a new password leave no session', async () => {
    const reader = await provenReader(newsroom);
    await succeeded(reader.put('/me/password', { password: PASSWORD }));
    const change = () => reader.put('/me/password', { password: NEW_PASSWORD });
    await expectNoSurvivor(await during(change, () => signIn(newsroom, reader.user.email)));
  });

  test('of two devices that set a password at once, only the winner stays signed in', async () => {
    const email = newAddress();
    const devices = await times(2, () => provenReader(newsroom, email));
    const answers = await times(2, (n) =>
      devices[n].put('/me/password', { password: PASSWORD + n }),
    );
    const winner = answers.findIndex(({ status }) => status === 204);
    expect(await statusOfMe(devices[winner])).toBe(200);
    expect(await statusOfMe(devices[1 - winner])).toBe(401);
    expect((await signIn(newsroom, email, PASSWORD + winner)).status).toBe(200);
  });
});

test('nothing above reached the log: no address, password or token', async () => {
  const link = await newsroom.signInLink(newAddress());
  const { token } = (await verify(link)).body;
  const log = newsroom.logLines.join('');
  for (const secret of ['@example.org', PASSWORD, tokenIn(link), token.split('.')[0]]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toContain('A request failed');
});
