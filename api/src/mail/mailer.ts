import { createTransport, type SendMailOptions } from 'nodemailer';

import type { Config } from '../lib/config';
import type { Storage } from '../storage/storage';
import { relayOptions } from './relay';
import { RelayError, type SmtpFailure } from './relay-error';
import { saveMail } from './saved-mail';

export type MailMessage = {
  subject: string;
  text: string;
  html: string;
  headers?: SendMailOptions['headers'];
  /** The link or code, which a terminal shows when there is no relay. */
  linkOrCode?: string;
};

/** `id` stays the same over retries, so that a mailbox can drop a repeat. */
export type Envelope = { id: string; recipient: string; senderName: string };

export type Mailer = {
  send: (envelope: Envelope, message: MailMessage) => Promise<void>;
  /** When the relay last took a message from this instance, or 1970 if it has not. */
  lastAcceptedAt: () => Date;
  close: () => Promise<void>;
};

export async function createMailer(config: Config, storage: Storage): Promise<Mailer> {
  const { mailFrom = 'no-reply@localhost' } = config;
  const namesSender = /[\s<]/.test(mailFrom);
  const compose = (
    { id, recipient, senderName }: Envelope,
    { linkOrCode, ...message }: MailMessage,
  ): SendMailOptions => ({
    ...message,
    from: namesSender ? mailFrom : { name: senderName, address: mailFrom },
    to: { name: '', address: recipient },
    messageId: `<${id}@${new URL(config.publicUrl).hostname}>`,
  });

  let acceptedAt = new Date(0);
  const lastAcceptedAt = (): Date => acceptedAt;

  if (config.smtpUrl) {
    const relay = createTransport(relayOptions(config.smtpUrl));
    return {
      send: async (envelope, message) => {
        await relay.sendMail(compose(envelope, message)).catch((failure: SmtpFailure) => {
          throw new RelayError(failure);
        });
        acceptedAt = storage.clock();
      },
      lastAcceptedAt,
      close: async () => relay.close(),
    };
  }

  return {
    send: async (envelope, message) => {
      const path = await saveMail(config.dataDir, envelope.id, compose(envelope, message));
      storage.log.info({ path }, 'Saved a message, since SMTP_URL is not set');
      if (process.stdout.isTTY && message.linkOrCode) {
        console.log(`Mail to ${envelope.recipient}: ${message.linkOrCode}`);
      }
    },
    lastAcceptedAt,
    close: async () => {},
  };
}
