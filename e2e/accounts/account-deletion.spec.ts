import type { Page, Route } from '@playwright/test';

import { statusOfMe } from '../../api/test/support/account-helpers';
import { button, confirmIn, openAs } from '../support/accounts';
import { expect, test } from '../support/fixtures';

async function deleteAccount(page: Page) {
  await button(page, 'Delete account').tap();
  await expect(page.getByRole('dialog')).toContainText('backups hold a copy for 7 more days');
  await confirmIn(page, 'Delete your account?', 'Delete my account');
}

async function expectDeleted(page: Page) {
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page).toHaveURL('/settings');
  await expect(button(page, 'Sign in')).toBeVisible();
}

const isDeletion = (route: Route) => route.request().method() === 'DELETE';
const loseAnswer = (route: Route) => route.fetch().then(() => route.abort());

test('after a lost request the account is "not deleted", and after a lost answer it is deleted', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  await openAs(page, reader, '/settings');
  await page.route('**/me', (route) => (isDeletion(route) ? route.abort() : route.continue()));
  await deleteAccount(page);
  await expect(page.getByText('Not deleted.')).toBeVisible();
  expect(await statusOfMe(reader)).toBe(200);

  await page.route('**/me', (route) => (isDeletion(route) ? loseAnswer(route) : route.continue()));
  await deleteAccount(page);
  await expectDeleted(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(reader.token);
});

test('while no answer gets through the app claims nothing, and later finds out', async ({
  page,
  newsroom,
}) => {
  await openAs(page, await newsroom.reader(), '/settings');
  await expect(page.getByRole('switch', { name: 'Newsletter' })).toBeVisible();
  await page.route('**/api/**', (route) => (isDeletion(route) ? loseAnswer(route) : route.abort()));
  await deleteAccount(page);
  await expect(page.getByText('may not be deleted yet')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/settings');
  await expectDeleted(page);
});
