import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/accessibility';
import { button, field, openAs, tab } from '../support/accounts';
import { LAPTOP, SMALL_PHONE } from '../support/browser';
import { expect, test } from '../support/fixtures';

/** The names of whatever the Tab key reaches, once round the page. */
async function tabStops(page: Page) {
  const names = new Set<string | null>();
  for (let press = 0; press < 16; press += 1) {
    await page.keyboard.press('Tab');
    names.add(await page.evaluate(() => document.activeElement!.getAttribute('aria-label')));
  }
  names.delete(null);
  return [...names].sort();
}

test.describe('on a small phone', () => {
  test.use(SMALL_PHONE);

  test("an editor's five tabs fit along the bottom, each big enough for a thumb", async ({
    page,
    newsroom,
  }) => {
    await openAs(page, await newsroom.editor(), '/settings');
    await expect(page.getByRole('tab')).toHaveText([
      'Topics',
      'Search',
      'Your range',
      'Settings',
      'Editor',
    ]);
    for (const each of await page.getByRole('tab').all()) {
      await expect(each).toBeInViewport({ ratio: 0.99 });
      const { width, height } = (await each.boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
    await expectAccessible(page);
  });

  test('an unknown address says so, and leads home', async ({ page }) => {
    await page.goto('/no/such/page');
    await expect(page.getByText('There is no page here')).toBeVisible();
    await expectAccessible(page);
    await button(page, "Go to today's topic").tap();
    await expect(tab(page, 'Topics')).toHaveAttribute('aria-selected', 'true');
  });
});

test.describe('in a wide window', () => {
  test.use(LAPTOP);

  test('the sidebar stays beside stacked screens, and covered screens are out of reach', async ({
    page,
  }) => {
    const tabs = ['Search', 'Settings', 'Topics', 'Your range'];
    await page.goto('/search');
    await expect(field(page, 'Search topics')).toBeVisible();
    await tab(page, 'Settings').press('Enter');
    await expect(page).toHaveTitle('Settings · Opinion Spectrum News');
    expect(await tabStops(page)).toEqual(
      [...tabs, 'About', 'Dark', 'Light', 'Privacy', 'Sign in', 'System', 'Terms'].sort(),
    );

    await button(page, 'Sign in').click();
    await expect(field(page, 'Email')).toBeVisible();
    expect(await tabStops(page)).not.toContain('Dark');
    await expectAccessible(page);
    await tab(page, 'Search').click();
    await expect(page).toHaveURL('/search');
    await expect(field(page, 'Search topics')).toBeVisible();
  });

  test('a dialog holds the focus, and gives it back on Escape', async ({ page, newsroom }) => {
    await openAs(page, await newsroom.reader(), '/settings');
    await button(page, 'Delete account').press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await tabStops(page)).toEqual(['Cancel', 'Close', 'Delete my account']);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Delete account')).toBeFocused();
  });
});

test.describe('when a screen fails to load', () => {
  test.use({ serviceWorkers: 'block' });

  test('the error screen offers a retry that works', async ({ page, pageFaults }) => {
    await page.goto('/search');
    await expect(field(page, 'Search topics')).toBeVisible();
    await page.route('**/settings-*.js', (route) => route.abort());
    await tab(page, 'Settings').tap();
    await expect(button(page, 'Try again')).toBeVisible();
    await expectAccessible(page);

    await page.unrouteAll();
    await button(page, 'Try again').tap();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
    pageFaults.length = 0;
  });
});
