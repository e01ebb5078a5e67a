import { pathToFileURL } from 'node:url';

import { plainImage } from '../../api/test/support/pictures';
import { openDraft, saveDraft } from './editor-steps';
import { expect, test } from './fixtures';
import { field } from './steps';

test("an editor uploads a picture from the system's picker", async ({ phone, newsroom }, info) => {
  const photo = info.outputPath('photo.jpg');
  await plainImage().toFile(photo);
  phone.device.standIns.ExponentImagePicker = {
    launchImageLibraryAsync: async () => ({
      canceled: false,
      assets: [{ uri: pathToFileURL(photo).href }],
    }),
  };
  const { stored } = await openDraft(phone, newsroom);
  await phone.button('Add a picture').tap();
  await field(phone, 'Picture description').fill('A purple wall');
  await saveDraft(phone);
  expect((await stored()).picture).toMatchObject({ alt: 'A purple wall', credit: '' });
});
