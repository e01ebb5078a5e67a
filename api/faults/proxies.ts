import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { freePort } from '../test/support/free-port';
import { scratchFolder } from '../test/support/fresh-data';

export function selfSignedIn(folder: string) {
  const [key, certificate] = ['server.key', 'server.crt'].map((name) => join(folder, name));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1,DNS:localhost';
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', certificate], {
    stdio: 'pipe',
  });
  return { key, certificate };
}

/** A folder that a program can still read after it gives up root. */
function sharedFolder() {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function runUntilTestEnds(program: string, args: string[], port: number) {
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const child = spawn(program, args, { env, stdio: 'inherit' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  await expect.poll(() => once(connect(port, '127.0.0.1').end().resume(), 'connect')).toEqual([]);
}

/** PgBouncer with its stock settings. Gives the address to use in place of the database's. */
export async function startPgBouncer(databaseUrl: string, mode: 'session' | 'transaction') {
  const [folder, port, url] = [sharedFolder(), await freePort(), new URL(databaseUrl)];
  const [settings, users] = ['pgbouncer.ini', 'users.txt'].map((name) => join(folder, name));
  writeFileSync(users, `"${url.username}" ""\n`);
  writeFileSync(
    settings,
    `[databases]
    * = host=127.0.0.1 port=${url.port}
    [pgbouncer]
    listen_addr = 127.0.0.1
    listen_port = ${port}
    unix_socket_dir =
    auth_type = trust
    auth_file = ${users}
    pool_mode = ${mode}\n`,
  );
  const notAsRoot = process.getuid?.() === 0 ? ['--user', 'nobody'] : [];
  await runUntilTestEnds('pgbouncer', ['--quiet', ...notAsRoot, settings], port);
  url.port = String(port);
  return url.href;
}

/** nginx with the file that we ship, moved to loopback. `change` stands for an operator's edit. */
export async function startNginx(serverPort: string, change = (site: string) => site) {
  const [folder, port] = [sharedFolder(), await freePort()];
  const { key, certificate } = selfSignedIn(folder);
  const site = change(readFileSync('hosting/nginx.conf', 'utf8'))
    .replace(':3000', `:${serverPort}`)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\S+fullchain.pem/, certificate)
    .replace(/\S+privkey.pem/, key);
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${join(folder, name)};`)
    .join('\n');
  const settings = join(folder, 'nginx.conf');
  writeFileSync(
    settings,
    `daemon off; pid ${join(folder, 'pid')}; events {} http { ${temporaryPaths}\n${site} }`,
  );
  await runUntilTestEnds('nginx', ['-e', 'stderr', '-c', settings], port);
  return { url: `https://127.0.0.1:${port}`, certificate: readFileSync(certificate) };
}
