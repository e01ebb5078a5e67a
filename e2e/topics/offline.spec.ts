import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { APP_SHELL_PATH, DAY_MS, SERVICE_WORKER_PATH, WORDING } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { WEB_BUILD_DIR } from '../../api/src/lib/paths';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/accounts';
import {
  applyFilter,
  expectTopic,
  pageThrough,
  publishDaily,
  returnToTab,
  storageKey,
  withdraw,
} from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/open-app';
import { expectPosition, topCard } from '../support/spectrum';

const banner = (page: Page) => page.getByRole('status').filter({ hasText: WORDING.offline });
const saved = (page: Page) =>
  page.evaluate((key) => localStorage.getItem(key), storageKey('topics'));
const workerIsReady = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

test('a week later and offline, the last 30 topics and the last 30 under the filter open', async ({
  page,
  context,
  newsroom,
}) => {
  const topics = await publishDaily(newsroom, 64, (number) => ({
    category: number % 2 ? 'Politics' : 'Sports',
  }));
  const titles = topics.map(({ title }) => title);
  await openApp(page);
  await applyFilter(page, 'Sports');
  await expect.poll(() => saved(page)).toMatch(/"Topic 29".*"Topic 60"/);
  await workerIsReady(page);
  await page.close();
  await newsroom.stop();

  const later = await context.newPage();
  await later.clock.setSystemTime(Date.now() + 7 * DAY_MS);
  await openApp(later);
  await expect(banner(later)).toBeVisible();
  await pageThrough(later, titles.filter((_, index) => index % 2).slice(0, 30));
  await expectAccessible(later);

  await button(later, WORDING.spectrum).click();
  for (const position of [1, 2, 3, 4]) {
    await expectPosition(later, position);
    await expect(topCard(later)).toContainText(`Point C of argument ${position}.`);
    await later.keyboard.press('ArrowRight');
  }
  await button(later, 'Back').click();
  await later.keyboard.press('ArrowRight');
  await expect(later.getByRole('heading', { name: "That's all that is saved" })).toBeVisible();

  await applyFilter(later, 'All');
  await pageThrough(later, titles.slice(0, 30));
  await openApp(later, `/topic/${topics[63].id}`);
  await expect(later.getByRole('heading', { name: "This topic isn't saved" })).toBeVisible();

  await newsroom.restart();
  await returnToTab(later);
  await expectTopic(later, 'Topic 64');
});

test('a withdrawn topic leaves the device at the next contact', async ({ page, newsroom }) => {
  const [, second] = await publishDaily(newsroom, 3);
  await openApp(page);
  await expect.poll(() => saved(page)).toContain(second.id);

  await withdraw(newsroom, second);
  await returnToTab(page);
  await expect.poll(() => saved(page)).not.toContain(second.id);
  await workerIsReady(page);
  await newsroom.stop();
  await openApp(page);
  await pageThrough(page, ['Topic 1', 'Topic 3']);
});

test.describe('with a server that can stall or change its release', () => {
  const server: { stall?: Promise<void>; release?: string } = {};
  test.beforeEach(() => void Object.assign(server, { stall: undefined, release: undefined }));
  test.use({
    serverOptions: {
      inFront: async (c, next) => {
        await server.stall;
        const { path } = c.req;
        if (!server.release) return next();
        if (path === '/' || path === APP_SHELL_PATH) return c.html(`<h1>${server.release}</h1>`);
        if (path !== SERVICE_WORKER_PATH) return next();
        const worker = readFileSync(join(WEB_BUILD_DIR, path), 'utf8');
        return c.body(worker.replace(/release-\w+/, server.release), 200, {
          'Content-Type': 'text/javascript',
          'Content-Security-Policy': "connect-src 'self'",
        });
      },
    },
  });

  test('a slow server counts as offline, until it answers again', async ({ page, newsroom }) => {
    await publishDaily(newsroom, 2);
    await openApp(page);
    await expect.poll(() => saved(page)).toContain('Topic 2');
    await workerIsReady(page);

    let recover = () => {};
    server.stall = new Promise((resolve) => (recover = resolve));
    try {
      await openApp(page);
      await pageThrough(page, ['Topic 1', 'Topic 2']);
      await expect(banner(page)).toBeVisible();
    } finally {
      recover();
    }
    await expect(banner(page)).toHaveCount(0);
    await expectTopic(page, 'Topic 2');
  });

  test('the service worker never pins an old release, and keeps two at most', async ({
    page,
    newsroom,
  }) => {
    await openApp(page);
    await workerIsReady(page);
    const kept = () => page.evaluate(() => caches.keys());
    const isSettled = () =>
      page.evaluate(async () => {
        const { installing, waiting, active } = await navigator.serviceWorker.ready;
        return !installing && !waiting && active?.state === 'activated';
      });
    const [first] = await kept();

    for (const [release, expected] of [
      ['second', [first, 'second']],
      ['third', ['second', 'third']],
    ] as const) {
      server.release = release;
      await page.goto('/');
      await expect(page.getByRole('heading')).toHaveText(release);
      await expect.poll(kept).toEqual(expected);
      await expect.poll(isSettled).toBe(true);
    }

    await newsroom.stop();
    await page.goto('/');
    await expect(page.getByRole('heading')).toHaveText('third');
  });
});
