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

test('a restore announces nothing that fell due before it, and all that falls due later', async () => {
  const source = await openNewsroom({ DATABASE_URL: '', AUTH_SECRET });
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
  await backup(source.environment, file);
  relay.release();
  await source.advance(HOUR_MS);
  expect(recipientsOf(source, 'Earlier')).toEqual([reader.user.email]);

  const target = { ...(await freshData({ migrated: false })), AUTH_SECRET };
  onTestFinished(() => rmSync(target.DATA_DIR, { recursive: true }));
  await restore(target, file, source.now());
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
