import { spectrumPath, topicPath } from '@opinion-spectrum/contract';

import { expect, type Phone, test } from './fixtures';
import { expectPosition, expectTopic, field, heading, tab } from './steps';

/** iOS has no system Back on a screen that a link opened. */
const goBack = (phone: Phone) =>
  phone.platform === 'ios' ? phone.button('Back').tap() : phone.back();
const exits = (phone: Phone) =>
  phone.callsTo('DeviceEventManager.invokeDefaultBackPressHandler').length;

test("from a newsletter's link, Back leads up through the topic to the carousel", async ({
  phone,
  newsroom,
}) => {
  const topic = await newsroom.publish();
  const newest = await newsroom.publish();
  await phone.launch(spectrumPath(topic.id));
  await expectPosition(phone, 1);

  await goBack(phone);
  await expect(heading(phone, 'Topic')).toBeVisible();
  await expectTopic(phone, topic.title);
  await goBack(phone);
  await expectTopic(phone, newest.title);
  expect(exits(phone)).toBe(0);

  await phone.back();
  expect(exits(phone)).toBe(phone.platform === 'android' ? 1 : 0);
});

test('a link to the running app opens its own topic, and Back returns to where the reader was', async ({
  phone,
  newsroom,
}) => {
  const shared = await newsroom.publish();
  const reading = await newsroom.publish();
  await phone.launch(spectrumPath(reading.id, 3));
  await expectPosition(phone, 3);

  await phone.openLink(spectrumPath(shared.id));
  await expect(phone.getByText(shared.title)).toBeVisible();
  await expectPosition(phone, 1);
  await goBack(phone);
  await expect(phone.getByText(reading.title)).toBeVisible();
  await expectPosition(phone, 3);

  await phone.openLink(`${topicPath(shared.id)}/?utm_source=chat#top`);
  await expectTopic(phone, shared.title);
});

test('a link to nothing says so, and Back leads to the carousel', async ({ phone, newsroom }) => {
  const topic = await newsroom.publish();
  await phone.launch(`${topicPath(topic.id)}/spectru`);
  await expect(heading(phone, 'Not found')).toBeVisible();
  await goBack(phone);
  await expectTopic(phone, topic.title);
  expect(exits(phone)).toBe(0);
});

test('a mailed sign-in link starts the app and signs in', async ({ phone, newsroom }) => {
  const email = 'reader@example.org';
  await phone.launch('/sign-in');
  await field(phone, 'Email').fill(email);
  await phone.button(/^Email me/).tap();
  const { text } = await newsroom.mailbox.next(email);

  await phone.launch(text!.match(/http\S+token=\S+/)![0]);
  await phone.button('Confirm sign-in').tap();
  await tab(phone, 'Settings').tap();
  await expect(phone.button(/^Sign out/)).toBeVisible();
});
