import { DAY_MS, WORDING } from '@opinion-spectrum/contract';
import { expect, type Page } from '@playwright/test';

import type { Newsroom } from '../../api/test/support/newsroom';
import { button } from './accounts';
import { swipe } from './gestures';

/** The topic in front. Role queries pass over its neighbours, as a screen reader does. */
export const card = (page: Page) => page.locator('#root').getByRole('article');
export const titleOf = (page: Page) => card(page).getByRole('heading', { level: 1 });
export const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();

/** Publishes "Topic 1" today, "Topic 2" yesterday and so on, each with its own changes. */
export async function publishDaily(
  newsroom: Newsroom,
  count: number,
  changesFor: (number: number) => object = () => ({}),
) {
  const topics: any[] = [];
  for (let number = 1; number <= count; number += 1) {
    const publishAt = number === 1 ? undefined : daysAgo(number - 1);
    topics.push(
      await newsroom.publish({ title: `Topic ${number}`, publishAt, ...changesFor(number) }),
    );
  }
  return topics;
}

/** This topic is in front, and has come to rest. */
export async function expectTopic(page: Page, title: string) {
  await expect(titleOf(page)).toHaveText(title);
  const { x } = (await page.getByRole('main').boundingBox())!;
  await expect
    .poll(async () => (await card(page).boundingBox())?.x, { intervals: [50] })
    .toBeCloseTo(x, 0);
}

export const swipeToOlder = (page: Page) => swipe(page, { from: { x: 300, y: 400 }, dx: -240 });
export const swipeToNewer = (page: Page) => swipe(page, { from: { x: 60, y: 400 }, dx: 240 });

/** Turns by key from the first of these titles, which is in front, to the last. */
export async function pageThrough(page: Page, titles: string[]) {
  for (const [index, title] of titles.entries()) {
    if (index > 0) await page.keyboard.press('ArrowRight');
    await expect(titleOf(page)).toHaveText(title);
  }
}

export const option = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name.replace('+', '\\+')}(,|$)`) });

/** Opens the sheet, taps these options and applies. */
export async function applyFilter(page: Page, ...names: string[]) {
  await button(page, 'Filter').click();
  for (const name of names) await option(page, name).click();
  await button(page, 'Apply').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** What the browser tells a page when the reader comes back to its tab. */
export const returnToTab = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

export async function withdraw(newsroom: Newsroom, { id }: { id: string }) {
  const asEditor = await newsroom.editor();
  expect((await asEditor.post(`/editor/topics/${id}/withdraw`)).status).toBe(200);
}

export const storageKey = (name: string) => `opinion-spectrum.v1.${name}`;

export const pinnedBar = (page: Page) => button(page, WORDING.spectrum).locator('..');
