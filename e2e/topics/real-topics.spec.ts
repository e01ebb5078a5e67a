import { CHOICE_LABELS, WORDING } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import { readRealData, REAL_DATA_DIR } from '../../api/test/support/drafts';
import { button, openAs } from '../support/accounts';
import { LAPTOP, PHONE, SMALL_PHONE } from '../support/browser';
import {
  applyFilter,
  expectTopic,
  pageThrough,
  publishDaily,
  swipeToOlder,
  titleOf,
} from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { swipe } from '../support/gestures';
import { appIsReady, openApp } from '../support/open-app';
import { expectPosition, topCard } from '../support/spectrum';

test.skip(!REAL_DATA_DIR, 'Set REAL_DATA_DIR to a folder of real news text.');

test('real input: the longest titles, the categories and the button are in view without scrolling', async ({
  page,
  newsroom,
}) => {
  const drafts = readRealData('topics.json').sort((a, b) => b.title.length - a.title.length);
  const topics = await publishDaily(newsroom, 5, (number) => drafts[number - 1]);
  for (const { viewport } of [SMALL_PHONE, PHONE, LAPTOP]) {
    await page.setViewportSize(viewport);
    await openApp(page);
    for (const { title } of topics) {
      await expectTopic(page, title);
      await expect(titleOf(page)).toBeInViewport({ ratio: 1 });
      for (const name of [
        WORDING.spectrum,
        WORDING.hideIntroduction,
        'Filter',
        'All',
        'Politics',
        'Save topic',
      ]) {
        await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      }
      await page.keyboard.press('ArrowRight');
    }
  }
});

test('real input: a reader pages through every topic, filters, swipes a spectrum and reacts', async ({
  page,
  newsroom,
}) => {
  test.slow();
  const drafts = readRealData('topics.json');
  const topics = await publishDaily(newsroom, drafts.length, (number) => drafts[number - 1]);
  const reader = await newsroom.reader();
  await openAs(page, reader, '/');
  await appIsReady(page);

  await pageThrough(
    page,
    drafts.map(({ title }) => title),
  );
  await expect(page.getByText(`${drafts.length} of ${drafts.length}`)).toBeVisible();

  const [first, second] = topics.filter(({ category }) => category === 'International');
  await applyFilter(page, 'International');
  await expectTopic(page, first.title);
  await swipeToOlder(page);
  await expectTopic(page, second.title);

  await button(page, WORDING.spectrum).tap();
  await expectPosition(page, 1);
  for (const position of [2, 3, 4]) {
    await swipe(page, { dx: 180 });
    await expectPosition(page, position);
  }
  const opinion = second.opinions.find(({ position }) => position === 4);
  await expect(topCard(page)).toContainText(opinion.headline);

  await button(page, CHOICE_LABELS.not_full_picture).tap();
  await expect(page.getByText('Too few reactions yet')).toBeInViewport();
  await expect
    .poll(async () => (await succeeded(reader.get('/me/reactions'))).reactions)
    .toMatchObject([{ opinionId: opinion.id, choice: 'not_full_picture' }]);
});
