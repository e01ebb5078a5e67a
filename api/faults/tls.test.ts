import { appendFileSync, chmodSync, chownSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { succeeded } from '../test/support/client';
import { openMailbox } from '../test/support/mailbox';
import { selfSignedIn } from './proxies';
import { prepareSite } from './server-process';

test('TLS to the database is verified, whatever the address asks for', async () => {
  const { cluster, settings, recount } = await prepareSite('postgres');
  const { key, certificate } = selfSignedIn(cluster.folder);
  const { uid, gid } = statSync(cluster.folder);
  chownSync(key, uid, gid);
  chmodSync(key, 0o600);
  appendFileSync(join(cluster.folder, 'postgresql.conf'), 'ssl = on\n');
  cluster.halt();
  cluster.start();

  for (const lax of [
    'sslmode=require',
    'sslmode=no-verify',
    'ssl=true',
    'uselibpqcompat=true&sslmode=prefer',
  ]) {
    settings.DATABASE_URL = `${cluster.url}?${lax}`;
    await expect(recount()).rejects.toThrow(
      /DATABASE_URL: cannot connect: self-signed certificate/,
    );
  }
  settings.DATABASE_URL = `${cluster.url}?sslmode=require&sslrootcert=${certificate}`;
  expect(await recount()).toEqual([]);
});

test.for(['smtp', 'smtps'])('mail goes over %s with TLS to a trusted relay', async (scheme) => {
  const site = await prepareSite('embedded');
  const { key, certificate } = selfSignedIn(site.settings.DATA_DIR);
  const logins: object[] = [];
  const relay = await openMailbox({
    secure: scheme === 'smtps',
    key: readFileSync(key),
    cert: readFileSync(certificate),
    disabledCommands: [],
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      done(null, { user: username });
    },
  });
  onTestFinished(relay.close);

  const instance = await site.startInstance({
    SMTP_URL: relay.url.replace('smtp://', `${scheme}://news:secret@`),
    NODE_EXTRA_CA_CERTS: certificate,
  });
  await succeeded(instance.guest.post('/auth/email-link', { email: 'reader@example.org' }));
  expect((await relay.next('reader@example.org')).text).toContain('/sign-in/verify?token=');
  expect(logins).toEqual([{ username: 'news', password: 'secret', secure: true }]);
});
