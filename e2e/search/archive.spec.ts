import { WORDING } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button, tab } from '../support/accounts';
import {
  daysAgo,
  publishDaily,
  returnToTab,
  storageKey,
  titleOf,
  withdraw,
} from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';

const rows = (page: Page) => page.getByRole('link');
const row = (page: Page, title: string) => page.getByRole('link', { name: `${title},` });
const radio = (page: Page, name: string) => page.getByRole('radio', { name });
const monthOf = ({ publishAt }, month: 'short' | 'long') =>
  new Date(publishAt).toLocaleDateString('en-US', { month, year: 'numeric' });

test('the list scrolls past its first page, and a debate of a year ago is four taps away', async ({
  page,
  newsroom,
}) => {
  const topics = await publishDaily(newsroom, 53, (number) => ({
    publishAt: daysAgo(number * 7 - 6),
  }));
  await openApp(page);
  await tab(page, 'Search').tap();
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    await expect(row(page, 'Topic 53')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await button(page, 'Month').tap();
  await expectAccessible(page);
  await radio(page, monthOf(topics[52], 'short')).tap();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([monthOf(topics[52], 'long')]);
  await row(page, 'Topic 53').tap();
  await expect(titleOf(page)).toHaveText('Topic 53');
});

test('it marks progress, narrows to unread topics and categories, and stays current', async ({
  page,
  newsroom,
}) => {
  const topics = await publishDaily(newsroom, 3, (number) => ({
    category: number === 3 ? 'Sports' : 'Politics',
  }));
  const readings = [4, 2].map((read, index) => ({
    topicId: topics[index].id,
    opinionIds: topics[index].opinions.slice(0, read).map(({ id }) => id),
  }));
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [storageKey('reading-progress'), JSON.stringify({ state: { readings }, version: 0 })],
  );
  await openApp(page, '/search');
  await expect(row(page, 'Topic 1')).toHaveAccessibleName(
    /^\w{3} \d+, Topic 1, Politics, 4 of 4 read$/,
  );
  await expect(row(page, 'Topic 2')).toHaveAccessibleName(/2 of 4 read$/);
  await expectAccessible(page);

  await radio(page, 'Unread').tap();
  await expect(rows(page)).toHaveText([/Topic 2/, /Topic 3/]);
  await button(page, 'Sports').tap();
  await expect(rows(page)).toHaveText([/Topic 3/]);

  await withdraw(newsroom, topics[2]);
  await returnToTab(page);
  await button(page, 'Show all categories').tap();
  await expect(rows(page)).toHaveText([/Topic 2/]);
});

test('a saved topic follows edits and withdrawal, and opens offline when no other copy is left', async ({
  page,
  newsroom,
}) => {
  const topic = (await publishDaily(newsroom, 31)).at(-1);
  const editor = await newsroom.editor();
  await openApp(page, `/topic/${topic.id}`);
  await button(page, 'Save topic').tap();
  await openApp(page, '/search');
  await radio(page, 'Saved').tap();
  await expect(rows(page)).toHaveText([/Topic 31/]);

  await succeeded(editor.put(`/editor/topics/${topic.id}`, { ...topic, title: 'Reworded' }));
  await withdraw(newsroom, topic);
  await returnToTab(page);
  await expect(page.getByText('Nothing saved here')).toBeVisible();
  await succeeded(editor.post(`/editor/topics/${topic.id}/publish`, {}));
  await returnToTab(page);
  await expect(rows(page)).toHaveText([/Reworded/]);

  await page.evaluate(() => navigator.serviceWorker.ready);
  await newsroom.stop();
  await page.evaluate((key) => localStorage.removeItem(key), storageKey('topics'));
  await openApp(page, '/search');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await row(page, 'Reworded').tap();
  await expect(button(page, WORDING.spectrum)).toBeInViewport();
  await button(page, 'Remove from Saved').tap();
  await page.goBack();
  await expect(rows(page)).toHaveCount(0);
});
