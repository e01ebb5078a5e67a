import { DAY_MS, HOUR_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { afterAll, afterEach, expect, test } from 'vitest';

import { FULL_SPEED_AFTER_MS } from '../../src/mail/throttle';
import {
  addressesOf,
  recipientsOf,
  rowsOf,
  stallRelay,
  subscriber,
  times,
} from '../support/account-helpers';
import { openMailbox } from '../support/mailbox';
import { NEWSLETTER_SENDERS, openNewsroom } from '../support/newsroom';

// A clock that stands still, so that no pause ends by itself.
let now = Date.now();
const newsroom = await openNewsroom({}, { clock: () => new Date(now) });
const editor = await newsroom.editor();
const subscribers = await times(10, () => subscriber(newsroom));

let replyTo = (_address: string): string | undefined => undefined;
let tried: string[] = [];
const mailbox = await openMailbox({
  onRcptTo({ address }, _session, done) {
    tried.push(address);
    const reply = replyTo(address);
    done(reply && Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }));
  },
});
await newsroom.restart({ SMTP_URL: mailbox.url });
afterAll(() => newsroom.close().finally(mailbox.close));

async function advance(ms: number) {
  await newsroom.runJobs();
  now += ms;
  await newsroom.runJobs();
}

async function publishDaily(days: number) {
  for (let day = 0; day < days; day += 1) {
    await advance(23 * HOUR_MS);
    await newsroom.publish();
    await advance(2 * HOUR_MS);
  }
}

const problems = async () => (await editor.get('/editor/status')).body.problems;
const isSubscribed = async (reader) => (await reader.get('/settings')).body.newsletter;

afterEach(async () => {
  replyTo = () => undefined;
  await advance(DAY_MS);
  expect(await problems()).toEqual([]);
  tried = [];
});

test('a 421 pauses the newsletter, which goes on with half its senders and later with all', async () => {
  replyTo = () => '421 Too many connections';
  const { title } = await newsroom.publish();
  await advance(1000);
  expect(tried.length).toBeLessThanOrEqual(NEWSLETTER_SENDERS);

  replyTo = () => undefined;
  const relay = stallRelay({ mailbox });
  now += MINUTE_MS;
  await expect.poll(() => relay.held, { timeout: 15_000 }).toHaveLength(NEWSLETTER_SENDERS / 2);
  now += FULL_SPEED_AFTER_MS;
  await expect.poll(() => relay.held, { timeout: 15_000 }).toHaveLength(NEWSLETTER_SENDERS);
  relay.release();
  await newsroom.runJobs();
  expect([...new Set(recipientsOf({ mailbox }, title))]).toEqual(addressesOf(subscribers));
});

test('a relay that refuses every address for days ends no subscription, and editors see why', async () => {
  replyTo = (address) => `550 No such user <${address}>`;
  await publishDaily(4);
  expect(await problems()).toEqual([
    {
      kind: 'mail',
      message: '40 emails are stuck: the relay answered “550 No such user [address]”.',
    },
  ]);
  expect(await Promise.all(subscribers.map(isSubscribed))).not.toContain(false);
  expect(newsroom.logLines.join()).not.toContain('@example.org');
});

test('an address with no mailbox is tried on three days, and then no more', async () => {
  const [gone, blocked] = subscribers;
  const replies = { [gone.user.email]: '550 5.1.1 Unknown', [blocked.user.email]: '550 5.7.1 No' };
  replyTo = (address) => replies[address];
  await publishDaily(2);
  expect(await isSubscribed(gone)).toBe(true);
  await publishDaily(2);
  expect([await isSubscribed(gone), await isSubscribed(blocked)]).toEqual([false, true]);

  tried = [];
  await publishDaily(1);
  expect(tried).not.toContain(gone.user.email);
  expect(JSON.stringify(await rowsOf(newsroom, 'outbox'))).not.toContain(gone.user.email);
});
