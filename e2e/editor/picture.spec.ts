import { LARGEST_PICTURE_BYTES } from '@opinion-spectrum/contract';
import type { Page } from '@playwright/test';

import { plainImage } from '../../api/test/support/pictures';
import { expectAccessible } from '../support/accessibility';
import { button, confirmIn, field } from '../support/accounts';
import { draftIn, expectSaved } from '../support/editor';
import { expect, test } from '../support/fixtures';

test.use({ serviceWorkers: 'block' });

async function choose(page: Page, buffer: Buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a picture').click();
  await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
}

test('an editor adds a picture, must describe it, and removes it', async ({ page, newsroom }) => {
  const draft = await draftIn(newsroom);
  await draft.open(page);

  await choose(page, Buffer.from('%PDF-1.7'), 'application/pdf');
  await expect(page.getByText('This file cannot be read as a picture.')).toBeVisible();
  await choose(page, Buffer.alloc(LARGEST_PICTURE_BYTES + 1));
  await expect(page.getByText('This file is over 10 MB.')).toBeVisible();

  let finishUpload = () => {};
  const held = new Promise<void>((resolve) => (finishUpload = resolve));
  await page.route('**/editor/pictures?*', (route) => held.then(() => route.continue()));
  await choose(page, await plainImage().jpeg().toBuffer());
  await button(page, 'Save draft').click();
  await expect(page.getByText('Wait for the picture to finish uploading.').first()).toBeVisible();
  finishUpload();

  await field(page, 'Picture credit (optional)').fill('Picture desk');
  await button(page, 'Publish').click();
  await expect(page.getByText('Describe the picture for readers')).toBeInViewport();
  await field(page, 'Picture description').fill('A purple wall');
  await page.reload();
  await expect(field(page, 'Picture description')).toHaveValue('A purple wall');
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await expectSaved(page);
  expect((await draft.stored()).picture).toMatchObject({
    alt: 'A purple wall',
    credit: 'Picture desk',
  });

  await button(page, 'Remove the picture').click();
  await confirmIn(page, 'Remove the picture?', 'Remove');
  await expect(button(page, 'Add a picture')).toBeVisible();
  await button(page, 'Save draft').click();
  await expectSaved(page);
  expect((await draft.stored()).picture).toBeNull();
});
