import { SECOND_EDITOR_EMAIL, succeeded } from '../../api/test/support/client';
import { validDraft } from '../../api/test/support/drafts';
import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, field, openAs } from '../support/accounts';
import {
  draftIn,
  expectSaved,
  openSlot,
  position,
  publishNow,
  row,
  slot,
  topicIn,
  typeDraft,
} from '../support/editor';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';

test('check 2: a topic that an editor publishes is first in the carousel', async ({
  page,
  newsroom,
}) => {
  await newsroom.publish({ title: 'An earlier debate' });
  const draft = validDraft({ title: 'Should the city close Main Street to cars?' });
  await openAs(page, await newsroom.editor(), '/editor');
  await button(page, 'New topic').click();
  await typeDraft(page, draft);
  await publishNow(page);
  await expect(row(page, draft.title)).toContainText('Published');

  const { topics } = await succeeded(newsroom.guest.get('/topics'));
  expect(topics).toMatchObject([draft, { title: 'An earlier debate' }]);

  await page.evaluate(() => localStorage.clear());
  await openApp(page);
  await expect(page.getByRole('heading', { name: draft.title })).toBeInViewport();
});

test('check 3: two opinions at position 2 block publishing, with an error on the slot', async ({
  page,
  newsroom,
}) => {
  const { open, stored } = await draftIn(newsroom);
  await open(page);
  await position(page, 3, 2).click();
  await button(page, 'Publish').click();

  const error = slot(page, 3).getByRole('alert');
  await expect(error).toHaveText('Position 2 is already used by opinion 2.');
  await expect(error).toBeInViewport();
  expect(await stored()).toMatchObject({ state: 'draft' });
  await expectAccessible(page);

  await position(page, 2, 3).click();
  await expect(error).toBeHidden();
});

test('bad links and lengths are named at their fields, and untidy input is tidied', async ({
  page,
  newsroom,
}) => {
  const { open, stored, topic } = await draftIn(newsroom);
  await open(page);
  await field(page, 'Opinion 1 bullet 1').fill('👩‍👩‍👧'.repeat(201));
  await button(page, 'Save draft').click();
  await expect(slot(page, 1).getByText('201/200')).toBeVisible();
  await expect(slot(page, 1).getByRole('alert')).toHaveText('Use at most 200 characters.');
  await field(page, 'Opinion 1 bullet 1').fill('👩‍👩‍👧'.repeat(200));

  await field(page, 'Opinion 2 link').fill('http://example.org/plain');
  await field(page, 'Opinion 3 link').fill('javascript:void(0)');
  await field(page, 'Opinion 4 link').fill(topic.opinions[0].url);
  await button(page, 'Publish').click();
  await expect(slot(page, 2).getByRole('alert')).toHaveText('Use an https:// link, not http:');
  await expect(slot(page, 3).getByRole('alert')).toContainText('not javascript:');
  await expect(slot(page, 4).getByRole('alert')).toHaveText('This is the same link as opinion 1.');
  await expect(field(page, 'Opinion 2 link')).toBeFocused();
  await expect(slot(page, 2).getByRole('alert')).toBeInViewport();

  for (const number of [2, 3, 4]) {
    await field(page, `Opinion ${number} link`).fill(`  HTTPS://example.org/Piece-${number} `);
  }
  await field(page, 'Title').fill('  A pasted title ');
  await publishNow(page);
  for (const number of [2, 3, 4]) {
    await confirmIn(page, `Is opinion ${number} the same article?`, 'Same article');
  }
  await expect(row(page, 'A pasted title')).toContainText('Published');
  const { title, opinions } = await stored();
  expect(title).toBe('A pasted title');
  expect(opinions[0].bullets[0]).toBe('👩‍👩‍👧'.repeat(200));
  expect(opinions[3].url).toBe('https://example.org/Piece-4');
});

test("the preview shows unsaved words in the reader's cards, and optional fields are saved", async ({
  page,
  newsroom,
}) => {
  const { open, stored } = await draftIn(newsroom);
  await open(page);
  await field(page, 'Summary').fill('A <b>newer</b> summary.');
  await field(page, 'Fact 1 source link (optional)').fill('https://example.org/record');
  await slot(page, 4).getByRole('switch').click();
  await field(page, 'Left end (optional)').fill('Keep it');
  await field(page, 'Right end (optional)').fill('Scrap it');
  await position(page, 1, 4).click();
  await position(page, 4, 1).click();
  await button(page, 'Remove fact 2').click();
  await confirmIn(page, 'Remove fact 2?', 'Remove');

  await button(page, 'Preview').click();
  const preview = page.getByRole('dialog', { name: 'Preview' });
  await expect(preview).toContainText('A <b>newer</b> summary.');
  await expect(preview).toContainText('Leans: Scrap it');
  await expect(preview.getByRole('heading', { level: 3 })).toHaveText(
    [4, 2, 3, 1].map((number) => `Headline ${number}`),
  );
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Save draft').click();
  await expectSaved(page);
  expect(await stored()).toMatchObject({
    leftLabel: 'Keep it',
    rightLabel: 'Scrap it',
    facts: [
      { sourceUrl: 'https://example.org/record' },
      { text: 'This is the third fact.' },
      { text: 'This is the fourth fact.' },
    ],
    opinions: [{ position: 4 }, {}, {}, { position: 1, paywalled: true }],
  });
});

test('a live topic is corrected with a note, never into an invalid state, and withdrawn', async ({
  page,
  newsroom,
}) => {
  const { open, topic } = await topicIn(newsroom, await newsroom.publish());
  const asReaders = () => newsroom.guest.get(`/topics/${topic.id}`);
  await open(page);
  await field(page, 'Fact 2').fill('');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Write this fact, or remove it.')).toBeInViewport();

  await field(page, 'Fact 2').fill('The vote is in March.');
  await button(page, 'Save changes').click();
  await field(page, 'Correction note').fill('We gave the wrong month.');
  await button(page, 'Save with this note').click();
  await expectSaved(page);
  expect((await asReaders()).body).toMatchObject({
    correction: 'We gave the wrong month.',
    publishAt: topic.publishAt,
  });

  await button(page, 'Withdraw').click();
  await confirmIn(page, 'Withdraw this topic?', 'Withdraw topic');
  await expect(button(page, 'Publish')).toBeVisible();
  expect((await asReaders()).status).toBe(404);

  await publishNow(page);
  await expect(row(page, topic.title)).toContainText('Published');
  expect((await asReaders()).body.publishAt).toBe(topic.publishAt);
});

test('moving or rewording an opinion keeps its reactions, and replacing it asks first', async ({
  page,
  newsroom,
}) => {
  const { open, topic, stored } = await topicIn(newsroom, await newsroom.publish());
  const reader = await newsroom.reader();
  await succeeded(reader.put(`/opinions/${topic.opinions[0].id}/reaction`, { choice: 'disagree' }));
  const reactions = async () => (await succeeded(reader.get('/me/reactions'))).reactions;

  await open(page);
  await position(page, 1, 2).click();
  await position(page, 2, 1).click();
  await field(page, 'Opinion 1 headline').fill('Reworded');
  await button(page, 'Save changes').click();
  await button(page, 'It was only a typo').click();
  await expectSaved(page);
  expect(await reactions()).toMatchObject([{ position: 2 }]);

  await field(page, 'Opinion 1 link').fill('https://example.org/mended');
  await button(page, 'Save changes').click();
  await confirmIn(page, 'Is opinion 1 the same article?', 'Close');
  expect((await stored()).opinions[0].url).toBe(topic.opinions[0].url);

  await succeeded(reader.put(`/opinions/${topic.opinions[2].id}/reaction`, { choice: 'disagree' }));
  await field(page, 'Opinion 3 link').fill('https://example.org/another');
  await button(page, 'Save changes').click();
  await confirmIn(page, 'Is opinion 1 the same article?', 'Same article: keep reactions');
  await confirmIn(page, 'Is opinion 3 the same article?', 'New article: the bullets fit');
  await button(page, 'It was only a typo').click();
  await expectSaved(page);
  expect(await reactions()).toMatchObject([{ opinionId: topic.opinions[0].id }]);
});

test("a draft's new link keeps the old article's bullets only if the editor says so", async ({
  page,
  newsroom,
}) => {
  const { open, stored } = await draftIn(newsroom);
  await open(page);
  await field(page, 'Opinion 2 link').fill('https://example.org/another');
  await field(page, 'Opinion 2 bullet 1').fill('Written for the new one.');
  await button(page, 'Save draft').click();
  await confirmIn(page, 'Is opinion 2 the same article?', 'New article: clear old bullets');
  await expectSaved(page);
  await expect(field(page, 'Opinion 2 bullet 2')).toHaveValue('');
  expect((await stored()).opinions[1].bullets).toEqual(['Written for the new one.', '', '']);
});

test('a link that replaces one never saved is asked about too', async ({ page, newsroom }) => {
  await openAs(page, await newsroom.editor(), '/editor/new');
  await openSlot(page, 1);
  await field(page, 'Opinion 1 link').fill('https://example.org/first');
  await field(page, 'Opinion 1 bullet 1').fill('Written for the first.');
  await field(page, 'Opinion 1 link').fill('https://example.org/second');
  await button(page, 'Save draft').click();
  await confirmIn(page, 'Is opinion 1 the same article?', 'New article: clear old bullets');
  await expectSaved(page);
  await expect(field(page, 'Opinion 1 bullet 1')).toHaveValue('');
});

test('Publish marks a field that is too long and an empty one together', async ({
  page,
  newsroom,
}) => {
  await (await draftIn(newsroom)).open(page);
  await field(page, 'Title').fill('x'.repeat(121));
  await field(page, 'Summary').fill(' ');
  await button(page, 'Publish').click();
  await expect(page.getByText('2 fields need attention.')).toBeVisible();
  await expect(page.getByText('Add a summary.')).toBeVisible();
});

test('the list has badges, pages and a Team switch, and deletes only private drafts', async ({
  page,
  newsroom,
}) => {
  const withdrawn = await topicIn(newsroom, await newsroom.publish({ title: 'Taken down' }));
  const { editor } = withdrawn;
  await succeeded(editor.post(`${withdrawn.path}/withdraw`, {}));
  await newsroom.publish({ title: 'Long ago', publishAt: '2020-01-01T12:00:00Z' });
  for (let made = 0; made < 19; made += 1) await draftIn(newsroom);
  const unwanted = await draftIn(newsroom, { title: 'Unwanted' });
  const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);
  await succeeded(colleague.post('/editor/topics', validDraft({ title: 'Their secret' })));
  const theirs = await succeeded(colleague.post('/editor/topics', validDraft({ title: 'Theirs' })));
  await succeeded(colleague.post(`/editor/topics/${theirs.id}/publish`, {}));

  await openAs(page, editor, '/editor');
  await expect(page.getByText('Tomorrow has no topic yet.')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(20);
  await button(page, 'Show older topics').click();
  await expect(page.getByRole('listitem')).toHaveCount(22);
  await expect(row(page, 'Taken down')).toContainText('Withdrawn');
  await expect(row(page, 'Long ago')).toContainText('Archived');
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(20);
  await expectAccessible(page);

  await button(page, 'Delete Unwanted').click();
  await confirmIn(page, 'Delete this draft?', 'Cancel');
  expect((await editor.get(unwanted.path)).status).toBe(200);
  await button(page, 'Delete Unwanted').click();
  await confirmIn(page, 'Delete this draft?', 'Delete draft');
  await expect(row(page, 'Unwanted')).toBeHidden();
  expect((await editor.get(unwanted.path)).status).toBe(404);

  await page.getByRole('switch', { name: 'Team' }).click();
  await expect(page.getByRole('listitem')).toHaveText([/Theirs/, /Taken down/, /Long ago/]);

  await page.goto(`/editor/${unwanted.topic.id}`);
  await expect(page.getByText('No such topic')).toBeVisible();
});

test('a reader is kept out of every editor screen', async ({ page, newsroom }) => {
  const reader = await newsroom.reader();
  for (const path of ['/editor', '/editor/new', '/editor/sources']) {
    await openAs(page, reader, path);
    await expect(page.getByText('For editors only')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
});
