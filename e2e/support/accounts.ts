import { expect, type Page } from '@playwright/test';

import { PASSWORD, type Person } from '../../api/test/support/client';

const SESSION_KEY = 'opinion-spectrum.v1.session';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Fills and sends the Sign-in screen that the page is showing. */
export async function enterPassword(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Opens the app at `path` on a device where this person is already signed in. */
export async function openAs(page: Page, { token, user }: Person, path: string) {
  await page.goto('/api/v1/health');
  const saved = JSON.stringify({ state: { session: { token, user } }, version: 0 });
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [SESSION_KEY, saved]);
  await page.goto(path);
}

export async function confirmIn(page: Page, question: string, answer: string) {
  const dialog = page.getByRole('dialog', { name: question });
  await dialog.getByRole('button', { name: answer, exact: true }).click();
  await expect(dialog).toBeHidden();
}
