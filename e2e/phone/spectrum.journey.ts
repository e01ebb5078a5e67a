import { MINUTE_MS } from '@opinion-spectrum/contract';

import { succeeded } from '../../api/test/support/client';
import { BUILT_FOR } from '../../scripts/phone-bundles';
import { spectrumOf } from '../support/reactions';
import { expect, test } from './fixtures';
import {
  expectPosition,
  expectTopic,
  heading,
  openSpectrum,
  swipeLeft,
  swipeRight,
  toggle,
} from './steps';

test('acceptance 4: a swipe to the right from position 1 shows position 2, and moves the marker', async ({
  phone,
  newsroom,
}) => {
  await phone.launch(spectrumOf(await newsroom.publish()));
  await expectPosition(phone, 1);
  const marker = phone.getByTestId('spectrum-marker');
  const before = await marker.boundingBox();

  await swipeLeft(phone);
  await expect(phone.getByText('No further left')).toBeVisible();
  await expectPosition(phone, 1);

  await swipeRight(phone);
  await expect(heading(phone, /^Headline/)).toHaveText('Headline 2');
  await expect(heading(phone, 'Headline 2')).toBeInViewport();
  expect((await marker.boundingBox()).x).toBeGreaterThan(before.x + before.width);
  expect(phone.callsTo('ExpoHaptics.selectionAsync')).toHaveLength(1);
});

test("the bar takes a drag, a tap and a screen reader's step", async ({ phone, newsroom }) => {
  await phone.launch(spectrumOf(await newsroom.publish()));
  const slider = phone.getByRole('slider');
  const { x, y, width, height } = await slider.boundingBox();
  await slider.drag({ dx: width / 2 });
  await expectPosition(phone, 4);
  await slider.accessibilityAction('decrement');
  await expectPosition(phone, 3);
  await phone.tapAt({ x: x + 10, y: y + height / 2 });
  await expectPosition(phone, 1);
});

test('a correction arrives without moving the reader', async ({ phone, newsroom }) => {
  const topic = await newsroom.publish();
  await phone.launch(spectrumOf(topic, 2));
  await expectPosition(phone, 2);
  await swipeRight(phone);

  await phone.setAppState('background');
  const editor = await newsroom.editor();
  await succeeded(
    editor.put(`/editor/topics/${topic.id}`, { ...topic, title: 'A corrected title' }),
  );
  await phone.wait(2 * MINUTE_MS);
  await phone.setAppState('active');
  await expect(phone.getByText('A corrected title')).toBeVisible();
  await expectPosition(phone, 3);
});

test("Android's Back leaves the spectrum, and iOS's back swipe is off there", async ({
  phone,
  newsroom,
}) => {
  const { title } = await newsroom.publish();
  await phone.launch();
  await openSpectrum(phone);
  await phone.back();
  await expect(phone.getByRole('slider')).toHaveCount(phone.platform === 'ios' ? 1 : 0);
  await expectTopic(phone, title);
});

test('the original opens in the system browser, the opinion is shared, and its source hides on request', async ({
  phone,
  newsroom,
}) => {
  const topic = await newsroom.publish();
  phone.device.standIns.ActionSheetManager = {
    showShareActionSheetWithOptions: (_options, _onError, onDone) => onDone(true),
  };
  await phone.launch(spectrumOf(topic));
  await phone.getByRole('link', { name: /^Read original/ }).tap();
  expect(phone.callsTo('ExpoWebBrowser.openBrowserAsync')[0]![0]).toBe(topic.opinions[0].url);

  await phone.button('More').tap();
  await toggle(phone, 'Argument first').tap();
  await phone.button('Share this opinion').tap();
  await expect(phone.button('Close')).toHaveCount(0);
  const shares = phone.device.nativeCalls.filter(({ name }) => /share/i.test(name));
  expect(JSON.stringify(shares)).toContain(BUILT_FOR + spectrumOf(topic));
  expect(phone.app.tree.window.text).not.toMatch(/Publication|Desk/);
  await phone.button('Reveal source').tap();
  await expect(phone.getByText('Publication 1')).toBeVisible();
});
