import { DAY_MS } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/accessibility';
import { button, field } from '../support/accounts';
import { returnToTab, withdraw } from '../support/carousel';
import { expect, test } from '../support/fixtures';

const searchField = (page: Page) => field(page, 'Search topics');
const result = (page: Page, name: string | RegExp) => page.getByRole('link', { name });

test('check 9: searching "tariffs" returns the archived topic, and tapping opens it', async ({
  page,
  newsroom,
}) => {
  const publishAt = new Date(Date.now() - 40 * DAY_MS).toISOString();
  const topic = await newsroom.publish({
    title: 'Do ‘Tariffs’ protect jobs?',
    category: 'Business',
    publishAt,
  });
  await newsroom.publish({ title: 'Should voting be compulsory?' });
  await newsroom.runJobs();
  expect((await newsroom.guest.get(`/topics/${topic.id}`)).body.state).toBe('archived');

  await page.goto('/search');
  await searchField(page).fill('tariffs');
  await expect(page.getByRole('link')).toHaveCount(1);
  await expect(result(page, topic.title)).toContainText('Business');
  await expect(result(page, topic.title)).toContainText(/[A-Z][a-z]{2} \d+/);
  await expectAccessible(page);

  await result(page, topic.title).tap();
  await expect(page).toHaveURL(`/topic/${topic.id}`);
  await expect(page.getByRole('heading', { name: topic.title })).toBeVisible();
});

test('Back returns to the results, where the reader left them, past the first page', async ({
  page,
  newsroom,
}) => {
  for (let number = 1; number <= 30; number += 1) {
    await newsroom.publish({ title: `Harbour plan number ${number}.` });
  }
  await page.goto('/search');
  await searchField(page).fill('harbour');
  await expect(page.getByText(/^\d+\+? topics$/)).toBeVisible();
  const oldest = result(page, 'Harbour plan number 1.');
  await expect(async () => {
    await page.getByRole('link').last().scrollIntoViewIfNeeded();
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();

  for (const goBack of [() => button(page, 'Back').tap(), () => page.goBack()]) {
    await oldest.tap();
    await expect(page).toHaveURL(/topic/);
    await goBack();
    await expect(searchField(page)).toHaveValue('harbour');
    await expect(oldest).toBeInViewport();
  }
});

test('open results follow a withdrawal and a new topic', async ({ page, newsroom }) => {
  const first = await newsroom.publish({ title: 'Night trains' });
  await page.goto('/search');
  await searchField(page).fill('trains');
  await expect(page.getByText('1 topic', { exact: true })).toBeVisible();
  await withdraw(newsroom, first);
  await newsroom.publish({ title: 'Fast trains' });
  await returnToTab(page);
  await expect(page.getByRole('link')).toHaveText([/Fast trains/]);

  await result(page, 'Fast trains').tap();
  await newsroom.publish({ title: 'Slow trains' });
  await button(page, 'Back').tap();
  await expect(result(page, 'Slow trains')).toBeVisible();
});

test('accents, operators and very long terms get a plain answer', async ({ page, newsroom }) => {
  await newsroom.publish({ title: 'What Orbán wants' });
  await page.goto('/search');
  await expect(result(page, 'What Orbán wants')).toBeVisible();
  await expectAccessible(page);

  await searchField(page).fill('  ORBAN ');
  await expect(page.getByText('1 topic', { exact: true })).toBeVisible();
  await expect(result(page, 'What Orbán wants')).toBeVisible();
  await searchField(page).fill('%_"zz" & !(qq');
  await expect(page.getByText('No matching topics')).toBeVisible();
  await expectAccessible(page);
  await searchField(page).fill('long '.repeat(60));
  await expect(page.getByText('Use at most 200 characters.')).toBeVisible();
});

test('offline, search says that it needs a connection, and then carries on by itself', async ({
  page,
  newsroom,
}) => {
  await newsroom.publish({ title: 'Night trains' });
  await page.goto('/search');
  await expect(searchField(page)).toBeVisible();
  await newsroom.stop();
  await searchField(page).fill('trains');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await expectAccessible(page);

  await newsroom.restart();
  await expect(result(page, 'Night trains')).toBeVisible();
});
