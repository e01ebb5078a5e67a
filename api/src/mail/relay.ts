import { unescape } from 'node:querystring';

import { SECOND_MS } from '@opinion-spectrum/contract';
import ipaddr from 'ipaddr.js';
import type SMTPPool from 'nodemailer/lib/smtp-pool';

import type { Config } from '../lib/config';
import type { MailKind } from '../storage/mail/outbox';

/** How many messages of each kind an instance may have in flight. */
export function senderCounts(config: Config): Record<MailKind, number> {
  return { link: 3, code: 3, review: 1, newsletter: config.newsletterConnections };
}

function isLoopback(host: string): boolean {
  return (
    host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback')
  );
}

/** Reads the address itself, since nodemailer would let its query turn off certificate checks. */
export function relayOptions(smtpUrl: string): SMTPPool.Options & { pool: true } {
  const url = new URL(smtpUrl);
  const host = url.hostname.replace(/^\[|\]$/g, '').toLowerCase();
  const auth = url.username
    ? { user: unescape(url.username), pass: unescape(url.password) }
    : undefined;
  return {
    host,
    port: Number(url.port) || undefined,
    auth,
    secure: url.protocol === 'smtps:',
    requireTLS: auth !== undefined && !isLoopback(host),
    tls: { rejectUnauthorized: true },
    pool: true,
    // The senders bound this, and a sign-in link must never wait for a newsletter's connection.
    maxConnections: Infinity,
    // The outbox does the retrying.
    maxRequeues: 0,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: 60 * SECOND_MS,
  };
}
