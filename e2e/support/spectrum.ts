import { expect, type Page } from '@playwright/test';

import type { Person } from '../../api/test/support/client';
import { readRealData, REAL_DATA_DIR, validDraft } from '../../api/test/support/drafts';
import type { Newsroom } from '../../api/test/support/newsroom';
import { button, openAs } from './accounts';

export const sliderOf = (page: Page) => page.getByRole('slider');

/** The opinion on top. Role queries pass over the covered ones, as a screen reader does. */
export const topCard = (page: Page) => page.getByTestId('opinion-deck').getByRole('group').first();

export async function markerX(page: Page) {
  const box = (await page.getByTestId('spectrum-marker').boundingBox())!;
  return box.x + box.width / 2;
}

export async function stopPoint(page: Page, position: number) {
  const stops = page.getByRole('img', { name: /: (Not read yet|Read|Reacted to)$/ });
  const box = (await stops.nth(position - 1).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The slider, the address and the resting marker all agree on this position. */
export async function expectPosition(page: Page, position: number) {
  await expect(sliderOf(page)).toHaveAttribute('aria-valuenow', String(position));
  await expect(page).toHaveURL(new RegExp(`/spectrum\\?position=${position}$`));
  const { x } = await stopPoint(page, position);
  await expect.poll(() => markerX(page), { intervals: [50] }).toBeCloseTo(x, 1);
}

type Opening = { draft?: object; position?: number; reader?: Person };

/** Publishes a topic and opens its spectrum, as a guest unless a reader is given. */
export async function openSpectrum(page: Page, newsroom: Newsroom, opening: Opening = {}) {
  const { draft, position = 1, reader } = opening;
  const topic = await newsroom.publish(draft);
  const path = `/topic/${topic.id}/spectrum?position=${position}`;
  await (reader ? openAs(page, reader, path) : page.goto(path));
  await expectPosition(page, position);
  return topic;
}

export async function flipArgumentFirst(page: Page) {
  await button(page, 'More').click();
  await page.getByRole('switch', { name: 'Argument first' }).click();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The real topics with the longest first headline and the longest title; without any, a made-up one. */
export function hardestDrafts() {
  if (!REAL_DATA_DIR) return [validDraft()];
  const drafts = readRealData('topics.json');
  return [(draft) => draft.opinions[0].headline, (draft) => draft.title].map((textOf) =>
    drafts.reduce((one, other) => (textOf(other).length > textOf(one).length ? other : one)),
  );
}
