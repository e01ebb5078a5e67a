import { DAY_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { describe, expect, test } from 'vitest';

import {
  ageRateLimits,
  askForCode,
  codeIn,
  newAddress,
  otherCode,
  provenReader,
  signIn,
  statusOfMe,
  tablesHolding,
  times,
} from '../support/account-helpers';
import { PASSWORD, SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const { guest } = newsroom;

const verify = (proof: object) => guest.post('/auth/email-link/verify', proof);
const refusal = (code: string) => ({ status: 422, body: { error: { code } } });

async function askForMail(email = newAddress(), purpose?: string) {
  await succeeded(guest.post('/auth/email-link', { email, purpose }));
  const mail = await newsroom.mailbox.next(email);
  const code = codeIn(mail);
  return {
    mail,
    email,
    byLink: { token: /token=(\S+)/.exec(mail.text!)![1] },
    byCode: { email, code },
    wrong: { email, code: otherCode(code) },
  };
}

describe('a sign-in code', () => {
  test.for([
    ['r&d@example.org', 'R&D@example.org'],
    ['ann@bücher.example', 'ann@xn--bcher-kva.example'],
  ])('is mailed to %s, and works for %s', async ([email, sameMailbox]) => {
    const { byCode } = await askForMail(email);
    expect((await verify({ ...byCode, email: sameMailbox })).status).toBe(200);
  });

  test('creates the account however it was pasted, and is stored only as a hash', async () => {
    const {
      mail,
      email,
      byCode: { code },
    } = await askForMail();
    expect(mail.html).toContain(`>${code}<`);
    expect(await tablesHolding(newsroom, `"${code}"`)).toEqual([]);
    const pasted = {
      email: ` ${email.toUpperCase()}`,
      code: `\u200b${code.slice(0, 3)}\u00a0${code.slice(3)}\n`,
    };
    const session = await succeeded(verify(pasted));
    expect(session).toMatchObject({
      user: { email },
      purpose: 'sign_in',
      passwordCancelled: false,
    });
    expect(await statusOfMe(newsroom.withSession(session))).toBe(200);
  });

  test('and its link are spent together, even when used at once', async () => {
    const [first, second, third] = await times(3, () => askForMail());
    await succeeded(verify(first.byCode));
    expect(await verify(first.byLink)).toMatchObject(refusal('link_expired'));
    await succeeded(verify(second.byLink));
    expect(await verify(second.byCode)).toMatchObject(refusal('code_expired'));
    const racing = await Promise.all([third.byCode, third.byLink, third.byCode].map(verify));
    expect(racing.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('works for its own address, for 15 minutes', async () => {
    const { byCode } = await askForMail();
    expect((await verify({ ...byCode, email: newAddress() })).status).toBe(422);
    await newsroom.advance(15 * MINUTE_MS);
    expect(await verify(byCode)).toMatchObject(refusal('code_expired'));
  });

  test('is spent by five wrong tries, even at once, and its link is not', async () => {
    const [survivor, spent] = await times(2, () => askForMail());
    await times(4, () => verify(survivor.wrong));
    await succeeded(verify(survivor.byCode));

    const answers = await times(8, () => verify(spent.wrong));
    expect(answers.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(5);
    expect(await verify(spent.byCode)).toMatchObject(refusal('code_expired'));
    await succeeded(verify(spent.byLink));
  });

  test.each([
    [{}, 'token'],
    [{ email: 'a@example.org' }, 'code'],
    [{ code: '123456' }, 'email'],
    [{ email: 'a@example.org', code: '12345' }, 'code'],
  ])('that is incomplete names its field (%#)', async (proof, field) => {
    const { status, body } = await verify(proof);
    expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  });
});

test.each(['byLink', 'byCode'] as const)(
  'the purpose travels %s, and a password can be set',
  async (way) => {
    const asked = await askForMail(newAddress(), 'new_password');
    expect(asked.mail.subject).toContain('password');
    const session = await succeeded(verify(asked[way]));
    expect(session.purpose).toBe('new_password');
    await succeeded(newsroom.withSession(session).put('/me/password', { password: PASSWORD }));
  },
);

test('a new password ends the links and codes that were sent before it', async () => {
  const reader = await provenReader(newsroom);
  const { byLink, byCode } = await askForMail(reader.user.email);
  await succeeded(reader.put('/me/password', { password: PASSWORD }));
  expect(await verify(byLink)).toMatchObject(refusal('link_expired'));
  expect(await verify(byCode)).toMatchObject(refusal('code_expired'));
});

describe('the first proof of an address', () => {
  test("by a guest's code shuts out whoever registered it", async () => {
    const squatter = await newsroom.reader();
    const { email, byCode } = await askForMail(squatter.user.email);
    expect((await succeeded(verify(byCode))).passwordCancelled).toBe(true);
    expect([await statusOfMe(squatter), (await signIn(newsroom, email)).status]).toEqual([
      401, 401,
    ]);
  });

  test('by a code entered while signed in keeps the password, but only of that account', async () => {
    const [reader, other] = await times(2, () => newsroom.reader());
    for (const { user } of [reader, other]) {
      await succeeded(
        reader.post('/auth/email-link/verify', (await askForMail(user.email)).byCode),
      );
    }
    expect((await signIn(newsroom, reader.user.email)).status).toBe(200);
    expect((await signIn(newsroom, other.user.email)).status).toBe(401);
  });

  test("by the newsletter's code keeps the password and the session through a later link", async () => {
    const reader = await newsroom.reader(SECOND_EDITOR_EMAIL);
    await succeeded(
      reader.post('/newsletter/confirm', { code: await askForCode(newsroom, reader) }),
    );
    expect((await reader.get('/me')).body.role).toBe('editor');
    const { email, byLink } = await askForMail(SECOND_EDITOR_EMAIL);
    expect((await succeeded(verify(byLink))).passwordCancelled).toBe(false);
    expect([await statusOfMe(reader), (await signIn(newsroom, email)).status]).toEqual([200, 200]);
  });
});

test('ten wrong codes of any kind leave only the link, whatever happened between them', async () => {
  const reader = await newsroom.reader();
  const { email } = reader.user;
  const code = otherCode(await askForCode(newsroom, reader));
  await times(5, () => reader.post('/newsletter/confirm', { code }));
  await succeeded(reader.delete('/me'));

  const first = await askForMail(email);
  await times(4, () => verify(first.wrong));
  await succeeded(verify(first.byCode));
  await ageRateLimits(newsroom, 400 * DAY_MS);
  await newsroom.advance(400 * DAY_MS);

  const second = await askForMail(email);
  expect(await verify(second.wrong)).toMatchObject(refusal('wrong_code'));
  expect(await verify(second.byCode)).toMatchObject(refusal('codes_locked'));
  await succeeded(verify(second.byLink));
  await succeeded(verify((await askForMail(email)).byCode));
});

test('"Too many tries" says how long to wait, and that a link still works', async () => {
  const email = newAddress();
  await times(10, () => signIn(newsroom, email));
  expect((await signIn(newsroom, email)).body.error.message).toBe(
    'Too many tries. Try again in 15 minutes. An email link still works.',
  );
});
