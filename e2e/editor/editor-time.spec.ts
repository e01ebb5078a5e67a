import { DAY_MS, MINUTE_MS } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import { button, confirmIn, field, openAs } from '../support/accounts';
import { draftIn, expectSaved, row } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';

/** As the date input takes it in UTC, the browser's zone unless a test names another. */
const typedAs = (time: number) => new Date(time).toISOString().slice(0, 16);

test('check 10: a topic scheduled in 2 minutes is absent now, and present after 3', async ({
  page,
  context,
  newsroom,
}) => {
  const { open, topic } = await draftIn(newsroom);
  await open(page);
  // The input holds whole minutes, so the server's clock starts from one.
  await newsroom.advance(MINUTE_MS - (newsroom.now().getTime() % MINUTE_MS));
  await field(page, 'Date and time').fill(typedAs(newsroom.now().getTime() + 2 * MINUTE_MS));
  await button(page, 'Schedule').click();
  await expect(row(page, topic.title)).toContainText('Scheduled');

  await newsroom.runJobs();
  await openApp(page);
  await expect(page.getByText('No topics yet')).toBeVisible();

  await newsroom.advance(3 * MINUTE_MS);
  await page.evaluate(() => localStorage.clear());
  const reader = await context.newPage();
  await openApp(reader);
  await expect(reader.getByRole('heading', { name: topic.title })).toBeInViewport();
});

test('scheduling needs a future time, warns of a taken day and fills tomorrow', async ({
  page,
  newsroom,
}) => {
  const [first, second] = [await draftIn(newsroom), await draftIn(newsroom)];
  await openAs(page, first.editor, '/editor');
  await expect(page.getByText('Tomorrow has no topic yet.')).toBeVisible();
  await button(page, `Edit ${first.topic.title}`).click();

  await button(page, 'Schedule').click();
  await expect(page.getByText('Choose a date and time.')).toBeInViewport();
  await field(page, 'Date and time').fill(typedAs(Date.now() - DAY_MS));
  await button(page, 'Schedule').click();
  await expect(page.getByText('Choose a time in the future.')).toBeInViewport();

  const tomorrow = typedAs(Date.now() + DAY_MS);
  await field(page, 'Date and time').fill(tomorrow);
  await button(page, 'Schedule').click();
  await expect(row(page, first.topic.title)).toContainText('Scheduled');
  await expect(page.getByText('Tomorrow has no topic yet.')).toBeHidden();

  await button(page, `Edit ${second.topic.title}`).click();
  await field(page, 'Date and time').fill(tomorrow);
  await expect(
    page.getByText(`That day already has a topic: “${first.topic.title}”.`),
  ).toBeVisible();

  await field(page, 'Date and time').fill('2020-02-03T09:00');
  await button(page, 'Publish').click();
  await page.getByRole('button', { name: /^Publish dated Mon, Feb 3, 2020/ }).click();
  await expect(row(page, second.topic.title)).toContainText('Archived');
});

test('a scheduled topic can be moved, and its open form still saves once it is live', async ({
  page,
  newsroom,
}) => {
  const { editor, open, path, stored } = await draftIn(newsroom);
  await succeeded(editor.post(`${path}/schedule`, { publishAt: new Date(Date.now() + DAY_MS) }));
  await open(page);
  const moved = typedAs(Date.now() + 2 * DAY_MS);
  await field(page, 'Date and time').fill(moved);
  await button(page, 'Save changes').click();
  await expectSaved(page);
  expect(await stored()).toMatchObject({ state: 'scheduled', publishAt: `${moved}:00.000Z` });

  await field(page, 'Summary').fill('Mended at the last minute.');
  await newsroom.advance(3 * DAY_MS);
  await button(page, 'Save changes').click();
  await expectSaved(page);
  await expect(page.getByText(/^Live since/)).toBeVisible();
  expect(await stored()).toMatchObject({
    state: 'published',
    summary: 'Mended at the last minute.',
  });

  await field(page, 'Summary').fill('A thought to drop.');
  await button(page, 'Discard changes').click();
  await confirmIn(page, 'Discard your changes?', 'Discard');
  await expect(field(page, 'Summary')).toHaveValue('Mended at the last minute.');
  await expectSaved(page);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('times are right across both daylight-saving changes', async ({ page, newsroom }) => {
    const { open, stored } = await draftIn(newsroom);
    const lateOnTheLongDay = await draftIn(newsroom);
    const { editor, path } = lateOnTheLongDay;
    await succeeded(editor.post(`${path}/schedule`, { publishAt: '2060-11-07T23:30:00-05:00' }));
    await open(page);
    await expect(page.getByText('Your time zone: America/New York')).toBeVisible();

    for (const [typed, shown, saved] of [
      ['2060-03-13T07:00', 'Mar 13, 2060, 7:00 AM EST', '2060-03-13T12:00:00.000Z'],
      ['2060-03-14T07:00', 'Mar 14, 2060, 7:00 AM EDT', '2060-03-14T11:00:00.000Z'],
      ['2060-03-14T02:30', 'Mar 14, 2060, 3:30 AM EDT', '2060-03-14T07:30:00.000Z'],
      ['2060-11-07T01:30', 'Nov 7, 2060, 1:30 AM EDT', '2060-11-07T05:30:00.000Z'],
    ]) {
      await field(page, 'Date and time').fill(typed);
      await expect(page.getByText(shown)).toBeVisible();
      await expect(page.getByText('skip this time')).toHaveCount(typed.endsWith('02:30') ? 1 : 0);
      await button(page, 'Save draft').click();
      await expectSaved(page);
      expect((await stored()).publishAt).toBe(saved);
    }

    await page.reload();
    await expect(field(page, 'Date and time')).toHaveValue('2060-11-07T01:30');
    await expect(page.getByText('That day already has a topic')).toBeVisible();
  });
});
