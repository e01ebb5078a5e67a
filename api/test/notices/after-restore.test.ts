import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR_MS, MINUTE_MS } from '@opinion-spectrum/contract';
import { expect, onTestFinished, test, vi } from 'vitest';

import { backup } from '../../src/commands/backup';
import { restore } from '../../src/commands/restore';
import { recipientsOf, stallRelay, subscriber } from '../support/account-helpers';
import { succeeded } from '../support/client';
import { validDraft } from '../support/drafts';
import { freshData } from '../support/fresh-data';
import { openNewsroom } from '../support/newsroom';
import { fromNow } from '../support/topic-helpers';

vi.spyOn(console, 'log').mockImplementation(() => {});

const AUTH_SECRET = 'a secret that both of these servers share';

const OUR_COMMANDS = { name: 'our commands', settings: { DATABASE_URL: '' }, backup, restore };
const PG_DUMP = {
  name: 'pg_dump',
  settings: {},
  backup: ({ DATABASE_URL }: any, file) =>
    execFileSync('pg_dump', ['-Fc', '-f', file, DATABASE_URL]),
  restore: ({ DATABASE_URL }: any, file) => execFileSync('pg_restore', ['-d', DATABASE_URL, file]),
};
const ways = process.env.TEST_POSTGRES_URL ? [OUR_COMMANDS, PG_DUMP] : [OUR_COMMANDS];

test.for(ways)('a restore with $name announces only what falls due after it', async (way) => {
  const source = await openNewsroom({ ...way.settings, AUTH_SECRET });
  onTestFinished(source.close);
  const [reader, editor] = [await subscriber(source), await source.editor()];
  await succeeded(reader.put('/settings', { notifyDaily: true }));
  for (const [title, hours] of Object.entries({ Earlier: 1, Later: 2 })) {
    const { id } = await succeeded(editor.post('/editor/topics', validDraft({ title })));
    const publishAt = fromNow(source, hours * HOUR_MS);
    await succeeded(editor.post(`/editor/topics/${id}/schedule`, { publishAt }));
  }
  const relay = stallRelay(source);
  await source.publish({ title: 'Being sent' });
  await expect.poll(() => relay.held).toHaveLength(1);
  await succeeded(reader.post('/me/notices/collect'));

  const file = join(source.environment.DATA_DIR, 'copy');
  await way.backup(source.environment, file);
  relay.release();
  await source.advance(HOUR_MS);
  expect(recipientsOf(source, 'Earlier')).toEqual([reader.user.email]);

  const target = { ...(await freshData({ migrated: false })), AUTH_SECRET };
  onTestFinished(() => rmSync(target.DATA_DIR, { recursive: true }));
  await way.restore(target, file, source.now());
  const copy = await openNewsroom(target, { startAt: source.now() });
  onTestFinished(copy.close);
  await copy.advance(MINUTE_MS);
  expect([...recipientsOf(copy, 'Being sent'), ...recipientsOf(copy, 'Earlier')]).toEqual([]);
  expect((await succeeded(copy.guest.get('/topics'))).topics[0].title).toBe('Earlier');

  await copy.advance(HOUR_MS);
  expect(recipientsOf(copy, 'Later')).toEqual([reader.user.email]);
  const { notices } = await succeeded(copy.withSession(reader).post('/me/notices/collect'));
  expect(notices).toMatchObject([{ body: 'Later' }]);
});
