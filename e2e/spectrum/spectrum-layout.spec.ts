import { CHOICES } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/accessibility';
import { button } from '../support/accounts';
import { LAPTOP, PHONE, SMALL_PHONE } from '../support/browser';
import { expect, test } from '../support/fixtures';
import {
  choiceButton,
  crowdReacts,
  expectShares,
  quickReader,
  reactionStatus,
  turnTo,
} from '../support/reactions';
import { hardestDrafts, openSpectrum, sliderOf, topCard } from '../support/spectrum';

const WHOLE = { ratio: 0.99 };
const SIDEWAYS = { ...PHONE, viewport: { width: 844, height: 340 } };

async function expectFirstScreen(page: Page) {
  const boxes = [];
  for (const choice of CHOICES) {
    await expect(choiceButton(page, choice)).toBeInViewport(WHOLE);
    const { y, width, height } = (await choiceButton(page, choice).boundingBox())!;
    boxes.push([y, width, height].map(Math.round));
  }
  expect(boxes).toEqual(CHOICES.map(() => boxes[0]));
  for (const part of [
    sliderOf(page),
    button(page, 'More'),
    reactionStatus(page),
    topCard(page).getByRole('heading'),
  ]) {
    await expect(part).toBeInViewport(WHOLE);
  }
  const deck = (await page.getByTestId('opinion-deck').boundingBox())!;
  expect(deck.y).toBeLessThanOrEqual(130);
  expect(deck.height).toBeGreaterThan(page.viewportSize()!.height / 2);
}

for (const device of [SMALL_PHONE, PHONE, LAPTOP, SIDEWAYS]) {
  test.describe(`at ${device.viewport.width}×${device.viewport.height}`, () => {
    test.use(device);

    test('the headline, the bar and five equal reactions are in view, and then the chart', async ({
      page,
      newsroom,
    }) => {
      const reader = await quickReader(newsroom);
      for (const draft of hardestDrafts()) {
        const topic = await openSpectrum(page, newsroom, { draft, reader });
        await crowdReacts(newsroom, topic, Array(4).fill([null, 'disagree']));
        await expectFirstScreen(page);
        await turnTo(page, 2);
        await choiceButton(page, 'strong_oppose').click();
        await expectShares(page, [0, 0, 0, 80, 20]);
        await expectFirstScreen(page);
      }
      const rail = page.getByRole('complementary', { name: 'Quick Facts' });
      const facts =
        device === LAPTOP ? rail.getByRole('listitem').first() : button(page, 'Quick Facts');
      await expect(facts).toBeInViewport(WHOLE);
      await expectAccessible(page);

      await button(page, 'Back').click();
      await expect(rail).toHaveCount(0);
    });
  });
}

test('zoomed to 200%, one button opens all five reactions, and a guest comes back to them', async ({
  page,
  newsroom,
}) => {
  await page.setViewportSize({ width: 195, height: 422 });
  await openSpectrum(page, newsroom);
  await expect(button(page, 'Disagree')).toHaveCount(0);
  await button(page, 'React').tap();
  await choiceButton(page, 'disagree').tap();
  await expect(page).toHaveURL(/\/sign-in$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Back').tap();
  for (const choice of CHOICES) await expect(choiceButton(page, choice)).toBeInViewport(WHOLE);
  await expectAccessible(page);
});
