import { DAY_MS } from '@opinion-spectrum/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { version } from '../../../package.json';
import { codeIn, signIn } from '../support/account-helpers';
import { succeeded } from '../support/client';
import { react } from '../support/crowd';
import { frozenCopies, thaw } from '../support/frozen';
import { miscounts } from '../support/recount';

vi.spyOn(console, 'log').mockImplementation(() => {});

const copies = frozenCopies();

test('the current release has a frozen copy', () => {
  expect(copies.map(({ release }) => release)).toContain(version);
});

describe.for(copies)('data of release $release', (copy) => {
  const { sessions, answers, topics } = copy.record;

  test.for(['data folder', 'backup'] as const)('opens whole from its %s', async (from) => {
    const newsroom = await thaw(copy, from);
    onTestFinished(newsroom.close);
    const [reader, editor, undecided] = ['reader', 'editor', 'undecided'].map((name) =>
      newsroom.withSession(sessions[name]),
    );

    // A later release may add to an answer, and never take from it.
    for (const { who, path, body } of answers) {
      const answer = await succeeded(newsroom.withSession(sessions[who]).get(path));
      expect(answer, path).toMatchObject(body);
    }
    await succeeded(signIn(newsroom, reader.user.email));

    const code = codeIn(await newsroom.mailbox.next(undecided.user.email));
    await succeeded(undecided.post('/newsletter/confirm', { code }));

    const { tally } = await succeeded(react(undecided, topics.debated.opinions[0], 'disagree'));
    expect(tally.total).toBe(11);
    await succeeded(reader.delete('/me'));
    expect(await miscounts(newsroom.services.storage.db)).toEqual([]);

    await newsroom.advance(DAY_MS);
    expect(await succeeded(editor.get(`/topics/${topics.scheduled.id}`))).toMatchObject({
      state: 'published',
    });
    expect((await newsroom.mailbox.next(undecided.user.email)).subject).toBe(
      topics.scheduled.title,
    );
  });
});
