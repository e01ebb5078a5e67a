import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  addressesOf,
  askForCode,
  otherCode,
  provenReader,
  recipientsOf,
  signIn,
  stallRelay,
  statusOfMe,
  subscriber,
  times,
} from '../support/account-helpers';
import { PASSWORD, type Person, succeeded } from '../support/client';
import { NEWSLETTER_SENDERS, type Newsroom, openNewsroom } from '../support/newsroom';

describe.runIf(process.env.TEST_POSTGRES_URL)('two instances on one PostgreSQL', () => {
  let first: Newsroom;
  let second: Newsroom;

  beforeAll(async () => {
    first = await openNewsroom();
    const { DATABASE_URL, AUTH_SECRET, SMTP_URL } = first.environment as Record<string, string>;
    second = await openNewsroom({ DATABASE_URL, AUTH_SECRET, SMTP_URL });
  });
  afterAll(async () => {
    await second.close();
    await first.close();
  });

  /** The same session, now in the second instance's cache. */
  async function seenBySecond(person: Person) {
    const there = second.withSession(person);
    expect(await statusOfMe(there)).toBe(200);
    return there;
  }

  test.each([
    ['a sign-out', (reader: Person) => succeeded(reader.post('/auth/sign-out'))],
    ['a deletion', (reader: Person) => succeeded(reader.delete('/me'))],
    ['a first proof', (reader: Person) => provenReader(first, reader.user.email)],
  ])('%s on one ends the session on the other', async (_name, end) => {
    const reader = await first.reader();
    const there = await seenBySecond(reader);
    await end(reader);
    await expect.poll(() => statusOfMe(there)).toBe(401);
  });

  test('a new password on one ends the other sessions on the other', async () => {
    const there = await seenBySecond(await provenReader(first));
    const owner = await provenReader(first, there.user.email);
    await succeeded(owner.put('/me/password', { password: PASSWORD }));
    await expect.poll(() => statusOfMe(there)).toBe(401);
  });

  test('a sign-out is not missed while the listening connections are down', async () => {
    const reader = await provenReader(first);
    const there = await seenBySecond(reader);
    const { rows } = await first.services.storage.db.execute(sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and (query = '' or query like 'listen %')`);
    expect(rows.length).toBeGreaterThanOrEqual(2);
    await statusOfMe(there);
    await succeeded(reader.post('/auth/sign-out'));
    await expect.poll(() => statusOfMe(there)).toBe(401);
  });

  test('they share the limit on wrong passwords', async () => {
    const { email } = (await first.reader()).user;
    const answers = await times(14, (n) => signIn(n % 2 ? first : second, email, 'a guess'));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  test("they share a code's five tries", async () => {
    const reader = await provenReader(first);
    const code = otherCode(await askForCode(first, reader));
    const there = await seenBySecond(reader);
    const answers = await times(8, (n) =>
      (n % 2 ? reader : there).post('/newsletter/confirm', { code }),
    );
    expect(answers.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(5);
  });

  test('they share a newsletter, and each reader gets one message and one notice', async () => {
    const readers = await times(20, () => subscriber(first));
    for (const reader of readers) await reader.put('/settings', { notifyDaily: true });
    const title = 'Sent by both';
    const relay = stallRelay(first, ({ subject }) => subject === title);
    await first.publish({ title });
    await expect.poll(() => relay.held).toHaveLength(2 * NEWSLETTER_SENDERS);
    relay.release();
    await Promise.all([first.runJobs(), second.runJobs()]);

    expect(recipientsOf(first, title)).toEqual(addressesOf(readers));
    for (const reader of readers) {
      expect((await reader.post('/me/notices/collect')).body.notices).toHaveLength(1);
    }
  });
});
