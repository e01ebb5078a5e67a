import { succeeded } from '../../api/test/support/client';
import { openDraft, toggleSlot } from './editor-steps';
import { expect, test } from './fixtures';
import { field, heading } from './steps';

test('a save merges changes made elsewhere, and asks its questions in turn', async ({
  phone,
  newsroom,
}) => {
  const { editor, path, stored, topic } = await openDraft(phone, newsroom);
  await field(phone, 'Title').fill('My title');
  await field(phone, 'Opinion 1 link').fill('https://example.org/another');
  await succeeded(editor.put(path, { ...topic, title: 'Their title', summary: 'Their summary.' }));

  await phone.button('Save draft').tap();
  await phone.button('Save my version').tap();
  await phone.wait(500);
  await phone.button('New article: clear old bullets').tap();
  await expect(phone.getByText('All changes saved')).toBeVisible();
  await expect(field(phone, 'Summary')).toHaveValue('Their summary.');
  expect(await stored()).toMatchObject({
    title: 'My title',
    summary: 'Their summary.',
    opinions: [{ bullets: ['', '', ''] }, {}, {}, {}],
  });
});

test('a save asks first if the topic has gone live, and if it would discard reactions', async ({
  phone,
  newsroom,
}) => {
  const { editor, path, stored, topic } = await openDraft(phone, newsroom);
  await field(phone, 'Title').fill('Half a thought');
  await succeeded(editor.post(`${path}/publish`));
  await phone.button('Save draft').tap();
  await expect(heading(phone, 'This topic is now live')).toBeVisible();
  await phone.button('Save to the live topic').tap();
  await expect(phone.getByText('All changes saved')).toBeVisible();
  expect((await stored()).title).toBe('Half a thought');

  // Only a withdrawn topic with a spare opinion can lose one in the form.
  const reader = await newsroom.reader();
  await succeeded(reader.put(`/opinions/${topic.opinions[0].id}/reaction`, { choice: 'disagree' }));
  const reactions = async () => (await succeeded(reader.get('/me/reactions'))).reactions;
  const withdrawn = await succeeded(editor.post(`${path}/withdraw`));
  const spare = { ...topic.opinions[0], id: null, url: 'https://example.org/spare' };
  await succeeded(editor.put(path, { ...withdrawn, opinions: [...withdrawn.opinions, spare] }));
  await phone.launch(`/editor/${topic.id}`);
  await toggleSlot(phone, 1);
  await phone.button('Remove opinion 1').tap();
  await phone.button('Remove').tap();
  await phone.button('Save draft').tap();
  await phone.button('It was only a typo').tap();
  await phone.wait(500);
  await expect(heading(phone, 'Readers have reacted')).toBeVisible();
  expect((await stored()).opinions).toHaveLength(5);
  await phone.button('Discard its reactions').tap();
  await expect(phone.getByText('All changes saved')).toBeVisible();
  await succeeded(editor.post(`${path}/publish`));
  expect(await reactions()).toEqual([]);
});
