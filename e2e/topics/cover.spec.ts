import { uploadedPicture } from '../../api/test/support/pictures';
import { expectAccessible } from '../support/accessibility';
import { card, titleOf } from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { appIsReady, openApp } from '../support/open-app';

test('a picture has its credit and alternative text, and still shows offline', async ({
  page,
  newsroom,
}) => {
  const picture = await uploadedPicture(newsroom);
  await newsroom.publish({ picture });
  const image = card(page).getByRole('img', { name: picture.alt });
  await openApp(page);
  await expect(image).toHaveJSProperty('naturalWidth', 300);
  await expect(card(page).getByText(picture.credit)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await page.evaluate(() => navigator.serviceWorker.ready);
  await newsroom.stop();
  await openApp(page);
  await expect(image).toHaveJSProperty('naturalWidth', 300);
});

test('a picture that is slow, and then fails, neither delays nor moves the text', async ({
  page,
  newsroom,
}) => {
  const picture = await uploadedPicture(newsroom);
  await newsroom.publish({ picture });
  let fail = () => {};
  const failing = new Promise<void>((resolve) => (fail = resolve));
  await page.route('**/pictures/**', (route) => failing.then(() => route.abort()));
  await page.goto('/', { waitUntil: 'commit' });
  await appIsReady(page);
  await expect(card(page)).toContainText(picture.credit);
  const { y } = (await titleOf(page).boundingBox())!;

  fail();
  await expect(card(page)).not.toContainText(picture.credit);
  expect(await titleOf(page).boundingBox()).toMatchObject({ y });
});
