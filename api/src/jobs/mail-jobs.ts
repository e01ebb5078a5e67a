import { DAY_MS, type Publication } from '@opinion-spectrum/contract';

import { unsubscribe, unsubscribeUrl } from '../auth/subscriptions';
import { errorReason } from '../lib/log';
import { codeMail, linkMail } from '../mail/account-mail';
import type { MailMessage } from '../mail/mailer';
import { newsletterMail } from '../mail/newsletter-mail';
import { senderCounts } from '../mail/relay';
import { RelayError } from '../mail/relay-error';
import { reviewMail } from '../mail/review-mail';
import { backoffMs, Throttle } from '../mail/throttle';
import type { Services } from '../services';
import { type MailQueue, openMailQueue } from '../storage/mail/mail-queue';
import {
  LEASE_MS,
  type MailKind,
  postponeMail,
  type QueuedMail,
  removeMail,
} from '../storage/mail/outbox';
import { readLiveTopics } from '../storage/topics/public-topics';
import type { Job } from './scheduler';

const EVERY_FIVE_SECONDS = '*/5 * * * * *';
/** On as many days, since a rejected message is tried once a day. */
const MOST_BOUNCES = 3;

/** Null for a newsletter whose topic has been withdrawn. */
async function messageFor(
  services: Services,
  mail: QueuedMail,
  publication: Publication,
): Promise<MailMessage | null> {
  const { accounts, config, liveTopics, storage } = services;
  const site = { ...publication, publicUrl: config.publicUrl };
  if (mail.kind === 'link') return linkMail(accounts.keys.decrypt(mail.content), site.name);
  if (mail.kind === 'code') return codeMail(accounts.keys.decrypt(mail.content), site.name);
  if (mail.kind === 'review') return reviewMail(mail.content, site);

  // The cache may not have heard yet that another instance published the topic.
  const topic =
    (await liveTopics.topic(mail.content)) ?? (await readLiveTopics(storage.db, [mail.content]))[0];
  if (!topic || !mail.userId) return null;
  return newsletterMail(topic, site, unsubscribeUrl(accounts, mail.userId));
}

/** Keeps the lease for as long as the relay takes. False if there is nothing to send for now. */
async function sendLeased(services: Services, mail: QueuedMail): Promise<boolean> {
  const { storage, mailer } = services;
  const heartbeat = setInterval(() => {
    postponeMail(storage, mail, LEASE_MS).catch((error: unknown) =>
      storage.log.warn({ error }, 'Could not extend the lease on a message'),
    );
  }, LEASE_MS / 3);
  try {
    const publication = await services.liveTopics.publication();
    const message = await messageFor(services, mail, publication);
    if (message) await mailer.send({ ...mail, senderName: publication.name }, message);
    return message !== null;
  } finally {
    clearInterval(heartbeat);
  }
}

async function handleFailure(services: Services, mail: QueuedMail, error: unknown): Promise<void> {
  const { accounts, mailer, storage } = services;
  const { kind, attempts, userId } = mail;
  const reply = error instanceof RelayError ? error : undefined;
  const reason = reply?.message ?? errorReason(error) ?? "see the server's log";
  storage.log.warn({ error, kind, attempts, reason }, 'Could not send mail');

  // A relay that is set up wrongly refuses every address, which must end no subscription.
  const relayWorks = mail.failedAt !== null && mailer.lastAcceptedAt() >= mail.failedAt;
  const bounces = reply?.noMailbox ? mail.bounces + 1 : 0;
  if (userId && bounces >= MOST_BOUNCES && relayWorks) {
    await removeMail(storage.db, [mail.id], 'failed');
    await unsubscribe(accounts, userId);
    storage.log.warn({ reason }, 'Ended the subscription of an address that has no mailbox');
    return;
  }
  const rejected = reply?.isRejection ?? false;
  const failure = { failure: reason, failedAt: storage.clock(), bounces, rejected };
  await postponeMail(storage, mail, rejected ? DAY_MS : backoffMs(attempts), failure);
}

type Sender = { index: number; queue: MailQueue; throttle: Throttle; maySend: () => boolean };

async function drain(
  services: Services,
  { index, queue, throttle, maySend }: Sender,
): Promise<void> {
  while (maySend()) {
    const mail = await queue.claim(index);
    if (!mail) return;
    let wasSent: boolean;
    try {
      wasSent = await sendLeased(services, mail);
    } catch (error) {
      const isOfThisMessage = error instanceof RelayError && error.isOfOneMessage;
      if (error instanceof RelayError && !isOfThisMessage) throttle.slowDown();
      await handleFailure(services, mail, error);
      if (isOfThisMessage) continue;
      return;
    }
    if (wasSent) throttle.noteAccepted();
    await (wasSent ? queue.removeSent(mail.id) : queue.pause(mail.id));
  }
}

/** Each sender is a job of its own, so a slow message holds up no other. */
function sendersOf({ storage }: Services, kind: MailKind, count: number): Job[] {
  const queue = openMailQueue(storage, kind);
  const throttle = new Throttle(count, storage.clock);
  return Array.from({ length: count }, (_, index) => ({
    name: `send ${kind} mail`,
    schedule: EVERY_FIVE_SECONDS,
    wakeOn: ['mail'],
    run: (services, stopping) =>
      drain(services, {
        index,
        queue,
        throttle,
        // Someone is waiting for each of the other kinds.
        maySend: () => !stopping.aborted && (kind !== 'newsletter' || index < throttle.allowed()),
      }),
  }));
}

export function mailJobs(services: Services): Job[] {
  return Object.entries(senderCounts(services.config)).flatMap(([kind, count]) =>
    sendersOf(services, kind as MailKind, count),
  );
}
