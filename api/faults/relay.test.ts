import { expect, onTestFinished, test } from 'vitest';

import { apiClient, succeeded } from '../test/support/client';
import { openMailbox } from '../test/support/mailbox';
import { prepareSite } from './server-process';

test.for([
  ['onMailFrom', 553, 'The sender is not verified'],
  ['onRcptTo', 550, 'No such mailbox'],
  ['onConnect', 421, 'Too many connections'],
] as const)(
  "the relay's reason reaches the log and the editors: %s %i",
  async ([step, responseCode, words]) => {
    const site = await prepareSite('postgres');
    const working = await site.startInstance();
    const { token } = await working.editor();
    await working.signal('SIGTERM');

    const refusal = Object.assign(new Error(`${words}: reader@example.org`), { responseCode });
    const relay = await openMailbox({ [step]: (...args) => args.at(-1)(refusal) });
    onTestFinished(relay.close);
    const instance = await site.startInstance({ SMTP_URL: relay.url });
    await succeeded(instance.guest.post('/auth/email-link', { email: 'reader@example.org' }));

    const reason = `the relay answered “${responseCode} ${words}: [address]”`;
    await expect
      .poll(() => succeeded(apiClient(instance.url, token).get('/editor/status')))
      .toEqual({ problems: [{ kind: 'mail', message: `1 email is stuck: ${reason}.` }] });
    await expect.poll(instance.log).toContain(reason);
    expect(instance.log()).not.toContain('@example.org');
  },
);
