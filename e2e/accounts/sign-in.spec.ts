import { MINUTE_MS } from '@opinion-spectrum/contract';
import type { Page, Route } from '@playwright/test';

import { codeIn, otherCode, signIn } from '../../api/test/support/account-helpers';
import { EDITOR_EMAIL, PASSWORD } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';
import { expectAccessible } from '../support/accessibility';
import { button, enterPassword, field, openAs, tab } from '../support/accounts';
import { expect, test } from '../support/fixtures';

const EMAIL = 'reader@example.org';
const NEW_PASSWORD = 'a quite different phrase';

async function openSignIn(page: Page) {
  await page.goto('/settings');
  await button(page, 'Sign in').tap();
  await expect(page).toHaveURL('/sign-in');
}

async function askForLink(page: Page, newsroom: Newsroom, email: string, way = 'Email me a link') {
  await field(page, 'Email').fill(email);
  await button(page, way).tap();
  await expect(page.getByText('Check your email')).toBeVisible();
  return /\S+\/sign-in\/verify\?\S+/.exec((await newsroom.mailbox.next(email)).text!)![0];
}

async function expectSignedIn(page: Page) {
  await expect(page).toHaveURL('/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
}

test('creating an account shows errors beside their fields, then leads back', async ({ page }) => {
  await openSignIn(page);
  await expectAccessible(page);
  await button(page, 'Create an account').tap();
  await field(page, 'Email').fill('reader at example');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').tap();
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/Enter an email address/);
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters.');
  await expectAccessible(page);

  await field(page, 'Email').fill('  Reader@Example.ORG ');
  await field(page, 'Password').fill(PASSWORD);
  const sent = new Promise<Route>((resolve) => void page.route('**/auth/sign-up', resolve));
  await field(page, 'Password').press('Enter');
  // Held, so that the button is checked while it is busy.
  const held = await sent;
  await expect(page.locator('[role=progressbar]')).toHaveCount(1);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await held.continue();
  await expectSignedIn(page);
  await page.reload();
  await expect(page.getByText(EMAIL, { exact: true })).toBeVisible();
});

test('a wrong password and a lost connection are explained, and keep what was typed', async ({
  page,
  newsroom,
}) => {
  await newsroom.reader(EMAIL);
  await openSignIn(page);
  await enterPassword(page, EMAIL, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await newsroom.stop();
  await enterPassword(page, EMAIL);
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await newsroom.restart();
  await button(page, 'Sign in').tap();
  await expectSignedIn(page);
});

test('an email link waits for a tap, works once, and signs in both tabs', async ({
  page,
  context,
  newsroom,
}) => {
  await openSignIn(page);
  const link = await askForLink(page, newsroom, EMAIL);
  await expectAccessible(page);

  const mailTab = await context.newPage();
  await mailTab.goto(link);
  await expect(mailTab.getByRole('link', { name: 'Open in the phone app' })).toHaveAttribute(
    'href',
    link.replace(`${newsroom.url}/`, 'opinionspectrum://'),
  );
  await expectAccessible(mailTab);
  // Opening it, as a mail scanner does, has used nothing up.
  await mailTab.reload();
  await button(mailTab, 'Confirm sign-in').tap();
  await expectSignedIn(mailTab);
  await expectSignedIn(page);

  await mailTab.goto(link);
  await button(mailTab, 'Confirm sign-in').tap();
  await expect(mailTab.getByText('This link no longer works')).toBeVisible();
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('an expired link leads to a new one, and still back to where the reader was', async ({
  page,
  newsroom,
}) => {
  await openSignIn(page);
  await page.goto(await askForLink(page, newsroom, EMAIL));
  await newsroom.advance(16 * MINUTE_MS);
  await button(page, 'Confirm sign-in').tap();
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Get a new link').tap();
  await page.goto(await askForLink(page, newsroom, EMAIL));
  await button(page, 'Confirm sign-in').tap();
  await expectSignedIn(page);
});

test('the mailed code signs in on the device that asked, after a wrong one', async ({
  page,
  newsroom,
}) => {
  await openSignIn(page);
  await askForLink(page, newsroom, EMAIL);
  await field(page, 'Code').fill(otherCode(codeIn(newsroom.mailbox.messages.at(-1)!)));
  await button(page, 'Continue').tap();
  await expect(field(page, 'Code')).toHaveAccessibleDescription(/not right/);
  await expectAccessible(page);

  await button(page, 'Send a new code').tap();
  await expect(field(page, 'Code')).toHaveValue('');
  const code = codeIn(await newsroom.mailbox.next(EMAIL));
  await field(page, 'Code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await field(page, 'Code').press('Enter');
  await expectSignedIn(page);
});

for (const way of ['a link', 'a link on another device', 'the code']) {
  test(`a forgotten password is reset through ${way}`, async ({ page, newsroom }) => {
    await newsroom.signInByLink(EMAIL);
    await openSignIn(page);
    const link = await askForLink(page, newsroom, EMAIL, 'Forgot password');
    const isElsewhere = way === 'a link on another device';
    if (isElsewhere) await page.evaluate(() => localStorage.clear());
    if (way === 'the code') {
      await field(page, 'Code').fill(codeIn(newsroom.mailbox.messages.at(-1)!));
      await button(page, 'Continue').tap();
    } else {
      await page.goto(link);
      await button(page, 'Confirm sign-in').tap();
    }
    await field(page, 'New password').fill(NEW_PASSWORD);
    await expectAccessible(page);
    await button(page, 'Save password').tap();
    await expect(page).toHaveURL(isElsewhere ? '/' : '/settings');
    if (isElsewhere) await page.goto('/settings');
    await expectSignedIn(page);
    expect((await signIn(newsroom, EMAIL, NEW_PASSWORD)).status).toBe(200);
  });
}

test('a code entered in Settings keeps the old password until a new one is saved', async ({
  page,
  newsroom,
}) => {
  await openAs(page, await newsroom.reader(EMAIL), '/settings');
  await button(page, 'Set a password').tap();
  await button(page, 'Email me a link').tap();
  await field(page, 'Code').fill(codeIn(await newsroom.mailbox.next(EMAIL)));
  await button(page, 'Continue').tap();
  await field(page, 'New password').fill(NEW_PASSWORD);
  expect((await signIn(newsroom, EMAIL)).status).toBe(200);
  await button(page, 'Save password').tap();
  await expectSignedIn(page);
  expect((await signIn(newsroom, EMAIL)).status).toBe(401);
});

test('a link says when it has cancelled an earlier password, and Settings can set another', async ({
  page,
  newsroom,
}) => {
  await newsroom.reader(EMAIL);
  await openSignIn(page);
  await page.goto(await askForLink(page, newsroom, EMAIL));
  await button(page, 'Confirm sign-in').tap();
  await expect(page.getByText('the password set before it no longer works')).toBeVisible();
  await button(page, 'Not now').tap();

  await button(page, 'Set a password').tap();
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').tap();
  await expectSignedIn(page);

  await newsroom.advance(16 * MINUTE_MS);
  await button(page, 'Set a password').tap();
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save password').tap();
  await expect(page.getByText(`First prove that ${EMAIL} is yours`)).toBeVisible();
  await expect(button(page, 'Email me a link')).toBeVisible();
});

test('a network failure signs nobody out, and a 401 leads to Sign-in and back', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader(EMAIL);
  await openAs(page, reader, '/settings');
  const newsletter = page.getByRole('switch', { name: 'Newsletter' });
  await expect(newsletter).toBeVisible();

  await page.route('**/api/v1/settings', async (route) => {
    if (route.request().method() === 'PUT') await newsroom.stop();
    await route.continue();
  });
  await newsletter.tap();
  await expect(page.getByRole('alert')).toContainText('This may or may not be saved');
  await page.unrouteAll({ behavior: 'wait' });
  await expect(newsletter).not.toBeChecked();
  await expectSignedIn(page);

  await newsroom.restart();
  await reader.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await enterPassword(page, EMAIL);
  await expectSignedIn(page);
});

test('the editor is closed to guests and readers, and Sign-in leads an editor back to it', async ({
  page,
  newsroom,
}) => {
  await page.goto('/editor');
  await expect(page).toHaveURL('/sign-in');
  await button(page, 'Back').tap();
  await expect(page.getByText('For editors only')).toBeVisible();

  await button(page, 'Sign in').tap();
  await enterPassword(page, (await newsroom.reader()).user.email);
  await expect(page).toHaveURL('/editor');
  await expect(page.getByText('For editors only')).toBeVisible();
  await expect(tab(page, 'Editor')).toBeHidden();

  await page.evaluate(() => localStorage.clear());
  await page.goto('/editor/sources');
  await page.goto(await askForLink(page, newsroom, EDITOR_EMAIL));
  await button(page, 'Confirm sign-in').tap();
  await expect(page).toHaveURL('/editor/sources');
  await expect(page.getByText('For editors only')).toBeHidden();
});
