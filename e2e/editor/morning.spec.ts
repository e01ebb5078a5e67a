import { DAY_MS } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import { openFeedSite } from '../../api/test/support/feed-site';
import { expectAccessible } from '../support/accessibility';
import { button, field, openAs } from '../support/accounts';
import { LAPTOP } from '../support/browser';
import { expectSaved, openSlot, row, slot } from '../support/editor';
import { expect, test } from '../support/fixtures';
import {
  addRentStory,
  EXCERPT,
  MOST_SCREENS,
  MOST_TAPS,
  RENT_STORY,
  TYPED_TEXTS,
} from '../support/stories';

test.use({ settings: { FEED_PRIVATE_HOSTS: '127.0.0.1' } });

const dayIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test("a feed's story becomes a scheduled topic in at most 20 clicks", async ({
    page,
    newsroom,
  }) => {
    const editor = await addRentStory(newsroom);
    let clicks = 0;
    await page.exposeFunction('countClick', () => (clicks += 1));
    await page.addInitScript('addEventListener("pointerdown", () => countClick(), true)');
    await openAs(page, editor, '/editor');
    await button(page, 'Today in your feeds').click();
    await expect(page.getByText(/^\d outlets?$/)).toHaveText(['4 outlets', '1 outlet']);
    for (const { headline } of RENT_STORY)
      await page.getByRole('checkbox', { name: headline }).click();
    await expect(page.getByRole('checkbox', { name: /stadium/ })).toBeDisabled();
    await expectAccessible(page);
    await button(page, 'Start a draft').click();

    await field(page, 'Category').selectOption('Politics');
    await field(page, 'Title').click();
    for (const text of ['Should the city cap rents?', ...TYPED_TEXTS]) {
      await expect(page.locator('textarea:focus')).toHaveValue('');
      await expect(page.locator('textarea:focus')).toBeInViewport();
      await page.keyboard.insertText(text);
      if (text.startsWith('Point A')) await expect(page.getByText(EXCERPT)).toBeInViewport();
      await page.keyboard.press('Enter');
    }
    await expect(field(page, 'Opinion 1 link')).toBeHidden();
    await button(page, 'Open the blind board').click();
    for (const move of ['A right', 'A right', 'D left'])
      await button(page, `Move Argument ${move}`).click();
    await button(page, 'Place and reveal sources').click();
    await button(page, 'Done').click();
    const preview = page.getByRole('complementary', { name: 'What readers will see' });
    await expect(preview).toContainText(/Should the city cap rents\?.*Point C of case 4/);
    await field(page, 'Date and time').click();
    await field(page, 'Date and time').fill(`${dayIn(2)}T07:00`);
    await button(page, 'Schedule').click();

    await expect(row(page, 'Should the city cap rents?')).toContainText('Scheduled');
    // Two more open the browser's own list of categories and choose from it.
    expect(clicks + 2).toBeLessThanOrEqual(MOST_TAPS);
    const { topics } = await succeeded(editor.get('/editor/topics'));
    expect(topics).toMatchObject([{ opinions: RENT_STORY }]);
    expect(JSON.stringify(topics)).not.toContain(EXCERPT);
  });
});

test('a gap in the week starts a short form at the usual time, and Suggest fills several slots', async ({
  page,
  newsroom,
}) => {
  for (const days of [-2, -1]) await newsroom.publish({ publishAt: `${dayIn(days)}T06:30:00Z` });
  const today = await newsroom.publish();
  await openAs(page, await addRentStory(newsroom), '/editor');
  const days = page.getByRole('group', { name: 'This week' }).getByRole('button');
  await expect(days.first()).toHaveAccessibleName(new RegExp(today.title));
  await expect(page.getByRole('button', { name: /^Start a topic for/ })).toHaveCount(6);
  await days.nth(3).click();
  await expect(field(page, 'Date and time')).toHaveValue(`${dayIn(3)}T06:30`);
  const screens = await field(page, 'Title').evaluate((title) => {
    const scroller = title.parentElement!.closest('[tabindex="0"]')!;
    return scroller.scrollHeight / scroller.clientHeight;
  });
  expect(screens).toBeGreaterThan(1);
  expect(screens).toBeLessThanOrEqual(MOST_SCREENS);

  await button(page, 'Suggest articles').click();
  await page.getByRole('checkbox', { name: /^Scrap/ }).click();
  await field(page, 'Search words').fill('stadium');
  await field(page, 'Search words').press('Enter');
  await page.getByRole('checkbox', { name: /stadium/ }).click();
  await button(page, 'Use ticked').click();
  await expect(slot(page, 1)).toContainText('Sample Gazette');
  await expect(slot(page, 2)).toContainText('Sample Courier');
  await button(page, 'Suggest articles').click();
  await expect(field(page, 'Search words')).toHaveValue('stadium');
  await expect(page.getByText('Already opinion 2')).toBeVisible();
});

test('a pasted link fills what is empty, or says why not, and a pasted list spreads', async ({
  page,
  newsroom,
}) => {
  const site = await openFeedSite();
  const article = (headline: string) => {
    const data = {
      '@context': 'https://schema.org',
      '@type': 'NewsArticle',
      headline,
      isAccessibleForFree: false,
      author: { name: 'City Desk' },
      publisher: { name: 'Sample Post' },
    };
    return `<html><head><meta name="description" content="${EXCERPT}"><script type="application/ld+json">${JSON.stringify(data)}</script></head><body><article><p>${EXCERPT.repeat(20)}</p></article></body></html>`;
  };
  const html = { 'content-type': 'text/html' };
  let answer = () => {};
  const slow = site.handle('/slow', (_request, response) => {
    answer = () => void response.writeHead(200, html).end(article('Cap rents now'));
  });
  await openAs(page, await newsroom.editor(), '/editor/new');
  await openSlot(page, 1);
  await field(page, 'Opinion 1 link').fill(site.serve('/closed/to/us', '', html, 403));
  await expect(slot(page, 1).getByRole('status')).toContainText('Nothing was filled in.');

  await field(page, 'Opinion 1 link').fill(slow);
  await expect.poll(() => site.requestsFor('/slow').length).toBe(1);
  await field(page, 'Opinion 1 publication').fill('Typed meanwhile');
  answer();
  await expect(field(page, 'Opinion 1 headline')).toHaveValue('Cap rents now');
  await expect(field(page, 'Opinion 1 byline (optional)')).toHaveValue('City Desk');
  await expect(slot(page, 1).getByRole('switch')).toBeChecked();
  await expect(slot(page, 1)).toContainText(EXCERPT);

  const long = 'Build more homes instead, since no cap has ever added one to the city';
  await field(page, 'Opinion 1 link').fill(site.serve('/another', article(long), html));
  await expect(field(page, 'Opinion 1 headline')).toHaveValue(long);
  await expect(field(page, 'Opinion 1 publication')).toHaveValue('Typed meanwhile');
  expect((await field(page, 'Opinion 1 headline').boundingBox())!.height).toBeGreaterThan(70);
  site.close();

  await field(page, 'Opinion 1 bullet 1').fill('•\tOne.\n•\tTwo.\n•\tThree.');
  await expect(field(page, 'Opinion 1 bullet 1')).toHaveValue('One.');
  await expect(field(page, 'Opinion 1 bullet 3')).toHaveValue('Three.');
  await field(page, 'Fact 2').fill('- Mine.');
  await field(page, 'Fact 1').fill('1.\tRents rose\n2.\tWages fell\n3.\t40 cities have caps');
  await button(page, 'Save draft').click();
  await expectSaved(page);
  for (const [at, text] of ['Rents rose', 'Mine.', 'Wages fell', '40 cities have caps'].entries()) {
    await expect(field(page, `Fact ${at + 1}`)).toHaveValue(text);
  }
});
