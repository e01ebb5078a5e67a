import { PAGE_PARTS } from '@opinion-spectrum/contract';
import { expect, type Page } from '@playwright/test';

/** Waits until the app has taken over from the server's first paint, which shows the same words. */
export async function appIsReady(page: Page) {
  await expect(page.locator('#root').getByRole('main')).toBeVisible();
  await expect(page.locator(`#${PAGE_PARTS.firstPaint}`)).toHaveCount(0);
}

export async function openApp(page: Page, path = '/') {
  await page.goto(path);
  await appIsReady(page);
}
