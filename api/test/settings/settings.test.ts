import { HOUR_MS } from '@opinion-spectrum/contract';
import { describe, expect, test } from 'vitest';

import {
  askForCode,
  codeIn,
  otherCode,
  provenReader,
  rowsOf,
  subscriber,
  times,
} from '../support/account-helpers';
import { type Person, succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

const confirm = (reader: Person, code: string) => reader.post('/newsletter/confirm', { code });
const refusal = (code: string) => ({
  status: 422,
  body: { error: { code, fields: { code: expect.any(String) } } },
});

describe('settings', () => {
  test('everything starts off', async () => {
    const reader = await provenReader(newsroom);
    expect((await reader.get('/settings')).body).toEqual({
      userId: reader.user.id,
      notifyDaily: false,
      notifyMilestones: false,
      newsletter: false,
      newsletterConfirmedAt: null,
      pushToken: null,
      categoriesFilter: [],
    });
  });

  test('a change touches only what it names, also when several arrive at once', async () => {
    const reader = await provenReader(newsroom);
    const changes = [
      { notifyDaily: true },
      { pushToken: 'phone' },
      { categoriesFilter: ['Sports', 'Politics', 'Sports'] },
      {},
    ];
    await Promise.all(changes.map((change) => succeeded(reader.put('/settings', change))));
    expect((await reader.put('/settings', { pushToken: null })).body).toMatchObject({
      notifyDaily: true,
      notifyMilestones: false,
      pushToken: null,
      categoriesFilter: ['Politics', 'Sports'],
    });
  });

  test("a reader cannot set their role, their confirmation or another's settings", async () => {
    const [reader, other] = await times(2, () => provenReader(newsroom));
    const { body } = await reader.put('/settings', {
      role: 'editor',
      userId: other.user.id,
      newsletter: true,
      newsletterConfirmedAt: new Date().toISOString(),
    });
    expect(body).toMatchObject({ userId: reader.user.id, newsletterConfirmedAt: null });
    expect((await reader.get('/me')).body.role).toBe('reader');
    expect((await other.get('/settings')).body.newsletter).toBe(false);
  });

  test('a wrong value names its field', async () => {
    const reader = await provenReader(newsroom);
    const { status, body } = await reader.put('/settings', {
      notifyDaily: 'yes',
      categoriesFilter: ['Tech'],
    });
    expect(status).toBe(422);
    expect(Object.keys(body.error.fields).sort()).toEqual(['categoriesFilter.0', 'notifyDaily']);
  });
});

describe('subscribing to the newsletter', () => {
  test('is pending until the mailed code is entered, spaces and all', async () => {
    const reader = await provenReader(newsroom);
    const code = await askForCode(newsroom, reader);
    expect((await reader.get('/settings')).body).toMatchObject({
      newsletter: true,
      newsletterConfirmedAt: null,
    });
    expect(JSON.stringify(await rowsOf(newsroom, 'newsletter_codes'))).not.toMatch(
      new RegExp(`\\b${code}\\b`),
    );

    const confirmed = await succeeded(confirm(reader, ` ${code.slice(0, 3)} ${code.slice(3)} `));
    expect(confirmed.newsletterConfirmedAt).toEqual(expect.any(String));
    expect((await confirm(reader, code)).body).toEqual(confirmed);
  });

  test('sending the settings back mails nothing and keeps the confirmation', async () => {
    const reader = await subscriber(newsroom);
    const { body } = await reader.get('/settings');
    expect((await reader.put('/settings', body)).body).toEqual(body);
    await newsroom.runJobs();
    expect(
      newsroom.mailbox.messages.filter(({ recipient }) => recipient === reader.user.email),
    ).toHaveLength(1);
  });

  test('the fifth try still counts', async () => {
    const reader = await provenReader(newsroom);
    const code = await askForCode(newsroom, reader);
    for (const answer of await times(4, () => confirm(reader, otherCode(code)))) {
      expect(answer).toMatchObject(refusal('wrong_code'));
    }
    expect((await confirm(reader, code)).status).toBe(200);
  });

  test('five wrong tries end a code, even at once, and a resent one works', async () => {
    const reader = await provenReader(newsroom);
    const code = await askForCode(newsroom, reader);
    const answers = await times(8, () => confirm(reader, otherCode(code)));
    expect(answers.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(5);
    expect(await confirm(reader, code)).toMatchObject(refusal('code_expired'));

    await succeeded(reader.post('/newsletter/resend'));
    const resent = codeIn(await newsroom.mailbox.next(reader.user.email));
    expect((await confirm(reader, resent)).status).toBe(200);
    expect((await reader.post('/newsletter/resend')).status).toBe(409);
  });

  test('a code lasts an hour', async () => {
    const reader = await provenReader(newsroom);
    const code = await askForCode(newsroom, reader);
    await newsroom.advance(HOUR_MS);
    expect(await confirm(reader, code)).toMatchObject(refusal('code_expired'));
  });

  test('turning it off drops the code and the confirmation', async () => {
    const reader = await subscriber(newsroom);
    await reader.put('/settings', { newsletter: false });
    const code = await askForCode(newsroom, reader);
    expect((await reader.get('/settings')).body.newsletterConfirmedAt).toBeNull();
    await reader.put('/settings', { newsletter: false });
    expect(await confirm(reader, code)).toMatchObject(refusal('code_expired'));
  });
});
