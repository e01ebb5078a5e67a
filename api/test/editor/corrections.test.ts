import { DAY_MS } from '@opinion-spectrum/contract';
import { expect, test } from 'vitest';

import { EDITOR_EMAIL, SECOND_EDITOR_EMAIL, succeeded } from '../support/client';
import { sharedNewsroom } from '../support/shared-newsroom';
import { withSlot } from '../support/topic-helpers';

const newsroom = await sharedNewsroom();
const author = await newsroom.editor();
const save = (topic, editor = author) => succeeded(editor.put(`/editor/topics/${topic.id}`, topic));

test('notes add up with their dates, and the same note or none changes nothing', async () => {
  const published = await newsroom.publish();
  const first = await save({ ...published, correction: 'The vote is in May.' });
  await newsroom.advance(DAY_MS);
  const cleared = await save({
    ...(await save({ ...first, title: 'Reworded' })),
    correction: null,
  });
  expect(cleared).toMatchObject({ corrections: first.corrections, correction: first.correction });

  const edit = { ...cleared, correction: 'It costs <b>less</b>.' };
  const second = await save(edit);
  expect(await save(edit)).toEqual(second);
  expect(await succeeded(newsroom.guest.get(`/topics/${published.id}`))).toMatchObject({
    correction: edit.correction,
    correctedAt: second.updatedAt,
    corrections: [
      { text: first.correction, at: first.updatedAt },
      { text: edit.correction, at: second.updatedAt },
    ],
  });

  const rss = await (await fetch(`${newsroom.url}/rss.xml`)).text();
  expect(rss).toMatch(
    new RegExp(`${first.updatedAt}.*is in May.*${second.updatedAt}.*It costs`, 's'),
  );
  expect(rss).not.toContain('<b>less');
});

test('editors see who changed which fields and when, and no name of a deleted account', async () => {
  const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);
  const published = await newsroom.publish();
  const path = `/editor/topics/${published.id}`;
  const shortened = await save({ ...published, title: 'Another', facts: published.facts.slice(1) });
  const swapped = withSlot(withSlot(await save(shortened), 0, { position: 2 }), 1, { position: 1 });
  const moved = await save({ ...swapped, correction: 'Two were swapped.' }, colleague);
  expect((await author.put(path, { ...moved, title: '' })).status).toBe(422);
  await succeeded(author.post(`${path}/withdraw`));

  const history = async () => (await succeeded(author.get(`${path}/history`))).changes;
  expect(await history()).toMatchObject([
    { editor: EDITOR_EMAIL, state: 'draft', fields: [] },
    {
      editor: SECOND_EDITOR_EMAIL,
      at: moved.updatedAt,
      fields: ['correction', 'opinions.0.position', 'opinions.1.position'],
    },
    { editor: EDITOR_EMAIL, at: shortened.updatedAt, fields: ['title', 'facts'], state: null },
    { editor: EDITOR_EMAIL, state: 'published' },
  ]);
  await succeeded(colleague.delete('/me'));
  expect((await history())[1].editor).toBeNull();
});
