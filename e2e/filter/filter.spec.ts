import { CATEGORIES, categoryLabel } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button, openAs } from '../support/accounts';
import {
  applyFilter,
  expectTopic,
  option,
  pageThrough,
  publishDaily,
  swipeToOlder,
  titleOf,
} from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { appIsReady, openApp } from '../support/open-app';

const expectShown = (page: Page, names: string) =>
  expect(page.getByRole('toolbar')).toHaveAccessibleName(`Categories shown: ${names}`);

/** Topics 3 and 12 are Sports, topic 5 is Culture, and the rest Politics. */
const categoryOf = (number: number) => ({
  category: { 3: 'Sports', 5: 'Culture', 12: 'Sports' }[number] ?? 'Politics',
});

test('check 8: with the filter set to Sports, only Sports topics are listed', async ({
  page,
  newsroom,
}) => {
  const topics = await publishDaily(newsroom, 12, categoryOf);
  await openApp(page);
  await pageThrough(
    page,
    topics.slice(0, 10).map(({ title }) => title),
  );

  await applyFilter(page, 'Sports');
  await expectShown(page, 'Sports');
  await expectTopic(page, 'Topic 3');
  await swipeToOlder(page);
  await expectTopic(page, 'Topic 12');
  await swipeToOlder(page);
  await expect(page.getByRole('heading', { name: "That's all for now" })).toBeVisible();
});

test('one tap shows a category, a second takes it away, and the chosen one stays in view', async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 5, categoryOf);
  await openApp(page);
  await button(page, 'Sports').tap();
  await expectTopic(page, 'Topic 3');
  await button(page, 'Culture').tap();
  await expectShown(page, 'Culture');

  await openApp(page);
  await expectTopic(page, 'Topic 5');
  await expect(button(page, 'Culture')).toBeInViewport({ ratio: 1 });
  await button(page, 'Culture').tap();
  await expectTopic(page, 'Topic 1');
  await expect(button(page, 'All')).toBeInViewport({ ratio: 1 });
});

test('the sheet counts topics, takes several categories, and changes nothing until Apply', async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 12, categoryOf);
  await openApp(page);

  await button(page, 'Filter').press('Enter');
  await expect(page.getByRole('checkbox')).toHaveText([
    'All12',
    'Politics9',
    'International0',
    'Sports2',
    'Culture1',
    'Business0',
    'Science + Health0',
  ]);
  await expect(option(page, 'All')).toBeChecked();
  await option(page, 'Sports').click();
  await expect(option(page, 'All')).not.toBeChecked();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Filter')).toBeFocused();
  await expectTopic(page, 'Topic 1');

  await applyFilter(page, 'Culture', 'Sports');
  await expectShown(page, 'Sports, Culture');
  await pageThrough(page, ['Topic 3', 'Topic 5', 'Topic 12']);

  await applyFilter(page, 'Culture', 'Sports');
  await expectShown(page, 'All');
  await applyFilter(page, ...CATEGORIES.map(categoryLabel));
  await expectShown(page, 'All');
  await expectTopic(page, 'Topic 1');
});

test("an empty result offers to clear the filter, and one line links to today's hidden topic", async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 3, categoryOf);
  await openApp(page);
  const line = page.getByRole('link', { name: /hides today's topic/ });
  await expect(line).toHaveCount(0);

  await applyFilter(page, 'Business');
  await expect(page.getByRole('heading', { name: 'No topics match your filter' })).toBeVisible();
  await expectAccessible(page);
  await line.tap();
  await expect(titleOf(page)).toHaveText('Topic 1');
  await button(page, 'Back').tap();

  await button(page, 'Clear filter').tap();
  await expectTopic(page, 'Topic 1');
  await expect(line).toHaveCount(0);
});

test('the filter survives a restart, and no frame shows a topic that it hides', async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 12, categoryOf);
  await openApp(page);
  await applyFilter(page, 'Culture');

  await page.addInitScript(() => {
    const shown = ((window as any).shown = new Set());
    requestAnimationFrame(function look() {
      for (const title of document.querySelectorAll('h1')) {
        if (title.checkVisibility({ visibilityProperty: true })) shown.add(title.textContent);
      }
      requestAnimationFrame(look);
    });
  });
  await openApp(page);
  await expectTopic(page, 'Topic 5');
  await expect.poll(() => page.evaluate(() => [...(window as any).shown])).toEqual(['Topic 5']);
});

test("a device with no filter takes the account's, and copies a change to it once", async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 5, categoryOf);
  const reader = await newsroom.reader();
  const accountFilter = async () => (await succeeded(reader.get('/settings'))).categoriesFilter;
  await succeeded(reader.put('/settings', { categoriesFilter: ['Sports'] }));

  await openAs(page, reader, '/');
  await appIsReady(page);
  await expectTopic(page, 'Topic 3');

  await applyFilter(page, 'Sports', 'Culture');
  await expect.poll(accountFilter).toEqual(['Culture']);

  await succeeded(reader.put('/settings', { categoriesFilter: ['Politics'] }));
  await page.clock.setSystemTime(Date.now() + 120_000);
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await expectTopic(page, 'Topic 5');
  expect(await accountFilter()).toEqual(['Politics']);
});
