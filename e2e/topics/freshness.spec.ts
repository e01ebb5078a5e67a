import { MINUTE_MS } from '@opinion-spectrum/contract';
import type { Page, Route } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button, openAs, tab } from '../support/accounts';
import {
  card,
  daysAgo,
  expectTopic,
  pageThrough,
  publishDaily,
  returnToTab,
  withdraw,
} from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';
import { quickReader, reactTo } from '../support/reactions';

test.use({ serviceWorkers: 'block' });

const banner = (page: Page) => page.getByRole('status').filter({ hasText: 'may be out of date' });
const newsletter = (page: Page) => page.getByRole('switch', { name: 'Newsletter' });
const failWith = (status: number) => (route: Route) =>
  route.fulfill({ status, json: { error: { code: 'unavailable', message: 'Try again soon.' } } });

async function correct(newsroom, { id }, correction: string) {
  const editor = await newsroom.editor();
  const stored = await succeeded(editor.get(`/editor/topics/${id}`));
  await succeeded(editor.put(`/editor/topics/${id}`, { ...stored, correction }));
}

async function waitHalfAMinute(page: Page) {
  const answer = page.waitForResponse(/\/overview/);
  await page.clock.fastForward(MINUTE_MS / 2);
  await (await answer).finished();
  // Lets whatever that answer sets off finish, which may be nothing.
  await page.waitForTimeout(1000);
}

test("a reader's choices are reloaded when topics change, not by swipes or the clock", async ({
  page,
  newsroom,
}) => {
  const topics = await publishDaily(newsroom, 4);
  const reader = await quickReader(newsroom);
  await page.clock.install();
  await openAs(page, reader, '/');
  await expectTopic(page, 'Topic 1');
  await waitHalfAMinute(page);
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await pageThrough(page, ['Topic 1', 'Topic 2', 'Topic 3', 'Topic 4']);
  await waitHalfAMinute(page);
  expect(asked.join()).not.toContain('/me/reactions');

  await reactTo(reader, topics[3], ['disagree', 'disagree', 'disagree', 'disagree']);
  await correct(newsroom, topics[0], 'A figure was wrong.');
  await waitHalfAMinute(page);
  await expect(card(page).getByRole('link', { name: 'See the recap' })).toBeVisible();
});

test('changes far down the carousel arrive within a minute, and no change costs one call', async ({
  page,
  newsroom,
}) => {
  test.slow();
  const topics = await publishDaily(newsroom, 42);
  await withdraw(newsroom, topics[38]);
  await page.clock.install();
  await openApp(page);
  await pageThrough(
    page,
    topics.slice(0, 37).map(({ title }) => title),
  );

  await correct(newsroom, topics[36], 'It was May.');
  await succeeded((await newsroom.editor()).post(`/editor/topics/${topics[38].id}/publish`));
  await newsroom.publish({ title: 'Backdated', publishAt: daysAgo(39.5) });
  await waitHalfAMinute(page);
  await expect(card(page)).toContainText('It was May.');
  await pageThrough(page, [
    'Topic 37',
    'Topic 38',
    'Topic 39',
    'Topic 40',
    'Backdated',
    'Topic 41',
    'Topic 42',
  ]);
  await expect(page.getByText('43 of 43')).toBeVisible();

  await waitHalfAMinute(page);
  const calls: string[] = [];
  page.on('request', (request) => calls.push(new URL(request.url()).pathname));
  await waitHalfAMinute(page);
  expect(calls).toEqual(['/api/v1/overview']);
});

test('a page that a proxy served from before a correction is read again', async ({
  page,
  newsroom,
}) => {
  const [topic] = await publishDaily(newsroom, 2);
  await page.clock.install();
  await openApp(page);
  const json = await succeeded(newsroom.guest.get('/topics'));
  await page.route(/\/topics\?/, (route) => route.fulfill({ json }));

  await correct(newsroom, topic, 'It was May.');
  await waitHalfAMinute(page);
  await page.unrouteAll();
  await waitHalfAMinute(page);
  await expect(card(page)).toContainText('It was May.');
});

test('a topic left open by its link follows a correction, a withdrawal and its return', async ({
  page,
  newsroom,
}) => {
  const [topic] = await publishDaily(newsroom, 1);
  await page.clock.install();
  await openApp(page, `/topic/${topic.id}`);
  await page.waitForLoadState('networkidle');

  await correct(newsroom, topic, 'It was May.');
  await waitHalfAMinute(page);
  await expect(card(page)).toContainText('It was May.');
  await withdraw(newsroom, topic);
  await waitHalfAMinute(page);
  await expect(page.getByRole('heading', { name: 'Topic not found' })).toBeVisible();
  await succeeded((await newsroom.editor()).post(`/editor/topics/${topic.id}/publish`));
  await waitHalfAMinute(page);
  await expectTopic(page, 'Topic 1');
});

for (const [status, calls] of [
  [500, /\/api\/v1\/topics/],
  [503, /\/api\/v1\//],
] as const) {
  test(`when the API answers ${status}, the topics stay under a banner with a retry`, async ({
    page,
    newsroom,
  }) => {
    const [topic] = await publishDaily(newsroom, 2);
    await openApp(page);
    await page.route(calls, failWith(status));
    await page.waitForLoadState('networkidle');
    await correct(newsroom, topic, 'It was May.');
    await returnToTab(page);
    await expect(banner(page)).toBeVisible();
    await expectTopic(page, 'Topic 1');
    await expectAccessible(page);

    // The app's own two retries take three seconds.
    await page.waitForTimeout(4000);
    await page.unrouteAll();
    await button(page, 'Retry').tap();
    await expect(card(page)).toContainText('It was May.');
    await expect(banner(page)).toHaveCount(0);
  });
}

test('opening Settings shows what the server holds, or says that it could not ask', async ({
  page,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  await succeeded(reader.put('/settings', { newsletter: true }));
  await openAs(page, reader, '/settings');
  await expect(newsletter(page)).toBeChecked();

  await tab(page, 'Topics').tap();
  await succeeded(reader.put('/settings', { newsletter: false }));
  await tab(page, 'Settings').tap();
  await expect(newsletter(page)).not.toBeChecked();

  await page.route('**/api/v1/settings', failWith(500));
  await returnToTab(page);
  await expect(banner(page)).toBeVisible();
  await tab(page, 'Topics').tap();
  await expect(banner(page)).toHaveCount(0);
});

test.describe('a toggle whose answer is lost', () => {
  /** Drops the answer to each change, and to each read while `reads` is false. */
  async function openSettings(page: Page, newsroom, reach: { writes: boolean; reads: boolean }) {
    await openAs(page, await newsroom.reader(), '/settings');
    await expect(newsletter(page)).toBeVisible();
    await page.route('**/api/v1/settings', async (route) => {
      if (route.request().method() === 'GET') return reach.reads ? route.continue() : route.abort();
      if (reach.writes) await route.fetch();
      await route.abort();
    });
  }

  test('is reported as the server has it', async ({ page, newsroom }) => {
    const reach = { writes: false, reads: true };
    await openSettings(page, newsroom, reach);
    await newsletter(page).tap();
    await expect(page.getByText('Not saved.')).toBeVisible();
    await expect(newsletter(page)).not.toBeChecked();

    reach.writes = true;
    await newsletter(page).tap();
    await expect(button(page, 'Confirm')).toBeVisible();
    await expect(page.getByText('Not saved.')).toHaveCount(0);
  });

  for (const writes of [true, false]) {
    test(`is in doubt until the server says that it ${writes ? 'was' : 'was not'} saved`, async ({
      page,
      newsroom,
    }) => {
      const reach = { writes, reads: false };
      await openSettings(page, newsroom, reach);
      await newsletter(page).tap();
      await expect(page.getByText('may or may not be saved')).toBeVisible();

      reach.reads = true;
      await expect(page.getByText('may or may not be saved')).toHaveCount(0);
      await expect(newsletter(page)).toBeChecked({ checked: writes });
      await expect(page.getByText('Not saved.')).toHaveCount(writes ? 0 : 1);
    });
  }
});
