import { LONGEST, WORDING } from '@opinion-spectrum/contract';
import type { Locator, Page } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button, openAs, tab } from '../support/accounts';
import { LAPTOP, SMALL_PHONE } from '../support/browser';
import {
  card,
  daysAgo,
  expectTopic,
  pageThrough,
  pinnedBar,
  publishDaily,
  returnToTab,
  swipeToNewer,
  swipeToOlder,
  titleOf,
  withdraw,
} from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { swipe } from '../support/gestures';
import { appIsReady, openApp } from '../support/open-app';
import { quickReader, reactTo } from '../support/reactions';
import { expectPosition } from '../support/spectrum';

const longFacts = Array.from({ length: 8 }, (_, index) => ({
  text: `Fact ${index + 1}. ${'The council met and heard evidence. '.repeat(8)}`.slice(
    0,
    LONGEST.fact,
  ),
}));
const scrollOf = (page: Page) => card(page).evaluate((element) => element.scrollTop);

/** As a phone's largest text setting does: the type grows, and nothing else. */
const doubleText = (part: Locator) =>
  part.evaluate((element) => {
    for (const text of element.querySelectorAll<HTMLElement>('[dir]')) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.lineHeight = `calc(2 * ${lineHeight})`;
      text.style.fontSize = `calc(2 * ${fontSize})`;
    }
  });

test('check 1: an empty database shows "No topics yet"', async ({ page, newsroom }) => {
  await openApp(page);
  await expect(page.getByRole('heading', { name: WORDING.noTopics })).toBeVisible();
  await expectAccessible(page);

  await newsroom.publish({ title: 'The first debate' });
  await button(page, 'Check again').click();
  await expectTopic(page, 'The first debate');
});

test('a card has its labels, words, sources and correction, and then the way to the spectrum', async ({
  page,
  context,
  newsroom,
}) => {
  const sourceUrl = `https://www.example.org/minutes`;
  const facts = [{ text: 'One.', sourceUrl }, { text: 'Two.' }, { text: 'Three.' }];
  const [topic] = await publishDaily(newsroom, 2, () => ({ category: 'ScienceHealth', facts }));
  const asEditor = await newsroom.editor();
  await succeeded(
    asEditor.put(`/editor/topics/${topic.id}`, { ...topic, correction: 'It was May.' }),
  );
  await openApp(page);

  await expect(card(page)).toHaveText(
    /^Science \+ HealthToday.*Topic 1The council will.*Correction, \w{3} \d+It was May\.Quick Facts1One\.example\.org2Two\.3Three\.Four opinionsLeft.*Leans left.*Leans right.*Right/,
  );
  await expectAccessible(page);

  await context.route(sourceUrl, (route) => route.fulfill({ body: 'Minutes' }));
  const opened = context.waitForEvent('page');
  await card(page).getByRole('link', { name: 'Source of fact 1: example.org' }).tap();
  await expect(await opened).toHaveURL(sourceUrl);
  await (await opened).close();

  await swipeToOlder(page);
  await expect(card(page)).toContainText('Yesterday');
});

test('the introduction stays dismissed', async ({ page, newsroom }) => {
  await publishDaily(newsroom, 1);
  await openApp(page);
  await button(page, WORDING.hideIntroduction).tap();
  await openApp(page);
  await expectTopic(page, 'Topic 1');
  await expect(page.getByText(WORDING.tagline)).toHaveCount(0);
});

test('a signed-in reader gets no introduction, and the list opens each opinion and the recap', async ({
  page,
  newsroom,
}) => {
  const [topic] = await publishDaily(newsroom, 2);
  const reader = await quickReader(newsroom);
  await reactTo(reader, topic, ['disagree', 'disagree', 'disagree', 'disagree']);
  await openAs(page, reader, '/');
  await appIsReady(page);
  await expect(page.getByText(WORDING.tagline)).toHaveCount(0);
  await card(page).getByRole('link', { name: topic.opinions[2].headline }).tap();
  await expectPosition(page, 3);

  await openApp(page);
  await expect(page.getByText(WORDING.tagline)).toHaveCount(0);
  const recap = card(page).getByRole('link', { name: 'See the recap' });
  await recap.tap();
  await expect(page).toHaveURL(`/topic/${topic.id}/recap`);
  await page.goBack();
  await pageThrough(page, ['Topic 1', 'Topic 2']);
  await expect(recap).toHaveCount(0);
});

test('a sideways drag turns the page, a diagonal one scrolls, and a plain card ends the row', async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 2, () => ({ facts: longFacts }));
  await openApp(page);

  await swipe(page, { from: { x: 260, y: 650 }, dx: -140, dy: -300 });
  await expect.poll(() => scrollOf(page)).toBeGreaterThan(200);
  await expectTopic(page, 'Topic 1');

  await swipe(page, { from: { x: 320, y: 400 }, dx: -240, dy: -40 });
  await expectTopic(page, 'Topic 2');
  expect(await scrollOf(page)).toBe(0);
  await swipeToNewer(page);
  await expectTopic(page, 'Topic 1');

  await pageThrough(page, ['Topic 1', 'Topic 2']);
  await expectTopic(page, 'Topic 2');
  await swipeToOlder(page);
  await expect(page.getByRole('heading', { name: "That's all for now" })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to the newest').click();
  await expectTopic(page, 'Topic 1');
});

test('paging loads ahead, mounts three cards, and neither skips nor repeats', async ({
  page,
  newsroom,
}) => {
  const shared = daysAgo(20.5);
  await publishDaily(newsroom, 45, (number) => (number > 20 ? { publishAt: shared } : {}));
  const { topics } = await succeeded(newsroom.guest.get('/topics?limit=50'));
  const titles = topics.map(({ title }) => title);
  await openApp(page);

  await pageThrough(page, titles.slice(0, 15));
  await newsroom.publish({ title: 'Published mid-scroll' });
  const older = page.waitForResponse(/cursor=/);
  await pageThrough(page, titles.slice(14, 23));
  await older;
  await returnToTab(page);
  await expect(button(page, 'New topic')).toBeVisible();
  await pageThrough(page, titles.slice(22));

  await expectTopic(page, titles.at(-1));
  await expect(page.getByText('46 of 46')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(page.locator('article')).toHaveCount(3);
});

test('a refresh never moves the reader, and the pill and the tab lead to the newest', async ({
  page,
  newsroom,
}) => {
  const [, second] = await publishDaily(newsroom, 4, () => ({ facts: longFacts }));
  await openApp(page);
  await card(page).evaluate((element) => element.scroll(0, 300));

  await newsroom.publish({ title: 'Just in' });
  await returnToTab(page);
  await expect(button(page, 'New topic')).toBeVisible();
  await expectTopic(page, 'Topic 1');
  expect(await scrollOf(page)).toBe(300);
  await expectAccessible(page);

  await button(page, 'New topic').tap();
  await expectTopic(page, 'Just in');
  await pageThrough(page, ['Just in', 'Topic 1', 'Topic 2', 'Topic 3']);
  await expect(button(page, 'New topic')).toHaveCount(0);

  await withdraw(newsroom, second);
  await returnToTab(page);
  await expect(page.getByText('3 of 4')).toBeVisible();
  await expectTopic(page, 'Topic 3');

  await tab(page, 'Topics').tap();
  await expectTopic(page, 'Just in');
});

test('topics and opinions that were read stay marked after a restart', async ({
  page,
  newsroom,
}) => {
  await publishDaily(newsroom, 2);
  await openApp(page);
  await expect(pinnedBar(page)).toContainText(WORDING.hearAllSides);

  await button(page, WORDING.spectrum).tap();
  await expectPosition(page, 1);
  await swipe(page, { dx: 200 });
  await expectPosition(page, 2);
  await expect(page.getByRole('img', { name: /: Read$/ })).toHaveCount(2);

  await openApp(page);
  await expect(pinnedBar(page)).toContainText('2 of 4 read');
  await expect(card(page).getByRole('link', { name: /, read$/ })).toHaveCount(2);
  await swipeToOlder(page);
  await expect(card(page)).toContainText('Topic 2');
  await expect(pinnedBar(page)).not.toContainText('of 4 read');
});

test('Share gives a link that opens the facts first, until the topic is withdrawn', async ({
  page,
  context,
  newsroom,
}) => {
  const [, topic] = await publishDaily(newsroom, 2);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await openApp(page);
  await pageThrough(page, ['Topic 1', 'Topic 2']);
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${newsroom.url}/topic/${topic.id}`);

  await openApp(page, link);
  await expect(titleOf(page)).toHaveText('Topic 2');
  await expect(card(page).getByRole('listitem')).toHaveCount(4);
  await expect(page).toHaveTitle(/^Topic 2 · /);
  await expectAccessible(page);

  await withdraw(newsroom, topic);
  await returnToTab(page);
  await expect(page.getByRole('heading', { name: 'Topic not found' })).toBeVisible();
  expect((await page.reload())?.status()).toBe(404);
  await expect(page.getByRole('heading', { name: 'Topic not found' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See the newest topics').click();
  await expectTopic(page, 'Topic 1');
});

test.describe('in a wide window', () => {
  test.use({
    ...LAPTOP,
    serverOptions: { samples: true },
    contextOptions: { reducedMotion: 'reduce' },
  });

  test('arrows turn pages, Tab stays on the card in view, and samples say what they are', async ({
    page,
    newsroom,
  }) => {
    await publishDaily(newsroom, 3);
    await openApp(page);
    await expect(card(page)).toContainText(WORDING.samples);

    await button(page, 'Older topic').click();
    await expectTopic(page, 'Topic 2');
    const visited = new Set();
    for (let presses = 0; presses < 12; presses += 1) {
      await page.keyboard.press('Tab');
      visited.add(
        await page.evaluate(
          () => document.activeElement?.closest('article')?.querySelector('h1')?.textContent,
        ),
      );
    }
    expect(visited).toEqual(new Set([undefined, 'Topic 2']));
    await button(page, 'Newer topic').click();
    await expectTopic(page, 'Topic 1');
    await expectAccessible(page);
  });
});

test.describe('on the smallest phone', () => {
  test.use(SMALL_PHONE);

  test('at 200% text, each tab keeps its label whole and on the screen', async ({
    page,
    newsroom,
  }) => {
    await openAs(page, await newsroom.editor(), '/search');
    await expect(page.getByRole('tab')).toHaveCount(5);
    await doubleText(page.getByRole('tablist'));
    for (const label of await page.getByRole('tab').locator('[dir]').all()) {
      await expect(label).toBeInViewport({ ratio: 1 });
      expect((await label.boundingBox())!.height, 'one line').toBe(32);
    }
    await expectAccessible(page);
  });

  test('the longest text in every field, at 200%, stays inside the card and within reach', async ({
    page,
    newsroom,
  }) => {
    const texts = ['W', '👨‍👩‍👧', 'שלום ', 'م'];
    const filled = (index: number, length: number) =>
      texts[index % 4].repeat(index % 4 === 2 ? Math.floor(length / 5) : length);
    const topics = await publishDaily(newsroom, 4, (number) => ({
      title: filled(number, LONGEST.title),
      summary: filled(number, LONGEST.summary),
      leftLabel: filled(number, LONGEST.endLabel),
      rightLabel: filled(number + 1, LONGEST.endLabel),
      facts: longFacts.map((_, index) => ({
        text: filled(index, LONGEST.fact),
        sourceUrl: `https://${'w'.repeat(60)}.example.org/`,
      })),
    }));
    await openApp(page);

    for (const { title } of topics) {
      await expectTopic(page, title);
      await doubleText(card(page));
      const spilled = await card(page).evaluate((article) =>
        [...article.querySelectorAll('[dir]')]
          .filter((text) => {
            const range = document.createRange();
            range.selectNodeContents(text);
            const { left, right } = range.getBoundingClientRect();
            return left < 0 || right > innerWidth;
          })
          .map((text) => text.textContent),
      );
      expect(spilled).toEqual([]);
      await expect(button(page, WORDING.spectrum)).toBeInViewport({ ratio: 1 });
      await button(page, 'Older topic').tap();
    }
  });
});
