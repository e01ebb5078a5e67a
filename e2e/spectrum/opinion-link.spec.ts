import { spectrumPath, topicPath } from '@opinion-spectrum/contract';

import { expectAccessible } from '../support/accessibility';
import { storageKey } from '../support/carousel';
import { expect, test } from '../support/fixtures';
import { holdApp } from '../support/hold-app';

test.use({ serviceWorkers: 'block' });

test("an opinion's link is readable before the app has loaded, which then takes over", async ({
  page,
  newsroom,
}) => {
  const { id, opinions } = await newsroom.publish();
  const startApp = await holdApp(page, spectrumPath(id, 3));
  const headline = page.getByRole('heading', { name: opinions[2].headline });
  await expect(headline).toBeInViewport();
  await expect(page.getByRole('listitem')).toHaveText(opinions[2].bullets);
  await expect(page.getByText(opinions[2].publication)).toBeVisible();
  await expectAccessible(page);
  const lastLine = page.getByText(opinions[2].bullets[2]);
  const { y } = (await lastLine.boundingBox())!;

  await startApp();
  await expect(page.locator('#first-paint')).toHaveCount(0);
  await expect(headline).toBeInViewport();
  await expect.poll(async () => (await lastLine.boundingBox())?.y).toBeCloseTo(y, 0);
});

test('with Argument first on, the page shows nothing that could name a source', async ({
  page,
  newsroom,
}) => {
  const { id, opinions } = await newsroom.publish();
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [storageKey('spectrum'), JSON.stringify({ state: { argumentFirst: true }, version: 0 })],
  );
  const startApp = await holdApp(page, spectrumPath(id, 2));
  await expect(page.getByRole('link', { name: 'Quick Facts' })).toBeVisible();
  expect(await page.getByRole('article').innerText()).toBe('');
  await expect(page.getByRole('heading')).toHaveCount(0);
  await startApp();
  await expect(page.getByRole('heading', { name: opinions[1].headline })).toBeInViewport();
  await expect(page.getByText(opinions[1].publication)).toHaveCount(0);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('plain links lead through the whole debate', async ({ page, newsroom }) => {
    const { id, opinions, facts } = await newsroom.publish();
    await page.goto(topicPath(id));
    await page.getByRole('link', { name: 'Opinion Spectrum' }).click();
    for (const { headline, url } of opinions) {
      await expect(page.getByRole('heading', { name: headline })).toBeVisible();
      await expect(page.getByRole('link', { name: 'Read original' })).toHaveAttribute('href', url);
      await page.getByRole('link', { name: /^Next: |^Back to the topic/ }).click();
    }
    await expect(page.getByText(facts[0].text)).toBeVisible();
  });
});
