import {
  LONGEST,
  PALETTES,
  PREVIEW_IMAGE,
  SERVICE_WORKER_PATH,
  WORDING,
} from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { sampleDrafts } from '../../api/src/demo/sample-drafts';
import { succeeded } from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/accounts';
import { card, expectTopic, swipeToOlder, storageKey, titleOf } from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { holdApp } from '../support/hold-app';
import { openApp } from '../support/open-app';
import { expectPosition } from '../support/spectrum';

const BYTE_BUDGET = 700_000;

/** Holds the app back, and waits for the server's page to be drawn in its own font. */
async function openUnstarted(page: Page, path: string) {
  const startApp = await holdApp(page, path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.evaluate(() =>
    Promise.all([400, 600, 800].map((weight) => document.fonts.load(`${weight} 1em Inter`))),
  );
  return startApp;
}

const placesOfText = (page: Page) =>
  page.getByRole('article').evaluate((article) =>
    [
      ...article.querySelectorAll('h1, h2, li, [role=note], .opinions > *, [role=group] > *'),
      article.nextElementSibling ?? article.parentElement!.nextElementSibling!,
    ].map((part) => {
      const { x, y, width, height } = part.getBoundingClientRect();
      return [x, y, width, height].map(Math.round).join();
    }),
  );

test.describe('before the app has loaded', () => {
  test.use({ serviceWorkers: 'block', timezoneId: 'Pacific/Kiritimati' });

  test('the topic is readable, and the app takes over with every line where it was', async ({
    page,
    newsroom,
  }) => {
    const topic = await newsroom.publish({ ...sampleDrafts()[0], publishAt: undefined });
    const asEditor = await newsroom.editor();
    await succeeded(
      asEditor.put(`/editor/topics/${topic.id}`, { ...topic, correction: 'It was May.' }),
    );

    for (const [path, width] of [
      ['/', 320],
      ['/', 390],
      ['/', 800],
      ['/', 1280],
      [`/topic/${topic.id}`, 390],
      [`/topic/${topic.id}`, 1280],
    ] as const) {
      await page.setViewportSize({ width, height: width === 320 ? 568 : 720 });
      const startApp = await openUnstarted(page, path);
      await expect(page.getByRole('article')).toContainText('Today');
      await expect(page.getByRole('listitem')).toContainText(topic.facts.map(({ text }) => text));
      await page.getByRole('article').evaluate((article) => article.scroll(0, 90));
      const before = await placesOfText(page);
      await startApp();
      await expect.poll(() => placesOfText(page), `${path} at ${width}`).toEqual(before);
    }
  });

  test('no tap is lost: on a category, the introduction, a link, or as the app takes over', async ({
    page,
    newsroom,
  }) => {
    await newsroom.publish({ title: 'A match', category: 'Sports' });
    await newsroom.publish({ title: 'A vote', category: 'Politics' });

    let startApp = await openUnstarted(page, '/');
    await page.getByRole('link', { name: /^Leans right/i }).tap({ noWaitAfter: true });
    await startApp();
    await expectPosition(page, 3);

    startApp = await openUnstarted(page, '/');
    await page.getByRole('link', { name: WORDING.spectrum }).hover();
    await page.mouse.down();
    const started = startApp();
    await expect(card(page)).toBeAttached();
    await page.mouse.up();
    await started;
    await expectPosition(page, 1);

    startApp = await openUnstarted(page, '/');
    await button(page, WORDING.hideIntroduction).tap();
    await button(page, 'Culture').tap();
    await button(page, 'Sports').tap();
    await startApp();
    await expectTopic(page, 'A match');
    await expect(button(page, WORDING.hideIntroduction)).toHaveCount(0);
  });

  test('Argument first hides the sources on the page, and then on the card', async ({
    page,
    newsroom,
  }) => {
    const { opinions } = await newsroom.publish();
    await page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [storageKey('spectrum'), JSON.stringify({ state: { argumentFirst: true }, version: 0 })],
    );
    const source = page.getByText(opinions[0].publication).filter({ visible: true });
    const startApp = await openUnstarted(page, '/');
    await expect(source).toHaveCount(0);
    await startApp();
    await expect(card(page).getByRole('link', { name: 'Source hidden' })).toHaveCount(4);
    await expect(source).toHaveCount(0);
  });

  test('the page is accessible, takes the saved appearance, and shows markup as text', async ({
    page,
    newsroom,
  }) => {
    const title = '</title></script><img src=x onerror=alert(1)> $& <!--'.slice(0, LONGEST.title);
    await newsroom.publish({ title, summary: title });
    const dark = JSON.stringify({ state: { appearance: 'dark' }, version: 0 });
    await page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [storageKey('appearance'), dark],
    );

    const startApp = await openUnstarted(page, '/');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    const [red, green, blue] = Buffer.from(PALETTES.dark.canvas.slice(1), 'hex');
    await expect(page.locator('#first-paint')).toHaveCSS(
      'background-color',
      `rgb(${red}, ${green}, ${blue})`,
    );
    await expectAccessible(page);
    await startApp();
    await expect(titleOf(page)).toHaveText(title);
    await expect(page.locator('img')).toHaveCount(0);
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test("today's facts can still be read", async ({ page, newsroom }) => {
    await newsroom.publish();
    await page.goto('/');
    await expect(page.getByRole('listitem').first()).toBeVisible();
  });
});

test('a first visit takes under 700 kB until swipes work, with no call waited for', async ({
  page,
  newsroom,
}) => {
  const drafts = sampleDrafts().slice(0, 3);
  for (const draft of drafts.toReversed())
    await newsroom.publish({ ...draft, publishAt: undefined });
  await page.route('**/api/**', () => {});
  await openApp(page);
  await expect(card(page)).toBeVisible();
  await swipeToOlder(page);
  await expectTopic(page, drafts[1].title);

  const loads = await page.evaluate(async () => {
    await document.fonts.ready;
    const entries = performance.getEntries() as PerformanceResourceTiming[];
    return entries
      .filter((entry) => 'encodedBodySize' in entry)
      .map(({ name, encodedBodySize }) => ({ name, bytes: encodedBodySize }));
  });
  const total = loads.reduce((sum, { bytes }) => sum + bytes, 0);
  expect(loads.filter(({ name, bytes }) => /woff2$/.test(name) && bytes > 0)).toHaveLength(1);
  expect(total, JSON.stringify(loads, null, 1)).toBeLessThan(BYTE_BUDGET);
});

test('files come compressed and cached as their names allow, under a strict policy', async ({
  request,
}) => {
  const home = await request.get('/');
  const policy = home.headers()['content-security-policy'];
  expect(policy).toMatch(/^default-src 'none'; script-src 'self' 'sha256-[\w+/=]+';/);
  expect(policy).toContain("frame-ancestors 'none'");

  const script = /\/_expo\/[^"]+\/entry-\w+\.js/.exec(await home.text())![0];
  for (const encoding of ['br', 'gzip']) {
    const answer = await request.get(script, { headers: { 'Accept-Encoding': encoding } });
    expect(answer.headers()).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'Accept-Encoding',
    });
  }
  expect((await request.get(SERVICE_WORKER_PATH)).headers()['cache-control']).toBe('no-cache');
  expect((await request.get(PREVIEW_IMAGE.path)).headers()['content-type']).toBe('image/png');

  const gone = await request.get(script.replace(/entry-\w+/, 'entry-0'));
  expect(gone.status()).toBe(404);
  expect(gone.headers()['cache-control'] ?? '').not.toContain('immutable');
});
