import { validDraft } from '../../api/test/support/drafts';
import { expectAccessible } from '../support/accessibility';
import { button, openAs } from '../support/accounts';
import { LAPTOP, SMALL_PHONE } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { panel } from '../support/reactions';
import { swipe } from '../support/gestures';
import {
  expectPosition,
  flipArgumentFirst,
  openSpectrum,
  sliderOf,
  topCard,
} from '../support/spectrum';

function opinionsWith(changes) {
  return { opinions: validDraft().opinions.map((opinion) => ({ ...opinion, ...changes })) };
}

test('an opinion shows its parts, with the facts one tap away, and the method and Share under More', async ({
  page,
  context,
  newsroom,
}) => {
  const topic = await openSpectrum(page, newsroom, {
    draft: opinionsWith({ paywalled: true }),
    position: 2,
  });
  for (const words of ['Leans left', 'Headline 2', 'Publication 2', 'Desk 2', 'Paywalled']) {
    await expect(topCard(page).getByText(words)).toBeVisible();
  }
  await expect(topCard(page).getByRole('listitem')).toContainText(topic.opinions[1].bullets);
  await expectAccessible(page);

  await context.route('https://example.org/**', (route) => route.fulfill({ body: 'The original' }));
  const opening = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Read original' }).tap();
  await expect(await opening).toHaveURL(topic.opinions[1].url);
  await (await opening).close();

  for (const [sheet, words] of [
    ['Quick Facts', 'This is the fourth fact.'],
    ['How we place opinions', 'By the argument, not the outlet'],
  ] as const) {
    if (sheet !== 'Quick Facts') await button(page, 'More').tap();
    await button(page, sheet).tap();
    await expect(page.getByRole('dialog', { name: sheet }).getByText(words)).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('ArrowRight');
    await button(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expectPosition(page, 2);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'More').tap();
  await button(page, 'Share this opinion').tap();
  await expect(page.getByText('Link copied')).toBeVisible();
  const message = (await page.getByRole('alert').filter({ hasText: 'Link copied' }).boundingBox())!;
  expect(message.y + message.height).toBeLessThan((await panel(page).boundingBox())!.y);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
});

test('it opens at the first unread opinion, marks the stops, then offers the next topic', async ({
  page,
  newsroom,
}) => {
  const older = await newsroom.publish({ title: 'The older debate' });
  const { id } = await newsroom.publish();
  await openAs(page, await newsroom.reader(), `/topic/${id}/spectrum?position=9`);
  await expectPosition(page, 1);
  await button(page, 'Disagree').tap();
  await button(page, 'Further right').tap();
  await expectPosition(page, 2);
  for (const name of ['Left: Reacted to', 'Leans left: Read', 'Leans right: Not read yet']) {
    await expect(page.getByRole('img', { name, exact: true })).toBeVisible();
  }

  await page.reload();
  await expectPosition(page, 2);
  await page.goto(`/topic/${id}/spectrum`);
  await expectPosition(page, 3);
  await expect(page.getByText('Next topic')).toHaveCount(0);

  await button(page, 'Further right').tap();
  await expectAccessible(page);
  await button(page, 'Next topic: The older debate').tap();
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('heading', { name: older.title })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Quick Facts' })).toBeVisible();
});

test('turning adds nothing to the history, so Back leaves the spectrum', async ({
  page,
  newsroom,
}) => {
  await newsroom.publish();
  await page.goto('/');
  await button(page, 'Opinion Spectrum').tap();
  await expectPosition(page, 1);
  await swipe(page, { from: { x: 4, y: 480 }, dx: 250 });
  await expectPosition(page, 2);
  await page.goBack();
  await expect(page).toHaveURL('/');
  await button(page, 'Opinion Spectrum').tap();
  await expectPosition(page, 3);
});

test('a refetch brings a correction and leaves the reader where they are', async ({
  page,
  newsroom,
}) => {
  const topic = await openSpectrum(page, newsroom);
  await swipe(page, { dx: 100, ms: 80 });
  await expectPosition(page, 2);

  topic.opinions[1].headline = 'A corrected headline';
  await (await newsroom.editor()).put(`/editor/topics/${topic.id}`, topic);
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );

  await expect(page.getByRole('heading', { name: 'A corrected headline' })).toBeInViewport();
  await expectPosition(page, 2);
});

test('Argument first hides each source until the reader reacts or reveals it', async ({
  page,
  newsroom,
}) => {
  const { opinions, facts } = validDraft();
  Object.assign(opinions[0], {
    publication: 'The Harbour Post',
    byline: 'Transit Desk',
    headline: 'Fares | Harbour Post',
    paywalled: true,
  });
  Object.assign(opinions[1], { publication: 'Quay Review', url: 'https://quay.example/fares' });
  opinions[0].bullets[0] = 'It answers a piece in Quay Review.';
  Object.assign(facts[0], {
    text: 'A Quay Review poll found a tie.',
    sourceUrl: 'https://quay.example/poll',
  });
  await openSpectrum(page, newsroom, {
    draft: { opinions, facts },
    reader: await newsroom.reader(),
  });
  await expect(topCard(page)).toContainText('Transit Desk');

  await flipArgumentFirst(page);
  await page.reload();
  await expect(button(page, 'Reveal source')).toBeVisible();
  expect(await page.locator('#root').innerHTML()).not.toMatch(
    /Harbour|Transit|Quay|example|Paywall/,
  );
  await expectAccessible(page);
  await button(page, 'Quick Facts').tap();
  await expect(page.getByRole('dialog')).toContainText('A [source] poll');
  await expect(page.getByRole('dialog')).not.toContainText(/quay/i);
  await button(page, 'Close').tap();

  await button(page, 'Reveal source').tap();
  await expect(topCard(page)).toContainText('Transit Desk');
  await expect(topCard(page)).toContainText('It answers a piece in [source].');
  await flipArgumentFirst(page);
  await flipArgumentFirst(page);
  await expect(topCard(page)).not.toContainText('Harbour');
  await button(page, 'Strongly support').tap();
  await expect(topCard(page)).toContainText('The Harbour Post');
  await button(page, 'Further right').tap();
  await expectPosition(page, 2);
  await expect(topCard(page)).not.toContainText('Quay');
});

test.describe('with a keyboard', () => {
  test.use(LAPTOP);

  test('the bar is a slider with words, and arrows move one stop', async ({ page, newsroom }) => {
    await openSpectrum(page, newsroom, { draft: { leftLabel: 'Players', rightLabel: 'Owners' } });
    const slider = sliderOf(page);
    await expect(slider).toHaveAttribute('aria-valuemin', '1');
    await expect(slider).toHaveAttribute('aria-valuemax', '4');
    await expect(page.getByText('Swipe right for another view')).toBeVisible();

    await page.keyboard.press('ArrowRight');
    await expect(slider).toHaveAttribute('aria-valuetext', 'Leans: Players');
    for (const [key, words] of [
      ['ArrowRight', 'Leans: Owners'],
      ['End', 'Owners'],
      ['ArrowLeft', 'Leans: Owners'],
      ['Home', 'Players'],
    ] as const) {
      await slider.press(key);
      await expect(slider).toHaveAttribute('aria-valuetext', words);
    }
    await button(page, 'Further right, towards Owners').press('Enter');
    await expectPosition(page, 2);
    await button(page, 'Further left, towards Players').click();
    await expectPosition(page, 1);
    await expectAccessible(page);
  });

  test('Tab reaches only the top card, also after a turn from inside it', async ({
    page,
    newsroom,
  }) => {
    await openSpectrum(page, newsroom);
    await page.getByRole('link', { name: 'Read original' }).press('ArrowRight');
    await expectPosition(page, 2);
    await page.keyboard.press('Tab');
    await expect(topCard(page)).toBeFocused();

    const visited = new Set();
    for (let presses = 0; presses < 12; presses += 1) {
      await page.keyboard.press('Tab');
      const card = await page.evaluate(
        () => document.activeElement!.closest('[data-pager] [role=group][tabindex]')?.ariaLabel,
      );
      if (card) visited.add(card);
    }
    expect([...visited]).toEqual(['Leans left']);
  });
});

test('with reduced motion a turn draws no frames in between', async ({ page, newsroom }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSpectrum(page, newsroom);
  const drawn = await page.getByTestId('spectrum-marker').evaluateHandle((marker) => {
    const transforms = new Set([marker.style.transform]);
    new MutationObserver(() => transforms.add(marker.style.transform)).observe(marker, {
      attributes: true,
    });
    return transforms;
  });
  await button(page, 'Further right').tap();
  await expectPosition(page, 2);
  expect(await drawn.evaluate((transforms) => transforms.size)).toBe(2);
});

test.describe('on the smallest phone', () => {
  test.use(SMALL_PHONE);

  test('the longest text at 200% stays within the screen and in reach', async ({
    page,
    newsroom,
  }) => {
    const draft = {
      title: 'W'.repeat(120),
      leftLabel: 'W'.repeat(24),
      rightLabel: '🏟️'.repeat(24),
      ...opinionsWith({
        headline: 'M'.repeat(300),
        publication: 'صحيفة '.repeat(33),
        byline: 'B'.repeat(200),
        paywalled: true,
        bullets: ['👩‍👩‍👧'.repeat(200), 'שלום '.repeat(40), 'x'.repeat(200)],
      }),
    };
    await openSpectrum(page, newsroom, { draft });
    const spilling = await page.evaluate(() => {
      const texts = [...document.querySelectorAll<HTMLElement>('#root [dir=auto]')];
      for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        text.style.cssText += `font-size: calc(2 * ${fontSize}); line-height: calc(2 * ${lineHeight})`;
      }
      return texts
        .filter((text) => !text.closest('[aria-hidden=true]'))
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
        })
        .map((text) => text.textContent);
    });
    expect(spilling).toEqual([]);
    await expect
      .poll(() => topCard(page).evaluate((card) => card.clientHeight))
      .toBeGreaterThan(100);

    for (const name of ['Quick Facts', 'Further right', 'More', 'Strongly oppose']) {
      const control = page.getByRole('button', { name });
      await control.scrollIntoViewIfNeeded();
      await expect(control).toBeInViewport();
      await control.tap({ trial: true });
    }
  });
});
