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

test("the server's page asks for its picture after the app's code", async ({ page, newsroom }) => {
  const picture = await uploadedPicture(newsroom);
  await newsroom.publish({ picture });
  let fail = () => {};
  const failing = new Promise<void>((resolve) => (fail = resolve));
  await page.route('**/_expo/**', (route) => failing.then(() => route.abort()));
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByText(picture.credit)).toBeInViewport();
  await page.evaluate(() => document.fonts.load('1em Inter'));
  expect(asked.join()).not.toContain('/pictures/');

  fail();
  await expect(page.getByAltText(picture.alt)).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.getByAltText(picture.alt)).toBeVisible();
});
