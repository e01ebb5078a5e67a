import { codeIn, provenReader } from '../../api/test/support/account-helpers';
import { uploadedPicture } from '../../api/test/support/pictures';
import { publishDaily } from '../support/carousel';
import { crowdReacts, reactTo, spectrumOf } from '../support/reactions';
import { eleventhReader } from '../support/results';
import { expect, SCREENS, test } from './fixtures';
import { closeSheet, expectUsable, visitSheet } from './screen-steps';
import {
  choiceButton,
  expectTopic,
  field,
  heading,
  launchAs,
  openSpectrum,
  swipeLeft,
  tab,
  toggle,
} from './steps';

for (const phoneScreen of Object.values(SCREENS)) {
  test.describe(`${phoneScreen.width}×${phoneScreen.height}`, () => {
    test.use({ phoneScreen });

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
      await tab(phone, 'Search').tap();
      await expectUsable(phone, 'Topic 1');
      await visitSheet(phone, 'Month', 'Go to a month');
      for (const name of ['Unread', 'Saved']) {
        await phone.getByRole('radio', { name }).tap();
        await expect(phone.getByRole('radio', { name })).toBeChecked();
        await expect(phone).toBeUsable();
      }
      await phone.getByLabel('Search topics').fill('topic');
      await expectUsable(phone, /^1 topic$/i);
      await phone.getByRole('link', { name: /^Topic 1/ }).tap();
      await expectUsable(phone, 'Quick Facts');

      await openSpectrum(phone);
      await expectUsable(phone, 'Headline');
      await visitSheet(phone, 'Quick Facts');
      await visitSheet(phone, 'More', 'Argument first');
      await phone.button('More').tap();
      await visitSheet(phone, 'How we place opinions');
      await phone.button('More').tap();
      await visitSheet(phone, 'Flag this opinion', 'Sign in to flag');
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
      const id = crypto.randomUUID();
      const picture = await uploadedPicture(newsroom, id);
      const topic = await newsroom.publish({ id, picture });
      const reader = await provenReader(newsroom);
      const mailedCode = async () => codeIn(await newsroom.mailbox.next(reader.user.email));
      const choices = Array(4).fill('not_full_picture');
      await crowdReacts(newsroom, topic, Array(4).fill(choices));
      await reactTo(reader, topic, choices);

      await launchAs(phone, reader);
      await expectTopic(phone, topic.title);
      await expect(phone.getByRole('img', { name: picture.alt })).toBeInViewport();
      await expectUsable(phone, picture.credit);
      await openSpectrum(phone);
      await expectUsable(phone, '100%');
      await phone.button('More').tap();
      await visitSheet(phone, 'Flag this opinion', 'Send flag');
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

    test('the sheet that asks for proof of an address', async ({ phone, newsroom }) => {
      await launchAs(phone, await eleventhReader(newsroom), spectrumOf(await newsroom.publish()));
      await choiceButton(phone, 'disagree').tap();
      await expect(phone.button('Close')).toBeInViewport();
      await expectUsable(phone, 'code is on its way');
      await closeSheet(phone);
      await visitSheet(phone, 'Enter code', 'Confirm your email');
    });
  });
}
