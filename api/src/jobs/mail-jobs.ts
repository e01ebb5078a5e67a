import { DAY_MS, MINUTE_MS, SECOND_MS } from '@opinion-spectrum/contract';

import { unsubscribeUrl } from '../auth/subscriptions';
import { codeMail, linkMail } from '../mail/account-mail';
import type { MailMessage } from '../mail/mailer';
import { newsletterMail } from '../mail/newsletter-mail';
import { SENDERS } from '../mail/relay';
import { reviewMail } from '../mail/review-mail';
import type { Services } from '../services';
import {
  claimMail,
  LEASE_MS,
  type MailKind,
  markRejected,
  pauseMail,
  postponeMail,
  type QueuedMail,
  removeSentMail,
} from '../storage/mail/outbox';
import { readLiveTopics } from '../storage/topics/public-topics';
import type { Job } from './scheduler';

const EVERY_FIVE_SECONDS = '*/5 * * * * *';
const RETRY_MS = { first: 5 * SECOND_MS, longest: 5 * MINUTE_MS, afterRejection: DAY_MS };

/** Null for a newsletter whose topic has been withdrawn. */
async function messageFor(services: Services, mail: QueuedMail): Promise<MailMessage | null> {
  const { accounts, config, liveTopics, storage } = services;
  if (mail.kind === 'link') return linkMail(accounts.keys.decrypt(mail.content));
  if (mail.kind === 'code') return codeMail(accounts.keys.decrypt(mail.content));
  if (mail.kind === 'review') return reviewMail(mail.content, config.publicUrl);

  // The cache may not have heard yet that another instance published the topic.
  const topic =
    (await liveTopics.topic(mail.content)) ?? (await readLiveTopics(storage.db, [mail.content]))[0];
  if (!topic || !mail.userId) return null;
  return newsletterMail(topic, config.publicUrl, unsubscribeUrl(accounts, mail.userId));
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
    const message = await messageFor(services, mail);
    if (message) await mailer.send(mail, message);
    return message !== null;
  } finally {
    clearInterval(heartbeat);
  }
}

/** The relay's reply code, when it refused this one message and may well take the next. */
function refusalOfMessage(error: unknown): number | undefined {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' || command === 'DATA' ? responseCode : undefined;
}

const isRejection = (refusal = 0): boolean => refusal >= 500;

/** Even a 5xx is tried again, since a relay that is set up wrongly gives one to everybody. */
function retryWait({ attempts }: QueuedMail, refusal?: number): number {
  if (isRejection(refusal)) return RETRY_MS.afterRejection;
  return Math.min(RETRY_MS.first * 2 ** (attempts - 1), RETRY_MS.longest);
}

async function drain(services: Services, kind: MailKind, stopping: AbortSignal): Promise<void> {
  const { storage } = services;
  while (!stopping.aborted) {
    const mail = await claimMail(storage, kind);
    if (!mail) return;
    let wasSent: boolean;
    try {
      wasSent = await sendLeased(services, mail);
    } catch (error) {
      const refusal = refusalOfMessage(error);
      storage.log.warn({ error, kind, refusal, attempts: mail.attempts }, 'Could not send mail');
      await postponeMail(storage, mail, retryWait(mail, refusal));
      if (isRejection(refusal)) await markRejected(storage.db, mail.id);
      if (refusal) continue;
      // The relay is unreachable, so the rest can wait for the next run.
      return;
    }
    if (wasSent) await removeSentMail(storage.db, mail.id);
    else await pauseMail(storage.db, mail.id);
  }
}

/** Each sender is a job of its own, so a slow message holds up no other. */
function sendersOf(kind: MailKind): Job[] {
  return Array.from({ length: SENDERS[kind] }, () => ({
    name: `send ${kind} mail`,
    schedule: EVERY_FIVE_SECONDS,
    wakeOn: ['mail'],
    run: (services, stopping) => drain(services, kind, stopping),
  }));
}

export const mailJobs = (Object.keys(SENDERS) as MailKind[]).flatMap(sendersOf);
