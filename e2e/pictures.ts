// Draws the pictures in docs/pictures from the demo's sample debates: `npx tsx e2e/pictures.ts`.
import { fileURLToPath } from 'node:url';

import { PALETTES, WORDING } from '@opinion-spectrum/contract';
import { type Browser, chromium, type Page } from '@playwright/test';

import { seed } from '../api/src/demo/seed';
import { type Newsroom, openNewsroom } from '../api/test/support/newsroom';
import { button, openAs, tab } from './support/accounts';
import { LAUNCH_OPTIONS, PHONE } from './support/browser';
import { card } from './support/carousel';
import { press } from './support/gestures';
import { appIsReady, openApp } from './support/open-app';
import { choose, panel, turnTo } from './support/reactions';
import { flipArgumentFirst } from './support/spectrum';

const FOLDER = fileURLToPath(new URL('../docs/pictures/', import.meta.url));
const CHOICES_MADE = ['not_full_picture', 'support_some', 'support_some', 'disagree'] as const;

/** A screenshot, taken once nothing on the screen is moving. */
async function still(page: Page): Promise<Buffer> {
  for (let last = await page.screenshot(); ;) {
    await page.waitForTimeout(300);
    const next = await page.screenshot();
    if (next.equals(last)) return next;
    last = next;
  }
}

/** One reader's way through today's debate. */
async function readToday(page: Page, newsroom: Newsroom) {
  await openAs(page, await newsroom.reader(), '/');
  await appIsReady(page);
  await button(page, WORDING.hideIntroduction).tap();
  const topic = await still(page);
  await button(page, 'Filter').tap();
  const filter = await still(page);
  await button(page, 'Close').tap();
  await card(page).evaluate((article) => article.scroll(0, article.scrollHeight));
  const list = await still(page);

  await button(page, 'Opinion Spectrum').tap();
  await page.getByRole('slider').waitFor();
  const opinion = await still(page);
  const finger = await press(page, { from: { x: 80, y: 450 } });
  await finger.move({ dx: 185, ms: 800 });
  const swipe = await still(page);
  await finger.lift();

  await turnTo(page, 3);
  await flipArgumentFirst(page);
  const blind = await still(page);
  await flipArgumentFirst(page);

  for (const position of [1, 3, 4, 2]) {
    await turnTo(page, position);
    await choose(page, CHOICES_MADE[position - 1]!);
  }
  await panel(page).getByText('including yours').waitFor();
  await page.emulateMedia({ colorScheme: 'dark' });
  const breakdown = await still(page);

  await page.emulateMedia({ colorScheme: 'light' });
  await button(page, 'See the recap').tap();
  await page
    .getByRole('heading', { name: /common ground/i })
    .first()
    .waitFor();
  const recap = await still(page);

  await openApp(page);
  await tab(page, 'Search').tap();
  await page.getByRole('link').first().waitFor();
  const archive = await still(page);
  await button(page, 'Month').tap();
  const months = await still(page);
  return { topic, filter, list, opinion, swipe, blind, breakdown, recap, archive, months };
}

async function saveSideBySide(browser: Browser, name: string, screens: Buffer[], width: number) {
  const { card: ground, ink } = PALETTES.light;
  const page = await browser.newPage({ viewport: { width: 1600, height: 1000 } });
  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: max-content; padding: 24px; background: ${ground} }
      img { width: ${width}px; border: 4px solid ${ink}; border-radius: 22px }
    </style>
    <main>
      ${screens.map((screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`).join('')}
    </main>`);
  await page.locator('main').screenshot({ path: `${FOLDER}${name}.png` });
  console.log(`Drew docs/pictures/${name}.png`);
}

const newsroom = await openNewsroom({}, { samples: true });
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  await seed(newsroom.services);
  const phone = await browser.newContext({ ...PHONE, deviceScaleFactor: 2, baseURL: newsroom.url });
  const shots = await readToday(await phone.newPage(), newsroom);
  await saveSideBySide(browser, 'overview', [shots.topic, shots.breakdown, shots.recap], 390);
  await saveSideBySide(browser, 'topics', [shots.topic, shots.list, shots.filter], 240);
  await saveSideBySide(browser, 'archive', [shots.archive, shots.months], 240);
  await saveSideBySide(browser, 'spectrum', [shots.opinion, shots.swipe, shots.blind], 240);
  await saveSideBySide(browser, 'reactions', [shots.breakdown, shots.recap], 240);
} finally {
  await browser.close();
  await newsroom.close();
}
