import { spectrumPath } from '@opinion-spectrum/contract';

import { expect, type Phone, test } from './fixtures';
import { enterPassword, expectPosition, expectTopic, refusal, swipeLeft } from './steps';

const ANNOUNCE = {
  ios: 'AccessibilityManager.announceForAccessibilityWithOptions',
  android: 'AccessibilityInfo.announceForAccessibility',
};
const spoken = (phone: Phone) => phone.callsTo(ANNOUNCE[phone.platform]).map(([words]) => words);

test('an error is read aloud, once', async ({ phone }) => {
  phone.network.route(/auth\/sign-in/, refusal(400));
  await phone.launch('/sign-in');
  await enterPassword(phone, 'reader@example.org');
  await expect(phone.getByText('The server refused.')).toBeVisible();
  expect(spoken(phone)).toEqual(['The server refused.']);
});

test('the place in the carousel is read when it changes, and not before', async ({
  phone,
  newsroom,
}) => {
  const older = await newsroom.publish();
  const newer = await newsroom.publish();
  await phone.launch();
  await expectTopic(phone, newer.title);
  await swipeLeft(phone);
  await expectTopic(phone, older.title);
  expect(spoken(phone)).toEqual(['2 of 2']);
});

test('the spectrum is adjustable', async ({ phone, newsroom }) => {
  await phone.launch(spectrumPath((await newsroom.publish()).id, 1));
  const slider = phone.getByRole('slider');
  // On iOS a `role` outranks this, and no `role` gives the adjustable trait.
  const { accessibilityRole, role } = (await slider.view()).props;
  expect([accessibilityRole, role]).toEqual(['adjustable', undefined]);
  await slider.accessibilityAction('increment');
  await expectPosition(phone, 2);
});
