import { DAY_MS, HOUR_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { afterEach, expect, test } from 'vitest';

import { claimMail, LEASE_MS } from '../../src/storage/mail/outbox';
import {
  addressesOf,
  codeIn,
  newAddress,
  provenReader,
  recipientsOf,
  rowsOf,
  stallRelay,
  subscriber,
  tablesHolding,
  times,
  tokenIn,
} from '../support/account-helpers';
import { succeeded } from '../support/client';
import { freePort } from '../support/free-port';
import { NEWSLETTER_SENDERS } from '../support/newsroom';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();
const { mailbox, guest } = newsroom;
const editor = await newsroom.editor();
const subscribers = await times(10, () => subscriber(newsroom));
const everyone = addressesOf(subscribers);

const loseRelay = async () =>
  newsroom.restart({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
const regainRelay = () => newsroom.restart({ SMTP_URL: mailbox.url });

/** Publishes a topic, and waits until every newsletter sender is stuck on the relay. */
async function stalledNewsletter(title: string) {
  const relay = stallRelay(newsroom, ({ subject }) => subject === title);
  const topic = await newsroom.publish({ title });
  await expect.poll(() => relay.held).toHaveLength(NEWSLETTER_SENDERS);
  return { ...relay, topic };
}

afterEach(() => {
  mailbox.behaviour.beforeAccepting = async () => {};
});

test('a relay outage of a day loses no recipient', async () => {
  await loseRelay();
  const { title } = await newsroom.publish();
  for (const wait of [MINUTE_MS, HOUR_MS, DAY_MS]) await newsroom.advance(wait);
  expect(recipientsOf(newsroom, title)).toEqual([]);

  await regainRelay();
  await newsroom.advance(5 * MINUTE_MS);
  expect(recipientsOf(newsroom, title)).toEqual(everyone);
  expect(await rowsOf(newsroom, 'outbox')).toEqual([]);
});

test('a refused message holds up no other, and is tried again', async () => {
  const [deferred, rejected, ...others] = everyone;
  mailbox.behaviour.beforeAccepting = async ({ recipient }) => {
    const responseCode = { [deferred]: 451, [rejected]: 550 }[recipient];
    if (responseCode) throw Object.assign(new Error(`Not for ${recipient}`), { responseCode });
  };
  const { title } = await newsroom.publish();
  await newsroom.runJobs();
  expect(recipientsOf(newsroom, title)).toEqual(others);

  mailbox.behaviour.beforeAccepting = async () => {};
  await newsroom.advance(5 * MINUTE_MS);
  expect(recipientsOf(newsroom, title)).toEqual([deferred, ...others]);
  await newsroom.advance(DAY_MS);
  expect(recipientsOf(newsroom, title)).toEqual(everyone);
  expect(newsroom.logLines.join('')).not.toContain('@example.org');
});

test('sign-in mail and other writes go on while a newsletter is stuck', async () => {
  const { release, topic } = await stalledNewsletter('Stuck');
  const reader = await newsroom.signInByLink(newAddress());
  expect((await reader.put('/settings', { notifyDaily: true })).status).toBe(200);
  expect(recipientsOf(newsroom, topic.title)).toEqual([]);
  release();
  await newsroom.runJobs();
  expect(recipientsOf(newsroom, topic.title)).toEqual(everyone);
});

test('a stop halfway finishes the messages in flight, and the next start sends the rest', async () => {
  const { release, topic } = await stalledNewsletter('Halfway');
  const stopped = newsroom.stop();
  release();
  await stopped;
  expect(recipientsOf(newsroom, topic.title)).toHaveLength(NEWSLETTER_SENDERS);

  await newsroom.restart();
  await newsroom.runJobs();
  expect(recipientsOf(newsroom, topic.title)).toEqual(everyone);
});

test("a dead sender's message is sent once its lease ends", async () => {
  const { release, topic } = await stalledNewsletter('Abandoned');
  const [abandoned] = await claimMail(newsroom.services.storage, 'newsletter', 1);
  release();
  await newsroom.runJobs();
  expect(recipientsOf(newsroom, topic.title)).not.toContain(abandoned!.recipient);
  await newsroom.advance(LEASE_MS);
  expect(recipientsOf(newsroom, topic.title)).toEqual(everyone);
});

/** Withdraws a topic in the middle of its newsletter, and gives the way to publish it again. */
async function withdrawnMidway(title: string) {
  const { release, topic } = await stalledNewsletter(title);
  await succeeded(editor.post(`/editor/topics/${topic.id}/withdraw`));
  release();
  await newsroom.advance(HOUR_MS);
  expect(recipientsOf(newsroom, title)).toHaveLength(NEWSLETTER_SENDERS);
  return () => succeeded(editor.post(`/editor/topics/${topic.id}/publish`));
}

test('a withdrawal pauses the newsletter, and publishing again tells the rest once', async () => {
  const republish = await withdrawnMidway('Paused');
  await republish();
  await newsroom.runJobs();
  expect(recipientsOf(newsroom, 'Paused')).toEqual(everyone);
  expect(await rowsOf(newsroom, 'outbox')).toEqual([]);
});

test('a paused newsletter is dropped once its topic is a day old', async () => {
  const republish = await withdrawnMidway('Withdrawn');
  await newsroom.advance(DAY_MS);
  expect(await rowsOf(newsroom, 'outbox')).toEqual([]);
  await republish();
  await newsroom.runJobs();
  expect(recipientsOf(newsroom, 'Withdrawn')).toHaveLength(NEWSLETTER_SENDERS);
});

test("unsubscribing stops that reader's queued mail", async () => {
  const { release, held, topic } = await stalledNewsletter('Too late');
  const leaving = subscribers.find(
    ({ user }) => !held.some(({ recipient }) => recipient === user.email),
  )!;
  await succeeded(leaving.put('/settings', { newsletter: false }));
  release();
  await newsroom.runJobs();
  expect(recipientsOf(newsroom, topic.title)).toEqual(
    everyone.filter((email) => email !== leaving.user.email),
  );
});

test('a waiting link or code cannot be read in the database', async () => {
  const reader = await provenReader(newsroom);
  const relay = stallRelay(newsroom);
  await succeeded(guest.post('/auth/email-link', { email: newAddress() }));
  await expect.poll(() => relay.held).toHaveLength(1);
  await succeeded(reader.put('/settings', { newsletter: true }));
  await expect.poll(() => relay.held).toHaveLength(2);

  const [link, code] = relay.held;
  expect(await tablesHolding(newsroom, tokenIn(/http\S+/.exec(link.text!)![0]))).toEqual([]);
  const waiting = await rowsOf(newsroom, 'outbox');
  expect(waiting).toHaveLength(2);
  expect(JSON.stringify(waiting)).not.toMatch(new RegExp(`\\b${codeIn(code)}\\b`));
  relay.release();
});

test('a link that expires during an outage is never sent', async () => {
  const email = newAddress();
  await loseRelay();
  expect((await guest.post('/auth/email-link', { email })).status).toBe(202);
  await newsroom.advance(15 * MINUTE_MS);
  await regainRelay();
  await newsroom.advance(5 * MINUTE_MS);
  expect(mailbox.messages.map(({ recipient }) => recipient)).not.toContain(email);
});

test('everything that expires is cleaned up', async () => {
  await loseRelay();
  const reader = await newsroom.reader();
  await succeeded(reader.put('/settings', { newsletter: true, notifyDaily: true }));
  await succeeded(guest.post('/auth/email-link', { email: newAddress() }));
  await newsroom.publish();
  await newsroom.runJobs();

  const tables = ['sessions', 'verifications', 'newsletter_codes', 'notices', 'outbox'];
  for (const table of tables) expect(await rowsOf(newsroom, table), table).not.toEqual([]);
  await newsroom.advance(91 * DAY_MS);
  for (const table of tables) expect(await rowsOf(newsroom, table), table).toEqual([]);
});
