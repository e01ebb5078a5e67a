import { CHOICE_LABELS, CHOICES, MINUTE_MS } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { succeeded } from '../../api/test/support/client';
import { expectAccessible } from '../support/accessibility';
import { button, enterPassword, field } from '../support/accounts';
import { SMALL_PHONE } from '../support/browser';
import { expect, test } from '../support/fixtures';
import {
  choiceButton,
  choose,
  crowdReacts,
  expectChosen,
  expectShares,
  expectUnchosen,
  openAfterFourOthers,
  panel,
  queuedChoices,
  quickReader,
  REACTION_CALL,
  reactionStatus,
  reactTo,
  savedChoices,
  stallNext,
  turnTo,
} from '../support/reactions';
import { expectPosition, openSpectrum } from '../support/spectrum';

async function expectOnlyReaction(page: Page) {
  await expect(reactionStatus(page)).toHaveText('1 reaction, yours. Too few reactions yet.');
}

const bars = (page: Page) => panel(page).getByTestId('choice-bar');

/** Each bar's share of the five bars' heights together. */
const barShares = (page: Page) =>
  bars(page).evaluateAll((drawn) => {
    const heights = drawn.map((bar) => bar.getBoundingClientRect().height);
    const whole = heights.reduce((sum, height) => sum + height, 0);
    return heights.map((height) => Math.round((height / whole) * 100));
  });

test('check 5: a reaction reveals the breakdown, with the vote counted', async ({
  page,
  newsroom,
}) => {
  const { reader } = await openAfterFourOthers(page, newsroom);
  await expect(panel(page).getByRole('button')).toHaveText(Object.values(CHOICE_LABELS));
  await expectAccessible(page);

  const { reached } = await stallNext(page, REACTION_CALL);
  await choose(page, 'not_full_picture');
  await expect(panel(page)).not.toContainText('%');
  await (await reached).continue();

  await expectShares(page, [40, 0, 40, 20, 0]);
  await expect(reactionStatus(page)).toHaveText('5 reactions, including yours');
  await expect(reactionStatus(page).getByRole('img')).toHaveAccessibleName(
    "You chose Doesn't paint the full picture. 5 reactions: Strongly support 40%, Support some of it 0%, Doesn't paint the full picture 40%, Disagree 20%, Strongly oppose 0%.",
  );
  await expect.poll(() => barShares(page)).toEqual([40, 0, 40, 20, 0]);
  const fills = await bars(page)
    .locator('rect')
    .evaluateAll((rects) => rects.map((r) => r.getAttribute('fill')));
  expect(fills.map((fill) => fill === fills[2])).toEqual([false, false, true, false, false]);
  expect(await savedChoices(reader)).toEqual({ 1: 'not_full_picture' });
  await expectAccessible(page);
});

test('check 6: a changed reaction keeps the total and shifts the counts by one', async ({
  page,
  newsroom,
}) => {
  await openAfterFourOthers(page, newsroom);
  await choose(page, 'not_full_picture');
  await expectShares(page, [40, 0, 40, 20, 0]);

  await choose(page, 'strong_support');
  await expectShares(page, [60, 0, 20, 20, 0]);
  await expect(reactionStatus(page)).toHaveText('5 reactions, including yours');
  await expect.poll(() => barShares(page)).toEqual([60, 0, 20, 20, 0]);
});

test('under five reactions there are no figures, and a return brings new ones', async ({
  page,
  newsroom,
}) => {
  const topic = await openSpectrum(page, newsroom, { reader: await quickReader(newsroom) });
  await choiceButton(page, 'disagree').press('Space');
  await expectOnlyReaction(page);
  await expectChosen(page, 'disagree');
  await expect(panel(page)).not.toContainText('%');

  await page.keyboard.press('ArrowRight');
  await expectPosition(page, 2);
  await expectUnchosen(page);
  await crowdReacts(newsroom, topic, Array(4).fill(['support_some']));
  await turnTo(page, 1);
  await expectShares(page, [0, 80, 0, 20, 0]);
});

test('a choice made on another device comes back, and a late read undoes no newer one', async ({
  page,
  newsroom,
}) => {
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  await reactTo(reader, topic, ['disagree']);
  await page.reload();
  await expectChosen(page, 'disagree');
  await expectShares(page, [40, 0, 20, 40, 0]);

  await page.goto('/api/v1/health');
  const stalled = [await stallNext(page, '**/me/reactions*'), await stallNext(page, '**/tally')];
  await page.goBack();
  const reads = await Promise.all(stalled.map(({ reached }) => reached));
  const oldAnswers = await Promise.all(reads.map((read) => read.fetch()));
  await choose(page, 'support_some');
  await expectShares(page, [40, 20, 20, 20, 0]);

  // Any read that follows would put things right again, and so hide a fault.
  await page.route(/\/(me\/reactions|tally)/, () => {});
  await Promise.all(reads.map((read, index) => read.fulfill({ response: oldAnswers[index] })));
  await page.evaluate(() => fetch('/api/v1/health').then(() => new Promise(requestAnimationFrame)));
  await expectChosen(page, 'support_some');
  await expectShares(page, [40, 20, 20, 20, 0]);
});

test("turning back shows another device's change, with the figures that count it", async ({
  page,
  newsroom,
}) => {
  const { topic, reader } = await openAfterFourOthers(page, newsroom);
  await choose(page, 'support_some');
  await expectShares(page, [40, 20, 20, 20, 0]);
  await turnTo(page, 2);
  await page.route('**/me/reactions*', () => {});
  await reactTo(reader, topic, ['strong_oppose']);
  await turnTo(page, 1);

  await expectShares(page, [40, 0, 20, 20, 20]);
  await expectChosen(page, 'strong_oppose');
});

test('choices that fail to load on a new device offer one retry, even after a tap', async ({
  page,
  newsroom,
}) => {
  const reader = await quickReader(newsroom);
  await page.route('**/me/reactions*', (route) => route.fulfill({ status: 500, json: {} }));
  const topic = await openSpectrum(page, newsroom, { reader, position: 2 });
  await reactTo(reader, topic, ['disagree']);
  await choose(page, 'support_some');
  await expectOnlyReaction(page);
  await turnTo(page, 1);
  await expect(reactionStatus(page)).toContainText("Your earlier reactions didn't load.");
  await expect(page.getByRole('button', { name: /Retry|Try again/ })).toHaveCount(1);

  await page.unrouteAll();
  await panel(page).getByRole('button', { name: 'Try again' }).tap();
  await expectChosen(page, 'disagree');
});

test('a reaction that an editor discarded goes, and the reader can react afresh', async ({
  page,
  newsroom,
}) => {
  const { topic } = await openAfterFourOthers(page, newsroom);
  await choose(page, 'disagree');
  await expectShares(page, [40, 0, 20, 40, 0]);
  await turnTo(page, 2);

  topic.opinions[0].url = 'https://example.org/another-article';
  const editor = await newsroom.editor();
  await succeeded(editor.put(`/editor/topics/${topic.id}`, { ...topic, reactions: 'discard' }));
  await turnTo(page, 1);
  await expectUnchosen(page);
  await expect(panel(page)).not.toContainText('%');

  await choose(page, 'support_some');
  await expectOnlyReaction(page);
});

test.describe('on the smallest phone, with reduced motion', () => {
  test.use({ ...SMALL_PHONE, contextOptions: { reducedMotion: 'reduce' } });

  test('the result appears in view, without growing bars', async ({ page, newsroom }) => {
    await openAfterFourOthers(page, newsroom);
    await page.evaluate(() => {
      const heights = ((window as any).barHeights = new Set());
      new MutationObserver(() =>
        document
          .querySelectorAll('[data-testid=choice-bar]')
          .forEach((bar) => heights.add(bar.clientHeight)),
      ).observe(document.body, { subtree: true, childList: true, attributes: true });
    });
    await choose(page, 'disagree');
    await expectShares(page, [40, 0, 20, 40, 0]);

    for (const choice of CHOICES) await expect(choiceButton(page, choice)).toBeInViewport();
    const heights = await page.evaluate(() => [...(window as any).barHeights].sort());
    expect(heights).toEqual([0, 12, 24]);
  });
});

test.describe("a guest's tap", () => {
  async function tapAsGuest(page: Page, newsroom) {
    const topic = await openSpectrum(page, newsroom, { position: 3 });
    await choiceButton(page, 'support_some').tap();
    await expect(page).toHaveURL(/\/sign-in$/);
    return topic;
  }

  async function askForLink(page: Page, newsroom, email: string) {
    await field(page, 'Email').fill(email);
    await button(page, 'Email me a link').tap();
    return /\S+\/sign-in\/verify\?\S+/.exec((await newsroom.mailbox.next(email)).text)![0];
  }

  async function expectSaved(page: Page) {
    await expectPosition(page, 3);
    await expectChosen(page, 'support_some');
    await expectOnlyReaction(page);
  }

  test('check 7: it opens Sign-in, and returns to the same opinion with the reaction saved', async ({
    page,
    newsroom,
  }) => {
    const reader = await newsroom.reader();
    await tapAsGuest(page, newsroom);
    await enterPassword(page, reader.user.email);

    await expectSaved(page);
    expect(await savedChoices(reader)).toEqual({ 3: 'support_some' });
    expect(await queuedChoices(page)).toEqual([]);
  });

  test('is saved when an email link opens a new tab, and both tabs return', async ({
    page,
    context,
    newsroom,
  }) => {
    await tapAsGuest(page, newsroom);
    const link = await askForLink(page, newsroom, 'new@example.org');
    const newTab = await context.newPage();
    await newTab.goto(link);
    await button(newTab, 'Confirm sign-in').tap();

    await expectSaved(newTab);
    await page.bringToFront();
    await expectSaved(page);
  });

  test('is saved when an email link restarts the app', async ({ page, context, newsroom }) => {
    await tapAsGuest(page, newsroom);
    const link = await askForLink(page, newsroom, 'new@example.org');
    await page.close();
    const restarted = await context.newPage();
    await restarted.goto(link);
    await button(restarted, 'Confirm sign-in').tap();

    await expectSaved(restarted);
  });

  test('is saved by a link although the guest went back to read on', async ({ page, newsroom }) => {
    const topic = await tapAsGuest(page, newsroom);
    const link = await askForLink(page, newsroom, 'new@example.org');
    await button(page, 'Back').tap();
    await turnTo(page, 4);
    await page.goto(link);
    await expect(
      page.getByText(`“Support some of it” for an opinion in “${topic.title}”`),
    ).toBeVisible();
    await button(page, 'Confirm sign-in').tap();

    await expectSaved(page);
  });

  test('is not saved by a sign-in from Settings, which says so', async ({ page, newsroom }) => {
    const reader = await newsroom.reader();
    const topic = await tapAsGuest(page, newsroom);
    await reactTo(reader, topic, [null, null, 'disagree']);
    await page.goto('/settings');
    await button(page, 'Sign in').tap();
    await expect(page).toHaveURL(/\/sign-in$/);
    await enterPassword(page, reader.user.email);

    await expect(page.getByText(`reaction to “${topic.title}” wasn't saved`)).toBeVisible();
    expect(await queuedChoices(page)).toEqual([]);
    expect(await savedChoices(reader)).toEqual({ 3: 'disagree' });
  });

  test('can be turned down at Sign-in', async ({ page, newsroom }) => {
    await tapAsGuest(page, newsroom);
    await expect(button(page, "Don't save")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Don't save").tap();
    await expect(page.getByText('Signing in saves')).toBeHidden();
    expect(await queuedChoices(page)).toEqual([]);
  });

  test("is discarded by leaving Sign-in, by its own Back or the browser's", async ({
    page,
    newsroom,
  }) => {
    await tapAsGuest(page, newsroom);
    expect(await queuedChoices(page)).toEqual(['support_some']);
    await button(page, 'Back').tap();
    await expectUnchosen(page);
    await expect.poll(() => queuedChoices(page)).toEqual([]);

    await choiceButton(page, 'disagree').tap();
    await expect(page).toHaveURL(/\/sign-in$/);
    await page.goBack();
    await expectUnchosen(page);
    await expect.poll(() => queuedChoices(page)).toEqual([]);
  });

  test('lapses when it is forgotten, and says so', async ({ page, newsroom }) => {
    const reader = await newsroom.reader();
    await tapAsGuest(page, newsroom);
    await page.clock.setSystemTime(Date.now() + 31 * MINUTE_MS);
    await enterPassword(page, reader.user.email);

    await expect(page.getByText('it waited too long for a sign-in')).toBeVisible();
    await expectPosition(page, 3);
    await expectUnchosen(page);
    expect(await queuedChoices(page)).toEqual([]);
    expect(await savedChoices(reader)).toEqual({});
  });
});
