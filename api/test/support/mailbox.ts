import { EventEmitter, once } from 'node:events';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { freePort } from './free-port';

export type ReceivedMail = ParsedMail & { recipient: string };

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox(options: SMTPServerOptions = {}) {
  const port = await freePort();
  const messages: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const behaviour = {
    /** Runs before each message is accepted: wait in it to stall the relay, throw to refuse. */
    beforeAccepting: async (_message: ReceivedMail) => {},
  };

  const relay = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    onData(stream, session, done) {
      simpleParser(stream)
        .then(async (mail) => {
          const message = { ...mail, recipient: session.envelope.rcptTo[0]!.address };
          await behaviour.beforeAccepting(message);
          messages.push(message);
          arrivals.emit('message');
        })
        .then(() => done(), done);
    },
  });
  // A killed server resets its connections.
  relay.on('error', () => {});
  await once(relay.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    behaviour,
    /** Waits for the next message to this address that has not been taken yet. */
    async next(recipient: string): Promise<ReceivedMail> {
      for (;;) {
        const message = messages.find((each) => each.recipient === recipient && !taken.has(each));
        if (message) {
          taken.add(message);
          return message;
        }
        await once(arrivals, 'message', { signal: AbortSignal.timeout(30_000) });
      }
    },
    close: () => new Promise<void>((resolve) => relay.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
