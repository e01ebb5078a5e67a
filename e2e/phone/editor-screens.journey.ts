import { succeeded } from '../../api/test/support/client';
import { openFeedSite, rss } from '../../api/test/support/feed-site';
import { crowdReacts } from '../support/reactions';
import { openDraft, publishNow, toggleSlot } from './editor-steps';
import { expect, SCREENS, test } from './fixtures';
import { expectUsable, visitSheet } from './screen-steps';
import { field } from './steps';

for (const phoneScreen of Object.values(SCREENS)) {
  test.describe(`${phoneScreen.width}×${phoneScreen.height}`, () => {
    test.use({ phoneScreen, settings: { FEED_PRIVATE_HOSTS: '127.0.0.1' } });

    test("an editor's screens and sheets", async ({ phone, newsroom }) => {
      const { topic, editor, path } = await openDraft(phone, newsroom, {
        publishAt: '2020-09-30T12:00:00.000Z',
      });
      await expectUsable(phone, 'All changes saved');
      await visitSheet(phone, 'Preview');
      await visitSheet(phone, /^Remove fact/);
      await visitSheet(phone, 'Publish', 'Publish this topic?');
      await phone.button('Open the blind board').tap();
      await expectUsable(phone, 'Argument A');
      await phone.button('Place and reveal sources').tap();
      await expectUsable(phone, 'Publication 1');
      await phone.button('Done').tap();

      await field(phone, 'Title').fill('Mine');
      await visitSheet(phone, 'Discard changes', 'Discard your changes?');
      await succeeded(editor.put(path, { ...topic, title: 'Theirs' }));
      await phone.button('Save draft').tap();
      await expectUsable(phone, 'Changed elsewhere');
      await phone.button(/their/i).tap();

      await phone.launch('/editor');
      await expectUsable(phone, 'Theirs');
      await visitSheet(phone, 'Delete Theirs', 'Delete this draft?');
      await phone.button('Feeds').tap();
      await expectUsable(phone, 'No feeds yet');
      await phone.back();

      await phone.button('Edit Theirs').tap();
      await publishNow(phone);
      await crowdReacts(newsroom, topic, [['disagree']]);
      await phone.launch(`/editor/${topic.id}`);
      await visitSheet(phone, 'Withdraw', 'Withdraw this topic?');
      await toggleSlot(phone, 1);
      await field(phone, 'Opinion 1 link').fill('https://example.org/another');
      await visitSheet(phone, 'Save changes', 'Is opinion 1 the same article?');
    });

    test("an editor's feeds and suggestions", async ({ phone, newsroom }) => {
      const site = await openFeedSite();
      const feed = site.serve(
        '/feed',
        rss([{ title: 'A tariff is a tax on shoppers' }], 'The Sample Courier'),
      );
      await openDraft(phone, newsroom, { title: 'Do tariffs help?' });
      await phone.button('Suggest articles for opinion 2').tap();
      await expectUsable(phone, 'Suggested articles');
      await phone.button('Manage feeds').tap();
      await field(phone, 'Feed address').fill(feed);
      await phone.button('Add feed').tap();
      await expectUsable(phone, 'The Sample Courier');
      site.close();
      await visitSheet(phone, 'Remove The Sample Courier', 'Remove this feed?');
      await phone.back();

      await expectUsable(phone, 'A tariff is a tax on shoppers');
      await phone.getByLabel(/^A tariff is a tax/).tap();
      await phone.button('Use ticked').tap();
      await expectUsable(phone, 'Replace opinion 2?');
      await phone.button('Replace the article').tap();
      await expect(field(phone, 'Opinion 2 headline')).toHaveValue('A tariff is a tax on shoppers');
    });
  });
}
