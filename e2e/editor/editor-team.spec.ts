import { DAY_MS } from '@opinion-spectrum/contract';

import { SECOND_EDITOR_EMAIL, succeeded } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';
import { fromNow } from '../../api/test/support/topic-helpers';
import { button, confirmIn, field } from '../support/accounts';
import { draftIn, expectSaved, row, topicIn } from '../support/editor';
import { expect, test } from '../support/fixtures';

async function scheduledWithColleague(newsroom: Newsroom) {
  const draft = await draftIn(newsroom);
  const publishAt = fromNow(newsroom, DAY_MS);
  await succeeded(draft.editor.post(`${draft.path}/schedule`, { publishAt }));
  return { ...draft, colleague: await newsroom.signInByLink(SECOND_EDITOR_EMAIL) };
}

test("two editors' changes to different fields both stay, the date among them", async ({
  page,
  newsroom,
}) => {
  const { colleague, open, path, stored, topic } = await scheduledWithColleague(newsroom);
  await open(page);
  await field(page, 'Fact 4').fill('My fact.');
  await succeeded(
    colleague.put(path, { ...topic, title: 'Their title', facts: topic.facts.slice(1) }),
  );
  await succeeded(colleague.post(`${path}/schedule`, { publishAt: '2060-01-01T09:00:00Z' }));

  await button(page, 'Save changes').click();
  await expectSaved(page);
  await expect(field(page, 'Title')).toHaveValue('Their title');
  await expect(field(page, 'Fact 3')).toHaveValue('My fact.');
  await expect(field(page, 'Date and time')).toHaveValue('2060-01-01T09:00');
  expect(await stored()).toMatchObject({
    title: 'Their title',
    publishAt: '2060-01-01T09:00:00.000Z',
    facts: [{}, {}, { text: 'My fact.' }],
  });
});

test('each field that both changed is asked about by itself', async ({ page, newsroom }) => {
  const { colleague, open, path, stored, topic } = await scheduledWithColleague(newsroom);
  await open(page);
  await field(page, 'Title').fill('My title');
  await field(page, 'Date and time').fill('2060-02-02T09:00');
  const edit = { ...topic, title: 'Their title' };
  await succeeded(colleague.post(`${path}/schedule`, { edit, publishAt: '2060-01-01T09:00:00Z' }));

  await button(page, 'Save changes').click();
  await button(page, 'Use their version').dblclick();
  await expect(page.getByRole('dialog')).toContainText(
    /Date and timeYours: .*Feb 2.*Theirs: .*Jan 1/,
  );
  await confirmIn(page, 'Changed elsewhere', 'Save my version');
  await expectSaved(page);
  expect(await stored()).toMatchObject({
    title: 'Their title',
    publishAt: '2060-02-02T09:00:00.000Z',
  });
});

test('a topic that a colleague withdraws stays with its author, who is told', async ({
  page,
  newsroom,
}) => {
  const { colleague, open, path } = await scheduledWithColleague(newsroom);
  await open(page);
  await field(page, 'Title').fill('Still mine');
  await succeeded(colleague.post(`${path}/withdraw`));
  await button(page, 'Save changes').click();
  await expect(page.getByText('This topic was withdrawn while you were editing.')).toBeVisible();
  await expectSaved(page);
  await button(page, 'Back').click();
  await expect(row(page, 'Still mine')).toContainText('Draft');
});

test('"Save draft" asks first if the topic has just gone live', async ({ page, newsroom }) => {
  const { editor, open, path, stored, topic } = await draftIn(newsroom);
  await open(page);
  await field(page, 'Title').fill('Half a thought');
  await succeeded(editor.post(`${path}/publish`));
  await button(page, 'Save draft').click();
  await confirmIn(page, 'This topic is now live', 'Close');
  expect((await stored()).title).toBe(topic.title);

  await button(page, 'Save draft').click();
  await confirmIn(page, 'This topic is now live', 'Save to the live topic');
  await expectSaved(page);
  expect((await stored()).title).toBe('Half a thought');
});

test("a withdrawn topic's date can be corrected", async ({ page, newsroom }) => {
  const archived = await newsroom.publish({ publishAt: '2020-02-03T09:00:00Z' });
  const { editor, open, path, stored } = await topicIn(newsroom, archived);
  await succeeded(editor.post(`${path}/withdraw`));
  await open(page);
  await field(page, 'Date and time').fill('2020-03-02T09:00');
  await expect(page.getByText('Unsaved, but kept')).toBeVisible();
  await button(page, 'Save draft').click();
  await expectSaved(page);
  expect((await stored()).publishAt).toBe('2020-03-02T09:00:00.000Z');
});

test('new text with a past time saves neither', async ({ page, newsroom }) => {
  const { open, stored } = await scheduledWithColleague(newsroom);
  const before = await stored();
  await open(page);
  await field(page, 'Title').fill('New text');
  await field(page, 'Date and time').fill('2020-01-01T09:00');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Choose a time in the future.')).toBeVisible();
  expect(await stored()).toEqual(before);
});
