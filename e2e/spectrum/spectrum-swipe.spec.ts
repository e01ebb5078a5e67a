import { validDraft } from '../../api/test/support/drafts';
import { LAPTOP } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { press, swipe } from '../support/gestures';
import {
  expectPosition,
  markerX,
  openSpectrum,
  sliderOf,
  stopPoint,
  topCard,
} from '../support/spectrum';

const headline = (page, position: number) =>
  page.getByRole('heading', { name: `Headline ${position}` });

test('check 4: a swipe to the right shows position 2 and moves the marker right', async ({
  page,
  newsroom,
}) => {
  await newsroom.publish();
  await page.goto('/');
  await page.getByRole('button', { name: 'Opinion Spectrum' }).tap();
  await expectPosition(page, 1);
  await expect(headline(page, 1)).toBeVisible();
  await expect(page.getByText('Swipe right to go further right')).toBeVisible();
  const before = await markerX(page);

  await swipe(page, { from: { x: 80, y: 480 }, dx: 220 });

  await expectPosition(page, 2);
  await expect(headline(page, 2)).toBeInViewport();
  await expect(headline(page, 1)).toHaveCount(0);
  expect(await markerX(page)).toBeGreaterThan(before);
  await expect(page.getByText('Swipe right to go further right')).toHaveCount(0);
});

test('the top card and the marker follow the finger either way, over a card that stays', async ({
  page,
  newsroom,
}) => {
  await openSpectrum(page, newsroom, { position: 2 });
  const middleOf = async (position: number) => {
    const card = page.locator('[role=group]', { hasText: `Headline ${position}` });
    const box = (await card.boundingBox())!;
    return box.x + box.width / 2;
  };
  const [centre, rest] = [await middleOf(2), await markerX(page)];

  const finger = await press(page, { from: { x: 195, y: 480 } });
  await finger.move({ dx: 120, ms: 600 });
  await expect.poll(() => middleOf(2)).toBeGreaterThan(centre + 80);
  expect(await middleOf(3)).toBeCloseTo(centre, 0);
  expect(await markerX(page)).toBeGreaterThan(rest + 10);

  await finger.move({ dx: -220, ms: 1200 });
  await expect.poll(() => middleOf(2)).toBeLessThan(centre - 80);
  expect(await middleOf(1)).toBeCloseTo(centre, 0);
  expect(await markerX(page)).toBeLessThan(rest - 10);

  await finger.lift();
  await expectPosition(page, 2);
});

for (const by of ['touch', 'mouse'] as const) {
  test.describe(`by ${by}`, () => {
    if (by === 'mouse') test.use(LAPTOP);

    test('a flick or a drag past half turns exactly one page, 50 times out of 50', async ({
      page,
      newsroom,
    }) => {
      await openSpectrum(page, newsroom);
      const deck = (await page.getByTestId('opinion-deck').boundingBox())!;
      const strokes = [
        [{ dx: 45, ms: 48 }],
        [{ dx: deck.width * 0.55, ms: 1500 }],
        [{ dx: deck.width * 0.8, ms: 64 }],
        // A finger often slips back a little as it lifts.
        [
          { dx: deck.width * 0.82, ms: 96 },
          { dx: -6, ms: 32 },
        ],
        [{ dx: 90, ms: 96 }],
      ];

      let position = 1;
      for (let turn = 0; turn < 50; turn += 1) {
        const direction = turn % 6 < 3 ? 1 : -1;
        const x = deck.x + (direction > 0 ? 30 : deck.width - 30);
        const pointer = await press(page, { by, from: { x, y: deck.y + 120 } });
        for (const { dx, ms } of strokes[turn % strokes.length]!) {
          await pointer.move({ dx: dx * direction, ms });
        }
        await pointer.lift();
        position += direction;
        await expect(sliderOf(page), `turn ${turn}`).toHaveAttribute(
          'aria-valuenow',
          `${position}`,
        );
      }
      await expectPosition(page, position);
    });

    test('flicks in quick succession each count once', async ({ page, newsroom }) => {
      await openSpectrum(page, newsroom);
      for (const [directions, position] of [
        [[1, 1], 3],
        [[-1, 1, 1], 4],
        [[-1, -1, -1, 1], 2],
      ] as const) {
        for (const direction of directions) await swipe(page, { by, dx: 60 * direction, ms: 32 });
        await expectPosition(page, position);
      }
    });

    test('a drag that starts on a reaction never reacts', async ({ page, newsroom }) => {
      const reader = await newsroom.reader();
      await openSpectrum(page, newsroom, { reader });
      const disagree = () => page.getByRole('button', { name: 'Disagree' });

      await swipe(page, { by, from: disagree(), dx: 70, ms: 900 });
      await swipe(page, { by, from: disagree(), dx: 100, ms: 80 });
      await expectPosition(page, 1);
      await swipe(page, { by, dx: 100, ms: 80 });
      await expectPosition(page, 2);
      await swipe(page, { by, from: disagree(), ms: 16 });

      const reactions = async () => (await reader.get('/me/reactions')).body.reactions;
      await expect.poll(reactions).toMatchObject([{ position: 2, choice: 'disagree' }]);
    });

    test('the bar takes a tap on a stop and a drag of the marker', async ({ page, newsroom }) => {
      await openSpectrum(page, newsroom);
      const [second, fourth] = [await stopPoint(page, 2), await stopPoint(page, 4)];
      await swipe(page, { by, from: fourth, ms: 16 });
      await expectPosition(page, 4);
      await expect(headline(page, 4)).toBeInViewport();

      const pointer = await press(page, { by, from: fourth });
      await pointer.move({ dx: second.x + 15 - fourth.x });
      await expect.poll(() => markerX(page)).toBeCloseTo(second.x + 15, -1);
      await pointer.lift();
      await expectPosition(page, 2);
      await expect(headline(page, 2)).toBeInViewport();
    });
  });
}

test('it does not loop, and a swipe against an end points the other way', async ({
  page,
  newsroom,
}) => {
  await openSpectrum(page, newsroom);
  await swipe(page, { dx: -150 });
  await expect(page.getByText('No further left. Swipe right.')).toBeVisible();
  await expectPosition(page, 1);

  await sliderOf(page).press('End');
  await swipe(page, { dx: 150 });
  await expect(page.getByText('No further right. Swipe left.')).toBeVisible();
  await expectPosition(page, 4);
});

test('a diagonal drag scrolls the opinion and turns nothing', async ({ page, newsroom }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const opinions = validDraft().opinions.map((one) => ({ ...one, headline: 'Long '.repeat(50) }));
  await openSpectrum(page, newsroom, { draft: { opinions } });
  await swipe(page, { from: { x: 100, y: 360 }, dx: 70, dy: -160 });
  await expect.poll(() => topCard(page).evaluate((card) => card.scrollTop)).toBeGreaterThan(60);
  await expectPosition(page, 1);
});

test('the deck keeps its opinion in view when the window changes size', async ({
  page,
  newsroom,
}) => {
  await openSpectrum(page, newsroom, { position: 3 });
  for (const width of [900, 320]) {
    await page.setViewportSize({ width, height: 700 });
    await expect(headline(page, 3)).toBeInViewport({ ratio: 1 });
    await expect(topCard(page)).toBeInViewport({ ratio: 1 });
    await expectPosition(page, 3);
  }
});
