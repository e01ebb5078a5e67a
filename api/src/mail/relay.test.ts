import { once } from 'node:events';

import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../../test/support/free-port';
import { relayOptions } from './relay';

/** A relay on loopback that notes each login. Its certificate is smtp-server's self-signed one. */
async function openRelay(options: object) {
  const logins: string[][] = [];
  const relay = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      logins.push([username!, password!]);
      done(null, { user: username });
    },
    ...options,
  });
  relay.on('error', () => {});
  const port = await freePort();
  await once(relay.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => relay.close());
  return { port, logins };
}

const connect = (options) => createTransport(options).verify();

test('credentials may hold characters that a URL escapes', async () => {
  const { port, logins } = await openRelay({ disabledCommands: ['STARTTLS'] });
  await connect(relayOptions(`smtp://news%40example.org:p%2Fw:100%@127.0.0.1:${port}`));
  expect(logins).toEqual([['news@example.org', 'p/w:100%']]);
});

test.each([
  ['smtp', false],
  ['smtps', true],
])('%s refuses an untrusted certificate, whatever the address asks for', async (scheme, secure) => {
  const { port, logins } = await openRelay({ secure });
  const url = `${scheme}://user:secret@127.0.0.1:${port}?tls.rejectUnauthorized=false`;
  await expect(connect(relayOptions(url))).rejects.toThrow(/certificate/);
  expect(logins).toEqual([]);
});

test('credentials for another machine are never sent in clear', async () => {
  const { port, logins } = await openRelay({ disabledCommands: ['STARTTLS'] });
  const forRemoteRelay = relayOptions('smtp://user:secret@relay.example.org:587');
  await expect(connect({ ...forRemoteRelay, host: '127.0.0.1', port })).rejects.toThrow(/STARTTLS/);
  expect(logins).toEqual([]);
});
