import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { homePage, openFeedSite, opml, rss } from '../../api/test/support/feed-site';
import { expect, test } from './fixtures';
import { field, launchAs, tab } from './steps';

test.use({ settings: { FEED_PRIVATE_HOSTS: '127.0.0.1' } });

test('an editor adds feeds by site and by file, and names one', async ({
  phone,
  newsroom,
}, info) => {
  const site = await openFeedSite();
  const file = info.outputPath('feeds.opml');
  writeFileSync(file, opml(`<outline text="Mill Review" xmlUrl="${site.serve('/b', rss([]))}"/>`));
  phone.device.standIns.ExpoDocumentPicker = {
    getDocumentAsync: async () => ({
      canceled: false,
      assets: [{ uri: pathToFileURL(file).href }],
    }),
  };
  await launchAs(phone, await newsroom.editor());
  await tab(phone, 'Editor').tap();
  await phone.button('Feeds').tap();

  await field(phone, 'Feed address').fill(site.serve('/', homePage(site.serve('/a', rss([])))));
  await field(phone, 'Name (optional)').fill('Harbour Post');
  await phone.button('Add feed').tap();
  await expect(phone.button('Rename Harbour Post')).toBeVisible();

  await phone.button('Import OPML').tap();
  await phone.button('Rename Mill Review').tap();
  await field(phone, 'Feed name').fill('The Mill');
  await phone.button('Save name').tap();
  await expect(phone.button('Rename The Mill')).toBeVisible();
  site.close();
});
