import { MINUTE_MS, SECOND_MS, WORDING } from '@opinion-spectrum/contract';

import { readRealData, REAL_DATA_DIR } from '../../api/test/support/drafts';
import { BUILT_FOR } from '../../scripts/phone-bundles';
import { daysAgo, publishDaily } from '../support/carousel';
import { expect, SCREENS, test } from './fixtures';
import {
  applyFilter,
  expectPosition,
  expectTopic,
  heading,
  openSpectrum,
  refusal,
  swipeLeft,
  swipeRight,
  tab,
} from './steps';

const sportsEveryOtherDay = (number: number) => (number % 2 ? {} : { category: 'Sports' });

test('acceptance 1: an empty database shows "No topics yet"', async ({ phone }) => {
  await phone.launch();
  await expect(heading(phone, 'No topics yet')).toBeInViewport();
});

test('swipes turn the topics, and a second tap on the tab returns to the newest', async ({
  phone,
  newsroom,
}) => {
  await publishDaily(newsroom, 4);
  await phone.launch();
  await expectTopic(phone, 'Topic 1');
  for (const number of [2, 3, 4]) {
    await swipeLeft(phone);
    await expectTopic(phone, `Topic ${number}`);
  }
  expect(phone.app.tree.window.text, 'only the neighbours are mounted').not.toContain('Topic 2');
  await swipeRight(phone);
  await openSpectrum(phone);
  await phone.button('Back').tap();
  await expectTopic(phone, 'Topic 3');

  await tab(phone, 'Topics').tap();
  await expectTopic(phone, 'Topic 1');
});

for (const phoneScreen of Object.values(SCREENS)) {
  test.describe(`${phoneScreen.width}×${phoneScreen.height}`, () => {
    test.use({ phoneScreen });
    test.skip(!REAL_DATA_DIR, 'Set REAL_DATA_DIR to a folder of real news text.');

    test('real input: the longest title and the button are in view, and the list opens an opinion', async ({
      phone,
      newsroom,
    }) => {
      const [draft] = readRealData('topics.json').sort((a, b) => b.title.length - a.title.length);
      await newsroom.publish(draft);
      await phone.launch();
      for (const name of [WORDING.spectrum, 'Filter', 'Politics', 'Save topic']) {
        await expect(phone.button(name)).toBeInViewport();
      }
      await phone.button(WORDING.hideIntroduction).tap();
      await expect(phone.getByText(WORDING.tagline)).toHaveCount(0);
      // Between the smallest phone's system bars, five lines of title need the introduction's room.
      await expectTopic(phone, draft.title);
      await phone.getByRole('link', { name: /^Leans right: / }).tap();
      await expectPosition(phone, 3);
    });
  });
}

test('an upward drag scrolls the facts, and turns no page', async ({ phone, newsroom }) => {
  const facts = [1, 2, 3, 4, 5, 6].map((nth) => ({
    text: `Fact ${nth} ${'is long. '.repeat(16)}`,
  }));
  await publishDaily(newsroom, 2, () => ({ facts }));
  await phone.launch();
  await expectTopic(phone, 'Topic 1');
  await expect(phone.getByText('Fact 6')).not.toBeInViewport();

  for (const dy of [-400, -400, -200]) await phone.swipe({ dx: -40, dy });
  await expect(phone.getByText('Fact 6')).toBeInViewport();
  await expect(heading(phone, 'Topic 1')).toBeVisible();
});

test('acceptance 8: a filter of Sports lists only Sports, also after a restart', async ({
  phone,
  newsroom,
}) => {
  await publishDaily(newsroom, 4, sportsEveryOtherDay);
  await phone.launch();
  await applyFilter(phone, 'Sports');
  await expectTopic(phone, 'Topic 2');
  await phone.launch();
  await expectTopic(phone, 'Topic 2');
  await swipeLeft(phone);
  await expectTopic(phone, 'Topic 4');

  await applyFilter(phone, 'Culture', 'Sports');
  await expect(heading(phone, 'No topics match your filter')).toBeVisible();
  await phone.button('Clear filter').tap();
  await expectTopic(phone, 'Topic 1');
});

test('a later topic waits behind the pill, and a launch opens on the newest', async ({
  phone,
  newsroom,
}) => {
  await newsroom.publish({ title: 'Old', publishAt: daysAgo(2) });
  await phone.launch();
  await expectTopic(phone, 'Old');

  await phone.setAppState('background');
  await newsroom.publish({ title: 'Newer', publishAt: daysAgo(1) });
  await phone.wait(2 * MINUTE_MS);
  await phone.setAppState('active');
  await expect(phone.button('New topic')).toBeInViewport();
  await expect(heading(phone, 'Old')).toBeVisible();
  await phone.button('New topic').tap();
  await expectTopic(phone, 'Newer');

  await newsroom.publish({ title: 'Newest' });
  await phone.launch();
  await expectTopic(phone, 'Newest');
});

test('offline, saved topics show under the banner and can be filtered', async ({
  phone,
  newsroom,
}) => {
  await publishDaily(newsroom, 4, sportsEveryOtherDay);
  await phone.launch();
  await expectTopic(phone, 'Topic 1');
  await phone.wait(5 * SECOND_MS);
  await phone.setOnline(false);

  await phone.launch();
  await expect(phone.getByText(WORDING.offline)).toBeVisible();
  await expect(phone.getByText('Facts read')).toBeVisible();
  await applyFilter(phone, 'Sports');
  await expectTopic(phone, 'Topic 2');
});

test('loading gives way to a failure, and trying again to the topic', async ({
  phone,
  newsroom,
}) => {
  await publishDaily(newsroom, 1);
  const release = phone.network.hold(/topics/);
  const mend = phone.network.route(/topics/, refusal(500));
  await phone.launch();
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  release();
  await expect(heading(phone, "Topics didn't load")).toBeVisible();

  mend();
  await phone.button('Try again').tap();
  await expectTopic(phone, 'Topic 1');
});

test("a link opens its topic whatever the filter, and Share hands it to the system's sheet", async ({
  phone,
  newsroom,
}) => {
  const [{ id }] = await publishDaily(newsroom, 2, sportsEveryOtherDay);
  await phone.launch();
  await applyFilter(phone, 'Sports');
  await tab(phone, 'Settings').tap();
  await phone.openLink(`/topic/${id}`);
  await expectTopic(phone, 'Topic 1');

  await phone.button('Share').tap();
  const method =
    phone.platform === 'ios'
      ? 'ActionSheetManager.showShareActionSheetWithOptions'
      : 'ShareModule.share';
  expect(JSON.stringify(phone.callsTo(method))).toContain(`${BUILT_FOR}/topic/${id}`);

  await phone.openLink('/topic/nothing');
  await expect(heading(phone, 'Topic not found')).toBeVisible();
});
