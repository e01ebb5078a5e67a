import { PALETTES } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { react, readersOf } from '../../api/test/support/crowd';
import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, field, openAs, tab } from '../support/accounts';
import { expect, test } from '../support/fixtures';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name });
const settingsOf = async (person) => (await person.get('/settings')).body;
const savedOnDevice = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** Sets the browser's real permission, as its site settings do. */
async function setPermission(page: Page, setting: 'granted' | 'denied') {
  const browser = await page.context().newCDPSession(page);
  const { browserContextId } = (await browser.send('Target.getTargetInfo')).targetInfo;
  await browser.send('Browser.setPermission', {
    permission: { name: 'notifications' },
    setting,
    browserContextId,
  });
}

async function openWithPermission(page: Page, reader) {
  await setPermission(page, 'granted');
  await openAs(page, reader, '/settings');
}

test('check 12: the newsletter mails a code, and is pending until it is entered', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  const nextCode = async () =>
    /\b\d{6}\b/.exec((await newsroom.mailbox.next(reader.user.email)).text!)![0];
  await openAs(page, reader, '/settings');
  await toggle(page, 'Newsletter').tap();
  const first = await nextCode();
  await expect(page.getByText('Pending until you enter the code')).toBeVisible();

  await page.reload();
  await field(page, 'Confirmation code').fill(first === '000000' ? '111111' : '000000');
  await button(page, 'Confirm').tap();
  await expect(page.getByRole('alert')).toContainText(/code/);
  expect(await settingsOf(reader)).toMatchObject({ newsletter: true, newsletterConfirmedAt: null });
  await expectAccessible(page);

  await button(page, 'Send a new code').tap();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await field(page, 'Confirmation code').fill((await nextCode()).replace(/^.../, ' $& '));
  await button(page, 'Confirm').tap();
  await expect(page.getByText('Subscribed', { exact: true })).toBeVisible();
  expect((await settingsOf(reader)).newsletterConfirmedAt).not.toBeNull();

  await toggle(page, 'Newsletter').tap();
  await expect.poll(() => settingsOf(reader)).toMatchObject({ newsletter: false });
});

test('a guest gets Sign in and appearance, which survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  const ink = PALETTES.dark.accent.match(/\w\w/g)!.map((hex) => parseInt(hex, 16));
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    `rgb(${ink.join(', ')})`,
  );
});

test('with permission, a token is stored, notices show, and a tap opens the topic', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  await openWithPermission(page, reader);
  await expect(toggle(page, 'Daily topic')).not.toBeChecked();
  await expect(toggle(page, 'Reaction milestones')).not.toBeChecked();

  await toggle(page, 'Daily topic').tap();
  await expect
    .poll(() => settingsOf(reader))
    .toMatchObject({ notifyDaily: true, pushToken: expect.stringMatching(/^local-/) });
  await button(page, 'Send a test notification').tap();
  await expect(page.getByText('Notifications work on this device.')).toBeVisible();

  const topic = await newsroom.publish({ title: 'Should buses be free?' });
  await newsroom.runJobs();
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(topic.title);
  await button(page, 'Open').tap();
  await expect(page).toHaveURL(`/topic/${topic.id}`);
});

test('a notice outlasts a lost answer, shows once, and goes at sign-out', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  await reader.put('/settings', { notifyDaily: true });
  const { title } = await newsroom.publish();
  await newsroom.runJobs();
  const notice = page.getByRole('alert').filter({ hasText: 'A new debate' });

  await page.route(/me\/notices/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/me/notices'),
  );
  await openWithPermission(page, reader);
  await lost;
  await expect(notice).toContainText(title);

  await newsroom.publish({ title: 'The next one' });
  await newsroom.runJobs();
  await page.reload();
  await expect(notice).toBeVisible();
  expect(await notice.textContent()).toContain('The next one');

  await button(page, 'Sign out').press('Enter');
  await confirmIn(page, 'Sign out?', 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  // Counted at once, since a message also goes by itself after a while.
  expect(await notice.count()).toBe(0);
});

test('a milestone names its opinion, and a tap opens it', async ({ page, newsroom }) => {
  const [topic, readers] = [await newsroom.publish(), await readersOf(newsroom, 5)];
  await readers[0].put('/settings', { notifyMilestones: true });
  for (const reader of readers) await react(reader, topic.opinions[2], 'disagree');
  await newsroom.runJobs();

  await openWithPermission(page, readers[0]);
  await expect(page.getByRole('alert')).toContainText(topic.opinions[2].headline);
  await button(page, 'Open').tap();
  await expect(page).toHaveURL(`/topic/${topic.id}/spectrum?position=3`);
});

test('without permission the toggles say where to enable it, and no token is kept', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  await openWithPermission(page, reader);
  await toggle(page, 'Reaction milestones').tap();
  await expect.poll(async () => (await settingsOf(reader)).pushToken).not.toBeNull();

  await setPermission(page, 'denied');
  await page.reload();
  await expect(page.getByText('Enable in system settings')).toHaveCount(2);
  await toggle(page, 'Daily topic').tap();
  await expect(page.getByText("Allow notifications in your browser's settings")).toBeVisible();
  await expect
    .poll(() => settingsOf(reader))
    .toMatchObject({ notifyDaily: false, pushToken: null });
});

test('signing out asks first, then revokes the token and removes the push token', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.signInByLink('reader@example.org');
  const otherDevice = await newsroom.signInByLink('reader@example.org');
  await openWithPermission(page, reader);
  await toggle(page, 'Daily topic').tap();
  await expect.poll(async () => (await settingsOf(reader)).pushToken).not.toBeNull();

  await button(page, 'Sign out').tap();
  await expectAccessible(page);
  await confirmIn(page, 'Sign out?', 'Cancel');
  await button(page, 'Sign out').tap();
  await confirmIn(page, 'Sign out?', 'Sign out');

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await reader.get('/me')).status).toBe(401);
  expect((await settingsOf(otherDevice)).pushToken).toBeNull();
  await expect.poll(() => savedOnDevice(page)).not.toContain(reader.token);
});

test('a sign-out made offline is finished on reconnecting', async ({ page, newsroom }) => {
  const reader = await newsroom.reader();
  await openAs(page, reader, '/settings');
  await expect(toggle(page, 'Newsletter')).toBeVisible();
  await newsroom.stop();
  await button(page, 'Sign out').tap();
  await confirmIn(page, 'Sign out?', 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();

  await newsroom.restart();
  await expect.poll(async () => (await reader.get('/me')).status).toBe(401);
});

test('deleting the account asks first, and clears the device', async ({ page, newsroom }) => {
  const topic = await newsroom.publish();
  const reader = await newsroom.reader();
  await reader.put(`/opinions/${topic.opinions[0].id}/reaction`, { choice: 'disagree' });
  await openAs(page, reader, `/topic/${topic.id}/spectrum?position=1`);
  await expect.poll(() => savedOnDevice(page)).toContain('disagree');

  await page.goto('/range');
  await tab(page, 'Settings').tap();
  await button(page, 'Delete account').tap();
  await page.getByRole('dialog').press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await reader.get('/me')).status).toBe(200);

  await button(page, 'Delete account').tap();
  await confirmIn(page, 'Delete your account?', 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await reader.get('/me')).status).toBe(401);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  const saved = await savedOnDevice(page);
  for (const trace of [reader.token, reader.user.id, reader.user.email, 'disagree']) {
    expect(saved).not.toContain(trace);
  }
});
