import type { Page } from '@playwright/test';

import {
  EDITOR_EMAIL,
  PASSWORD,
  SECOND_EDITOR_EMAIL,
  succeeded,
} from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, enterPassword, field, openAs, tab } from '../support/accounts';
import { draftIn, expectSaved, openSlot, publishNow, row } from '../support/editor';
import { expect, test } from '../support/fixtures';

// A request made just as the service worker takes over the page can slip past `page.route`.
test.use({ serviceWorkers: 'block' });

const SAVES = /\/api\/v1\/editor\/topics/;

/** Lets the next save reach the server, and holds its answer until told to pass or lose it. */
async function holdNextAnswer(page: Page) {
  let arrive: () => void;
  let release: (fate: 'pass' | 'lose') => void;
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const released = new Promise((resolve) => (release = resolve));
  let isUsed = false;
  await page.route(SAVES, async (route) => {
    if (isUsed || route.request().method() === 'GET') return route.fallback();
    isUsed = true;
    const response = await route.fetch();
    arrive();
    await ((await released) === 'pass' ? route.fulfill({ response }) : route.abort());
  });
  return { arrived, release: release! };
}

async function cutOff(page: Page) {
  const refuse = (route) => route.abort();
  await page.route(SAVES, refuse);
  return () => page.unroute(SAVES, refuse);
}

test('when the answer to Publish, Withdraw or Delete is lost, the app finds out what happened', async ({
  page,
  newsroom,
}) => {
  const loseNextAnswer = async () => (await holdNextAnswer(page)).release('lose');
  const { open, topic } = await draftIn(newsroom);
  await draftIn(newsroom, { title: 'Unwanted' });
  await open(page);
  await field(page, 'Summary').fill('A last change.');
  await loseNextAnswer();
  await publishNow(page);
  await expect(page.getByText('Published.', { exact: true })).toBeVisible();

  await button(page, `Edit ${topic.title}`).click();
  await loseNextAnswer();
  await button(page, 'Withdraw').click();
  await confirmIn(page, 'Withdraw this topic?', 'Withdraw topic');
  await expect(page.getByText('Withdrawn.', { exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await loseNextAnswer();
  await button(page, 'Delete Unwanted').click();
  await confirmIn(page, 'Delete this draft?', 'Delete draft');
  await expect(page.getByText('Draft deleted.')).toBeVisible();
});

test('one draft open in two tabs keeps what was typed in each', async ({
  page,
  context,
  newsroom,
}) => {
  const { open, stored } = await draftIn(newsroom);
  await open(page);
  const other = await context.newPage();
  await other.goto(page.url());
  await field(other, 'Fact 1').fill('From the second tab.');
  await field(page, 'Title').fill('From the first tab');
  await expect(field(other, 'Title')).toHaveValue('From the first tab');
  await other.reload();
  await expect(field(other, 'Fact 1')).toHaveValue('From the second tab.');

  await button(other, 'Save draft').click();
  await expectSaved(other);
  await field(page, 'Title').fill('From the first tab, again');
  await button(page, 'Save draft').click();
  await expectSaved(page);
  const { title, facts } = await stored();
  expect([title, facts[0].text]).toEqual(['From the first tab, again', 'From the second tab.']);
});

test('work that was never saved survives a reload and a closed tab, for its own account only', async ({
  page,
  context,
  newsroom,
}) => {
  const editor = await newsroom.editor();
  await openAs(page, editor, '/editor');
  await button(page, 'New topic').click();
  await field(page, 'Title').pressSequentially('Half a thought');
  await openSlot(page, 4);
  await field(page, 'Opinion 4 bullet 3').fill('The last word.');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Half a thought');
  await page.close();

  const next = await context.newPage();
  await openAs(next, await newsroom.signInByLink(SECOND_EDITOR_EMAIL), '/editor');
  await expect(next.getByText('You have no topics yet')).toBeVisible();

  await openAs(next, editor, '/editor');
  await expect(row(next, 'Half a thought')).toContainText('Only on this device');
  await button(next, 'Edit Half a thought').click();
  await expect(field(next, 'Opinion 4 bullet 3')).toHaveValue('The last word.');
  await button(next, 'Save draft').click();
  await expectSaved(next);
  await button(next, 'Back').click();
  await expect(next.getByRole('listitem')).toHaveText(['DraftHalf a thoughtBy you']);
});

test('a save without a connection says so, and the work waits in the list', async ({
  page,
  context,
  newsroom,
}) => {
  const { editor, topic, stored } = await draftIn(newsroom);
  await openAs(page, editor, '/editor');
  await button(page, `Edit ${topic.title}`).click();
  await field(page, 'Title').fill('Written on a train');
  await context.setOffline(true);
  await button(page, 'Save draft').click();
  await expect(page.getByText("Not saved. The server can't be reached.")).toBeVisible();

  await button(page, 'Back').click();
  await expect(row(page, 'Written on a train')).toContainText('Unsaved changes');
  await button(page, 'Edit Written on a train').click();
  await field(page, 'Summary').fill('And in a tunnel.');

  await context.setOffline(false);
  await button(page, 'Save draft').click();
  await expectSaved(page);
  expect(await stored()).toMatchObject({
    title: 'Written on a train',
    summary: 'And in a tunnel.',
  });
});

test('an expired sign-in leads to Sign-in and back to the same words', async ({
  page,
  newsroom,
}) => {
  const { editor, open, path } = await draftIn(newsroom);
  await succeeded(editor.put('/me/password', { password: PASSWORD }));
  await open(page);
  await field(page, 'Title').fill('Typed before the lock');
  await succeeded(editor.post('/auth/sign-out'));

  await button(page, 'Save draft').click();
  await enterPassword(page, EDITOR_EMAIL);
  await expect(button(page, 'Save draft')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Typed before the lock');
  await button(page, 'Save draft').click();
  await expectSaved(page);
  const again = await newsroom.signInByLink(EDITOR_EMAIL);
  expect((await again.get(path)).body.title).toBe('Typed before the lock');
});

test('saving twice on a slow link makes one draft, and keeps what was typed meanwhile', async ({
  page,
  newsroom,
}) => {
  const editor = await newsroom.editor();
  const titles = async () =>
    (await succeeded(editor.get('/editor/topics'))).topics.map(({ title }) => title);
  await openAs(page, editor, '/editor/new');
  await field(page, 'Title').fill('One');
  const slow = await holdNextAnswer(page);
  await button(page, 'Save draft').dblclick();
  await slow.arrived;
  await field(page, 'Title').fill('One, two');
  slow.release('pass');

  await expect(page.getByRole('heading', { name: 'Edit topic' })).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('One, two');
  await expect(page.getByText('Unsaved, but kept on this device')).toBeVisible();
  expect(await titles()).toEqual(['One']);

  await button(page, 'Save draft').click();
  await expectSaved(page);
  expect(await titles()).toEqual(['One, two']);
});

test('a save whose answer was lost is no conflict, even after a reload', async ({
  page,
  newsroom,
}) => {
  const editor = await newsroom.editor();
  await openAs(page, editor, '/editor/new');

  for (const save of ['first', 'later']) {
    await field(page, 'Title').fill(`The ${save} save`);
    const lost = await holdNextAnswer(page);
    await button(page, 'Save draft').click();
    await lost.arrived;
    const reconnect = await cutOff(page);
    lost.release('lose');
    await expect(page.getByText("The server hasn't said whether this was saved.")).toBeVisible();

    await page.reload();
    await field(page, 'Title').fill(`The ${save} save, and more`);
    await reconnect();
    await button(page, 'Save draft').click();
    await expectSaved(page);
    const { topics } = await succeeded(editor.get('/editor/topics'));
    expect(topics).toMatchObject([{ title: `The ${save} save, and more` }]);
  }
});

test('a real conflict shows both versions, keeps the text and lets the editor choose', async ({
  page,
  newsroom,
}) => {
  const { editor, open, path, stored } = await draftIn(newsroom);
  const editElsewhere = async (summary: string) =>
    succeeded(editor.put(path, { ...(await stored()), summary }));
  await open(page);
  await field(page, 'Summary').fill('My words.');
  await editElsewhere('Their words.');

  await button(page, 'Save draft').click();
  const conflict = page.getByRole('dialog', { name: 'Changed elsewhere' });
  await expect(conflict).toContainText('SummaryYours: My words.Theirs: Their words.');
  await expectAccessible(page);
  await confirmIn(page, 'Changed elsewhere', 'Close');
  await expect(field(page, 'Summary')).toHaveValue('My words.');
  expect((await stored()).summary).toBe('Their words.');

  await button(page, 'Save draft').click();
  await confirmIn(page, 'Changed elsewhere', 'Save my version');
  await expectSaved(page);
  expect((await stored()).summary).toBe('My words.');

  await field(page, 'Summary').fill('My second thought.');
  await editElsewhere('Their last word.');
  await button(page, 'Save draft').click();
  await confirmIn(page, 'Changed elsewhere', 'Use their version');
  await expect(field(page, 'Summary')).toHaveValue('Their last word.');
  await expectSaved(page);
});

test('two tabs keep their own topics, and a draft deleted elsewhere can still be saved', async ({
  page,
  context,
  newsroom,
}) => {
  const { editor, open, path, stored } = await draftIn(newsroom);
  await open(page);
  const other = await context.newPage();
  await other.goto('/editor/new');
  await field(other, 'Title').fill('In the second tab');
  await field(page, 'Title').fill('In the first tab');

  await succeeded(editor.delete(path));
  await button(page, 'Save draft').click();
  await expectSaved(page);
  expect((await stored()).title).toBe('In the first tab');

  await other.close();
  await button(page, 'Back').click();
  await expect(tab(page, 'Editor')).toBeVisible();
  await button(page, 'Delete In the second tab').click();
  await confirmIn(page, 'Delete this draft?', 'Delete draft');
  await expect(page.getByRole('listitem')).toHaveText([/In the first tab/]);
});
