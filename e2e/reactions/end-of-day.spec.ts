import type { Choice } from '@opinion-spectrum/contract';

import { readRealData, REAL_DATA_DIR, validDraft } from '../../api/test/support/drafts';
import { expectAccessible } from '../support/accessibility';
import { button, openAs } from '../support/accounts';
import { card, expectTopic, publishDaily, storageKey, swipeToNewer } from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { crowdReacts, quickReader, reactTo } from '../support/reactions';

const LEFT: Choice[] = ['strong_support', 'support_some', 'disagree', 'strong_oppose'];
const RIGHT: Choice[] = ['strong_oppose', 'support_some', 'support_some', 'strong_support'];
const CROWD = [...Array(5).fill(LEFT), ...Array(5).fill(RIGHT)];

test("the recap ends with the week's unread debates and one offer, and Next topic turns the carousel", async ({
  page,
  newsroom,
}) => {
  const topics = await publishDaily(newsroom, 8);
  const reader = await quickReader(newsroom);
  for (const index of [0, 1, 3, 4, 5]) await reactTo(reader, topics[index], LEFT);
  await openAs(page, reader, `/topic/${topics[0].id}/recap`);
  await expect(page.getByRole('heading', { name: 'Done for today' })).toBeVisible();
  await expect(page.getByRole('link', { name: /: Topic \d$/ })).toHaveText([/Topic 3/, /Topic 7/]);
  await page.getByRole('switch', { name: 'Newsletter' }).tap();
  await expect.poll(async () => (await reader.get('/settings')).body.newsletter).toBe(true);
  await expectAccessible(page);

  await button(page, 'Next topic: Topic 3').tap();
  await expectTopic(page, 'Topic 3');
  await swipeToNewer(page);
  await expectTopic(page, 'Topic 2');

  await page.goto(`/topic/${topics[1].id}/recap`);
  await expect(button(page, 'Next topic: Topic 3')).toBeVisible();
  await expect(page.getByText('Catch the next debate')).toHaveCount(0);
});

test('an offer that was seen and passed over is not made again', async ({ page, newsroom }) => {
  const [, first, second] = await publishDaily(newsroom, 3);
  const reader = await quickReader(newsroom);
  for (const topic of [first, second]) await reactTo(reader, topic, LEFT);
  await openAs(page, reader, `/topic/${first.id}/recap`);
  await page.getByRole('switch', { name: 'Newsletter' }).scrollIntoViewIfNeeded();
  await expect
    .poll(() => page.evaluate((key) => localStorage[key] ?? '', storageKey('shown-once')))
    .toContain(first.id);

  await page.goto(`/topic/${second.id}/recap`, { waitUntil: 'networkidle' });
  await expect(page.getByRole('heading', { name: 'Done with this one' })).toBeVisible();
  await expect(button(page, 'Next topic: Topic 1')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test("today's card says how yesterday's debate ended, once, and moves no text", async ({
  page,
  newsroom,
}) => {
  const [, yesterday] = await publishDaily(newsroom, 3);
  await crowdReacts(newsroom, yesterday, CROWD);
  const reader = await quickReader(newsroom);
  await reactTo(reader, yesterday, LEFT);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/v1/topics/*/recap', (route) => held.then(() => route.continue()));
  await openAs(page, reader, '/');
  await expectTopic(page, 'Topic 1');
  const places = () =>
    Promise.all(
      [
        card(page).getByText('Quick Facts'),
        page.getByRole('button', { name: /^Opinion Spectrum/ }),
      ].map((part) => part.boundingBox()),
    );
  const before = await places();

  release();
  const ending = page.getByRole('link', { name: /^How yesterday ended/ });
  await expect(ending).toContainText('Both sides supported “Headline 2”');
  await expect(ending).toBeInViewport({ ratio: 1 });
  expect(await places()).toEqual(before);
  await expectAccessible(page);

  await ending.tap();
  await button(page, 'Next topic: Topic 3').tap();
  await expectTopic(page, 'Topic 3');
  await page.reload({ waitUntil: 'networkidle' });
  await expectTopic(page, 'Topic 1');
  await expect(ending).toHaveCount(0);
});

test('an unfinished recap keeps sources hidden under Argument first', async ({
  page,
  newsroom,
}) => {
  const opinions = validDraft().opinions.map((opinion) => ({
    ...opinion,
    headline: `${opinion.publication} says no`,
  }));
  const topic = await newsroom.publish({ opinions });
  const reader = await quickReader(newsroom);
  await reactTo(reader, topic, ['disagree']);
  await page.addInitScript(
    (key) => localStorage.setItem(key, '{"state":{"argumentFirst":true},"version":0}'),
    storageKey('spectrum'),
  );
  await openAs(page, reader, `/topic/${topic.id}/recap`);
  await expect(page.getByRole('link', { name: /says no/ })).toContainText([
    'Publication 1 says no',
    ...Array(3).fill('[source] says no'),
  ]);
});

test('with real text, each screen opens on its chart at three sizes', async ({
  page,
  newsroom,
}) => {
  test.skip(!REAL_DATA_DIR, 'Needs REAL_DATA_DIR');
  const topic = await newsroom.publish(readRealData('topics.json')[3]);
  await crowdReacts(newsroom, topic, CROWD);
  const reader = await quickReader(newsroom);
  await reactTo(reader, topic, LEFT);
  const bars = page.getByRole('img', { name: /Strongly oppose \d+%\.$/ });
  const screens = [
    {
      path: `/topic/${topic.id}/recap`,
      lead: page.getByTestId('common-ground'),
      inView: [0, 2, 2],
    },
    { path: '/range', lead: page.getByRole('img', { name: /^Your weeks/ }), inView: [0, 4, 4] },
  ];
  for (const { path, lead, inView } of screens) {
    await openAs(page, reader, path);
    for (const [index, [width, height]] of [
      [320, 568],
      [390, 844],
      [1280, 800],
    ].entries()) {
      await page.setViewportSize({ width, height });
      await expect(lead).toBeInViewport({ ratio: 1 });
      await expect(bars).toHaveCount(4);
      for (const bar of (await bars.all()).slice(0, inView[index]))
        await expect(bar).toBeInViewport({ ratio: 1 });
    }
  }
});
