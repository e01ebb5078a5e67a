import { codeIn, provenReader } from '../../api/test/support/account-helpers';
import { succeeded } from '../../api/test/support/client';
import { openFeedSite, rss } from '../../api/test/support/feed-site';
import { publishDaily } from '../support/carousel';
import { crowdReacts, reactTo } from '../support/reactions';
import { openDraft, publishNow } from './editor-steps';
import { expect, type Phone, SCREENS, test } from './fixtures';
import {
  choiceButton,
  expectTopic,
  field,
  heading,
  launchAs,
  openSpectrum,
  searchFor,
  swipeLeft,
  tab,
  toggle,
} from './steps';

/** The screen that shows these words can be used. */
async function expectUsable(phone: Phone, words: string | RegExp) {
  await expect(phone.getByText(words)).toBeVisible();
  await expect.soft(phone, `at "${words}"`).toBeUsable();
}

async function visitSheet(phone: Phone, opener: string | RegExp, title = opener) {
  await phone.button(opener).first().tap();
  await expect(phone.button('Close')).toBeInViewport();
  await expectUsable(phone, title);
  await (phone.platform === 'android' ? phone.back() : phone.button('Close').tap());
  await expect(phone.button('Close')).toHaveCount(0);
}

for (const phoneScreen of Object.values(SCREENS)) {
  test.describe(`${phoneScreen.width}×${phoneScreen.height}`, () => {
    test.use({ phoneScreen, settings: { FEED_PRIVATE_HOSTS: '127.0.0.1' } });

    test("a guest's screens and sheets", async ({ phone, newsroom }) => {
      await phone.launch();
      await expectUsable(phone, 'No topics yet');
      await publishDaily(newsroom, 1);
      await phone.launch();
      await expectUsable(phone, 'Topic 1');
      await visitSheet(phone, /^Filter/, 'Filter topics');
      await swipeLeft(phone);
      await expect(heading(phone, 'Topic 1')).toHaveCount(0);
      await expect(phone).toBeUsable();
      for (const name of ['Your range', 'Settings']) {
        await tab(phone, name).tap();
        await expectUsable(phone, 'Sign in');
      }
      await searchFor(phone, 'topic');
      await expectUsable(phone, 'Topic 1');
      await phone.getByRole('link', { name: /^Topic 1/ }).tap();
      await expectUsable(phone, 'Quick Facts');

      await openSpectrum(phone);
      await expectUsable(phone, 'Headline');
      await visitSheet(phone, 'Quick Facts');
      await visitSheet(phone, 'How we place opinions');
      await choiceButton(phone, 'strong_oppose').tap();
      await expectUsable(phone, 'Forgot password');
      await phone.button('Create an account').tap();
      await expectUsable(phone, 'I have an account');
      await field(phone, 'Email').fill('reader@example.org');
      await phone.button('Email me a link').tap();
      await expectUsable(phone, 'Check your email');
      await phone.openLink(await newsroom.signInLink('another@example.org'));
      await expectUsable(phone, 'Confirm sign-in');
      await phone.openLink('/nowhere');
      await expectUsable(phone, /not found/i);
    });

    test("a reader's screens and sheets", async ({ phone, newsroom }) => {
      const topic = await newsroom.publish();
      const reader = await provenReader(newsroom);
      const mailedCode = async () => codeIn(await newsroom.mailbox.next(reader.user.email));
      const choices = Array(4).fill('not_full_picture');
      await crowdReacts(newsroom, topic, Array(4).fill(choices));
      await reactTo(reader, topic, choices);

      await launchAs(phone, reader);
      await expectTopic(phone, topic.title);
      await openSpectrum(phone);
      await expectUsable(phone, '100%');
      await phone.button('See the recap').first().tap();
      await expectUsable(phone, /common ground/i);
      await phone.launch('/range');
      await expectUsable(phone, /all four/i);

      await tab(phone, 'Settings').tap();
      await toggle(phone, 'Daily topic').tap();
      await toggle(phone, 'Newsletter').tap();
      await expectUsable(phone, 'Confirmation code');
      await field(phone, 'Confirmation code').fill(await mailedCode());
      await phone.button('Confirm').tap();
      await expectUsable(phone, 'Subscribed');
      await visitSheet(phone, 'Sign out', 'Sign out?');
      await visitSheet(phone, 'Delete account', 'Delete your account?');
      await phone.getByLabel('Set a password').tap();
      await expectUsable(phone, 'First prove');
      await phone.button('Email me a link').tap();
      await field(phone, 'Code').fill(await mailedCode());
      await phone.button('Continue').tap();
      await expectUsable(phone, 'New password');
    });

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
