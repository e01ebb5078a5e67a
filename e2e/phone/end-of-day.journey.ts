import { type Choice, DAY_MS } from '@opinion-spectrum/contract';

import { readRealData, REAL_DATA_DIR } from '../../api/test/support/drafts';
import { crowdReacts, quickReader, reactTo } from '../support/reactions';
import { expect, SCREENS, test } from './fixtures';
import { expectTopic, launchAs, tab, toggle } from './steps';

const LEFT: Choice[] = ['strong_support', 'support_some', 'disagree', 'strong_oppose'];
const RIGHT: Choice[] = ['strong_oppose', 'support_some', 'support_some', 'strong_support'];

test("yesterday's ending leads to its recap, the reminder and the next unfinished topic", async ({
  phone,
  newsroom,
}) => {
  const reader = await quickReader(newsroom);
  for (const days of [0, 1, 2, 3]) {
    const publishAt = new Date(Date.now() - days * DAY_MS);
    const topic = await newsroom.publish({ title: `Topic ${days + 1}`, publishAt });
    if (days === 1 || days === 2) await reactTo(reader, topic, LEFT);
  }
  await launchAs(phone, reader);
  await phone.getByRole('link', { name: /^How yesterday ended: Topic 2 Too few/ }).tap();
  await expect(phone.getByText('2 debates from the past week are waiting')).toBeVisible();
  await toggle(phone, 'Remind me each day').tap();
  await expect(toggle(phone, 'Remind me each day')).toBeChecked();
  expect((await reader.get('/settings')).body.notifyDaily).toBe(true);
  await expect(phone).toBeUsable();

  await phone.button('Next topic: Topic 4').tap();
  await expectTopic(phone, 'Topic 4');

  // From another tab, a link on the recap also leads back to the carousel.
  await tab(phone, 'Search').tap();
  await phone.getByRole('link', { name: /Topic 3/ }).tap();
  await phone.getByText('See the recap').first().tap();
  await phone.getByRole('link', { name: 'Today: Topic 1' }).tap();
  await expectTopic(phone, 'Topic 1');
  await expect(phone.getByText('How yesterday ended')).toHaveCount(0);
});

for (const [size, phoneScreen] of Object.entries({
  ...SCREENS,
  'large-text': { ...SCREENS.regular, fontScale: 2 },
})) {
  test.describe(`on a ${size} screen`, () => {
    test.use({ phoneScreen });
    test.skip(!REAL_DATA_DIR, 'Needs REAL_DATA_DIR');

    test('the recap and Your range open on their charts, with real text', async ({
      phone,
      newsroom,
    }) => {
      const topic = await newsroom.publish(readRealData('topics.json')[3]);
      await crowdReacts(newsroom, topic, [...Array(4).fill(LEFT), ...Array(5).fill(RIGHT)]);
      const reader = await quickReader(newsroom);
      await reactTo(reader, topic, LEFT);
      await launchAs(phone, reader, `/topic/${topic.id}/recap`);
      await expect(phone.getByText(/leaning right/)).toBeInViewport();
      await expect(phone).toBeUsable();
      await phone.launch('/range');
      await expect(phone.getByRole('img', { name: /^Your weeks/ })).toBeInViewport();
      await expect(phone).toBeUsable();
    });
  });
}
