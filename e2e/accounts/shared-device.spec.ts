import { WORDING } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { button, confirmIn, enterPassword, openAs, tab } from '../support/accounts';
import {
  applyFilter,
  expectTopic,
  pinnedBar,
  publishDaily,
  returnToTab,
} from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { appIsReady, openApp } from '../support/open-app';
import { expectPosition } from '../support/spectrum';

test.use({ serviceWorkers: 'block' });

const filterOf = async (reader) => (await succeeded(reader.get('/settings'))).categoriesFilter;

async function signIn(page: Page, reader) {
  await tab(page, 'Settings').tap();
  await button(page, 'Sign in').tap();
  await enterPassword(page, reader.user.email);
  await expect(button(page, 'Sign out')).toBeVisible();
  await tab(page, 'Topics').tap();
}

async function signOut(page: Page) {
  await tab(page, 'Settings').tap();
  await button(page, 'Sign out').press('Enter');
  await confirmIn(page, 'Sign out?', 'Sign out');
  await tab(page, 'Topics').tap();
}

test("a guest's filter goes to their account, and never on to the next reader's", async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 3, (number) => ({
    category: ['Politics', 'Sports', 'Culture'][number - 1],
  }));
  const [first, second] = [await newsroom.reader(), await newsroom.reader()];
  await succeeded(second.put('/settings', { categoriesFilter: ['Culture'] }));
  await openApp(page);
  await applyFilter(page, 'Sports');
  await signIn(page, first);
  await expect.poll(() => filterOf(first)).toEqual(['Sports']);

  await signOut(page);
  await expectTopic(page, 'Topic 2');
  await signIn(page, second);
  await expectTopic(page, 'Topic 3');
  expect([await filterOf(first), await filterOf(second)]).toEqual([['Sports'], ['Culture']]);
});

test('a slow copy of the filter comes to an end, although the settings are read meanwhile', async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 1);
  const reader = await newsroom.reader();
  let copies = 0;
  await page.route('**/api/v1/settings', async (route) => {
    if (route.request().method() === 'PUT' && ++copies === 1) {
      await Promise.all([page.waitForResponse(/\/settings$/), returnToTab(page)]);
      await page.waitForTimeout(500);
    }
    await route.continue();
  });
  await openAs(page, reader, '/');
  await appIsReady(page);
  await applyFilter(page, 'Sports');

  await expect.poll(() => filterOf(reader)).toEqual(['Sports']);
  await page.waitForTimeout(2000);
  expect(copies).toBeLessThanOrEqual(3);
});

test('reading marks follow a guest into their account, and show to nobody else', async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 1);
  const [first, second] = [await newsroom.reader(), await newsroom.reader()];
  await openApp(page);
  await button(page, WORDING.spectrum).tap();
  await expectPosition(page, 1);
  await button(page, 'Back').tap();
  await signIn(page, first);
  await expect(pinnedBar(page)).toContainText('1 of 4 read');

  await signOut(page);
  await expect(pinnedBar(page)).not.toContainText('of 4 read');
  await signIn(page, second);
  await expect(pinnedBar(page)).not.toContainText('of 4 read');
  await signOut(page);
  await signIn(page, first);
  await expect(pinnedBar(page)).toContainText('1 of 4 read');
});
