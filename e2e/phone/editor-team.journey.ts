import { succeeded } from '../../api/test/support/client';
import { openDraft } from './editor-steps';
import { expect, test } from './fixtures';
import { field } from './steps';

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
