import { succeeded } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';
import { crowdReacts, quickReader, reactTo, savedChoices, spectrumOf } from '../support/reactions';
import { expect, type Phone, test } from './fixtures';
import {
  choiceButton,
  enterPassword,
  expectPosition,
  expectShares,
  launchAs,
  refusal,
  tab,
} from './steps';

async function openAfterFourOthers(phone: Phone, newsroom: Newsroom) {
  const topic = await newsroom.publish();
  await crowdReacts(newsroom, topic, [
    ['strong_support'],
    ['strong_support'],
    ['not_full_picture'],
    ['disagree'],
  ]);
  const reader = await quickReader(newsroom);
  await launchAs(phone, reader, spectrumOf(topic));
  await expectPosition(phone, 1);
  return () => succeeded(reader.get(`/opinions/${topic.opinions[0].id}/tally`));
}

test('acceptance 5 and 6: a reaction shows the breakdown, and a change moves one count', async ({
  phone,
  newsroom,
}) => {
  const tally = await openAfterFourOthers(phone, newsroom);
  await expect(phone.getByText('%')).toHaveCount(0);
  await choiceButton(phone, 'not_full_picture').tap();
  await expectShares(phone, [40, 0, 40, 20, 0]);

  await choiceButton(phone, 'strong_support').tap();
  await expectShares(phone, [60, 0, 20, 20, 0]);
  await expect(choiceButton(phone, 'strong_support')).toBeChecked();
  await expect(phone.getByText('5 reactions')).toBeVisible();
  expect(await tally()).toMatchObject({
    total: 5,
    counts: { strong_support: 3, not_full_picture: 1 },
  });
});

test("acceptance 7: a guest's tap leads through Sign-in and back, and is saved", async ({
  phone,
  newsroom,
}) => {
  const reader = await newsroom.reader();
  await phone.launch(spectrumOf(await newsroom.publish(), 3));
  await choiceButton(phone, 'disagree').tap();
  await enterPassword(phone, reader.user.email);

  await expectPosition(phone, 3);
  await expect(choiceButton(phone, 'disagree')).toBeChecked();
  await expect(phone.getByText('Too few reactions yet')).toBeVisible();
  expect(await savedChoices(reader)).toEqual({ 3: 'disagree' });
});

test('acceptance 11: an offline reaction outlasts a restart, and is sent once online', async ({
  phone,
  newsroom,
}) => {
  const tally = await openAfterFourOthers(phone, newsroom);
  await phone.setOnline(false);
  await choiceButton(phone, 'disagree').tap();
  await expect(phone.getByText('Waiting to send')).toBeVisible();
  await expect(phone.getByText('%')).toHaveCount(0);

  await phone.launch(phone.app.launchUrl!);
  await expect(choiceButton(phone, 'disagree')).toBeChecked();
  await phone.setOnline(true);
  await expectShares(phone, [40, 0, 20, 40, 0]);
  expect(await tally()).toMatchObject({ total: 5, counts: { disagree: 2 } });
});

test('a full disk brings a message that takes no tap, and the reaction is still sent', async ({
  phone,
  newsroom,
}) => {
  await openAfterFourOthers(phone, newsroom);
  phone.device.isStorageFull = true;
  await choiceButton(phone, 'disagree').tap();
  await expect(phone.getByText("can't store your reaction")).toBeVisible();
  await expect(phone).toBeUsable();
  await expectShares(phone, [40, 0, 20, 40, 0]);
});

test('the recap waits for all four reactions, and can be tried again after a failure', async ({
  phone,
  newsroom,
}) => {
  const topic = await newsroom.publish();
  const reader = await quickReader(newsroom);
  await reactTo(reader, topic, ['disagree', 'disagree', null, 'disagree']);
  await launchAs(phone, reader, `/topic/${topic.id}/recap`);
  await phone.button('Keep reading').tap();
  await expectPosition(phone, 3);
  expect(phone.network.calls.filter(({ url }) => url.endsWith('/recap'))).toEqual([]);

  const mend = phone.network.route(/recap/, refusal(500));
  await choiceButton(phone, 'disagree').tap();
  await phone.button('See the recap').first().tap();
  await expect(phone.getByText("The recap didn't load")).toBeVisible();
  mend();
  await phone.button('Try again').tap();
  await expect(phone.getByText('No common ground yet')).toBeVisible();
});

test('Your range needs a connection, and then links to a skipped opinion', async ({
  phone,
  newsroom,
}) => {
  const topic = await newsroom.publish({ title: 'Tolls', leftLabel: 'Free', rightLabel: 'Paid' });
  const reader = await quickReader(newsroom);
  await reactTo(reader, topic, ['disagree', 'disagree', 'disagree']);
  await phone.setOnline(false);
  await launchAs(phone, reader);
  await tab(phone, 'Your range').tap();
  await expect(phone.getByText('Your range needs a connection')).toBeVisible();

  await phone.setOnline(true);
  await phone.getByRole('link', { name: 'Paid: Tolls' }).tap();
  await expectPosition(phone, 4);
});
