import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { HOUR_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { backupsFolder, dailyBackupFile } from '../../src/storage/backup/daily-backups';
import { succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom({}, { dailyBackups: true });
const editor = await newsroom.editor();
const problems = async () => (await succeeded(editor.get('/editor/status'))).problems;
const execute = (statement: string) => newsroom.services.storage.db.execute(statement);

test('a sound newsroom has no problem, even for an editor who goes around the proxy', async () => {
  const headers = { authorization: `Bearer ${editor.token}` };
  const answer = await fetch(`${newsroom.url}/api/v1/editor/status`, { headers });
  expect(await answer.json()).toEqual({ problems: [] });
});

test('a failing feed is named, in the log too', async () => {
  await execute(`insert into sources (url, title, last_error, due_at)
    values ('http://127.0.0.1/feed', 'Harbour Post', 'The site answered 404.', now() + interval '1 year')`);
  const message = '1 feed is failing. Harbour Post: The site answered 404.';
  expect(await problems()).toEqual([{ kind: 'feeds', message }]);
  await newsroom.runJobs();
  expect(newsroom.logLines.join()).toContain(message);
  await execute('delete from sources');
});

test.skipIf(process.env.TEST_POSTGRES_URL)('a backup that failed or is old is named', async () => {
  const { dataDir } = newsroom.services.config;
  const folder = backupsFolder(dataDir);
  rmSync(folder, { recursive: true, force: true });
  writeFileSync(folder, '');
  await newsroom.advance(HOUR_MS);
  expect(await problems()).toEqual([
    { kind: 'backup', message: 'The last backup failed: file already exists.' },
  ]);

  rmSync(folder);
  await newsroom.advance(HOUR_MS);
  expect(await problems()).toEqual([]);

  await newsroom.stopJobs();
  rmSync(folder, { recursive: true });
  mkdirSync(folder);
  writeFileSync(dailyBackupFile(dataDir, '2020-01-31'), '');
  expect(await problems()).toEqual([
    { kind: 'backup', message: 'The last backup is from 2020-01-31.' },
  ]);
  rmSync(folder, { recursive: true });
});

test('mail that has long waited for a sender is named', async () => {
  await newsroom.stopJobs();
  await execute(`insert into outbox (kind, recipient, content, due_at, expires_at)
    values ('review', 'a@example.org', '', now() - interval '1 hour', now() + interval '1 day')`);
  expect(await problems()).toEqual([
    { kind: 'mail', message: '1 email is late: sending cannot keep up.' },
  ]);
});
