import { execFileSync } from 'node:child_process';
import { appendFileSync, chmodSync, chownSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { prepareSite } from './server-process';

test('TLS to the database is verified, whatever the address asks for', async () => {
  const { cluster, settings, recount } = await prepareSite('postgres');
  const [key, certificate] = ['server.key', 'server.crt'].map((name) => join(cluster.folder, name));
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1,DNS:localhost';
  execFileSync('openssl', [...selfSigned.split(' '), '-keyout', key, '-out', certificate], {
    stdio: 'pipe',
  });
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
