import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createKeys } from '../../src/auth/keys';
import { backup } from '../../src/commands/backup';
import { changeSecret } from '../../src/commands/change-secret';
import { restore } from '../../src/commands/restore';
import { secretFile } from '../../src/lib/secret';
import { provenReader, signIn, stallRelay, statusOfMe } from '../support/account-helpers';
import { apiClient, succeeded } from '../support/client';
import { freshData } from '../support/fresh-data';
import { type Newsroom, openNewsroom } from '../support/newsroom';

vi.spyOn(console, 'log').mockImplementation(() => {});

const SECRET = 'the secret that the operator chose';
const OTHER_SECRET = 'another secret, of enough characters';

async function serve(settings: Record<string, string>) {
  const newsroom = await openNewsroom(settings);
  onTestFinished(newsroom.close);
  return newsroom;
}

/** Runs `backup` as from a shell that lacks AUTH_SECRET. */
async function backUp({ environment: { DATA_DIR } }: Newsroom) {
  const file = join(DATA_DIR, 'copy');
  await backup({ DATA_DIR }, file);
  const text = gunzipSync(readFileSync(file)).toString();
  const [header, ...tables] = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const rowsIn = (name: string) =>
    tables.filter(({ table }) => table === name).flatMap(({ rows }) => rows);
  return { file, text, header, rowsIn };
}

test('a backup neither holds AUTH_SECRET nor makes up a secret, and restores under the real one', async () => {
  const source = await serve({ DATABASE_URL: '', AUTH_SECRET: SECRET });
  const reader = await provenReader(source);
  expect((await backUp(source)).text).not.toContain(SECRET);
  await source.stop();
  const { file, header } = await backUp(source);
  expect(header).not.toHaveProperty('secret');
  expect(existsSync(secretFile(source.environment.DATA_DIR))).toBe(false);

  // A server has started on the target and recorded a secret, but stored nothing else.
  const copy = await serve({ AUTH_SECRET: OTHER_SECRET });
  await copy.stop();
  await expect(restore(copy.environment, file)).rejects.toThrow('sign everyone out');
  await restore({ ...copy.environment, AUTH_SECRET: SECRET }, file);
  await copy.restart({ AUTH_SECRET: SECRET });
  expect(await statusOfMe(copy.withSession(reader))).toBe(200);

  // Losing the secret must not lose the data.
  const bare: Record<string, string> = { ...(await freshData()), AUTH_SECRET: '' };
  onTestFinished(() => rmSync(bare.DATA_DIR, { recursive: true }));
  await restore(bare, file);
  expect(existsSync(secretFile(bare.DATA_DIR))).toBe(false);
});

test('a backup opens no account, even with the generated secret that it holds', async () => {
  const newsroom = await serve({ DATABASE_URL: '', AUTH_SECRET: '' });
  const reader = await provenReader(newsroom);
  const relay = stallRelay(newsroom);
  await succeeded(reader.put('/settings', { newsletter: true }));
  await succeeded(newsroom.guest.post('/auth/email-link', { email: reader.user.email }));
  const { text, header, rowsIn } = await backUp(newsroom).finally(relay.release);

  expect(text).not.toContain(reader.token.split('.')[0]);
  expect(['outbox', 'sign_in_codes', 'newsletter_codes'].flatMap(rowsIn)).toEqual([]);
  const rows = ['sessions', 'verifications'].flatMap(rowsIn);
  expect(rows).toHaveLength(2);
  for (const token of rows.flatMap(Object.values).map(String)) {
    const signed = createKeys(header.secret).sign('session', token);
    expect(await statusOfMe(apiClient(newsroom.url, signed))).toBe(401);
    expect((await newsroom.guest.post('/auth/email-link/verify', { token })).status).toBe(422);
  }
});

test('a missing, empty or wrong secret file stops the server until it is put back', async () => {
  const newsroom = await serve({ DATABASE_URL: '', AUTH_SECRET: '' });
  const reader = await provenReader(newsroom);
  const file = secretFile(newsroom.environment.DATA_DIR);
  const secret = readFileSync(file, 'utf8');

  writeFileSync(file, OTHER_SECRET);
  await expect(newsroom.restart()).rejects.toThrow("does not hold this database's secret");
  writeFileSync(file, '\n');
  await expect(newsroom.restart()).rejects.toThrow(/missing or empty[^]+change-secret/);
  writeFileSync(file, `${secret}\n`);
  await newsroom.restart();
  expect(await statusOfMe(reader)).toBe(200);

  // A database from 0.1.0 has accounts and no fingerprint.
  await newsroom.services.storage.db.execute(sql`delete from secret_fingerprint`);
  rmSync(file);
  await expect(newsroom.restart()).rejects.toThrow('missing or empty');
  expect(existsSync(file)).toBe(false);
});

test('another AUTH_SECRET is refused until change-secret, which ends sessions and keeps passwords', async () => {
  const newsroom = await serve({ AUTH_SECRET: SECRET });
  const reader = await newsroom.reader();
  await expect(newsroom.restart({ AUTH_SECRET: OTHER_SECRET })).rejects.toThrow(
    /^AUTH_SECRET does not[^]+change-secret/,
  );
  await changeSecret(newsroom.environment);
  await newsroom.restart();
  expect(await statusOfMe(reader)).toBe(401);
  await succeeded(signIn(newsroom, reader.user.email));
});
