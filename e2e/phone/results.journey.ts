import { codeIn } from '../../api/test/support/account-helpers';
import { savedChoices, spectrumOf } from '../support/reactions';
import { debatedTopic, eleventhReader, NEARER_SCRAP } from '../support/results';
import { expect, test } from './fixtures';
import { choiceButton, field, launchAs } from './steps';

test("a flag marks the editor's row until Results has shown it", async ({ phone, newsroom }) => {
  const topic = await debatedTopic(newsroom);
  await launchAs(phone, await newsroom.editor(), spectrumOf(topic, 2));
  await phone.button('More').tap();
  await phone.button('Flag this opinion').tap();
  await phone.getByRole('radio', { name: NEARER_SCRAP }).tap();
  await phone.button('Send flag').tap();
  await phone.button('Done').tap();

  await phone.launch('/editor');
  await phone.button(/^Results · 41 reactions, new flags/).tap();
  await expect(phone.getByText(`${NEARER_SCRAP}: 2`)).toBeVisible();
  await expect(phone.getByLabel('10 to all four')).toBeVisible();
  await phone.button('Back').tap();
  await expect(phone.button(/^Results · 41 reactions:/)).toBeVisible();
});

test('the eleventh account is asked for a code in place, and its tap is then sent', async ({
  phone,
  newsroom,
}) => {
  const reader = await eleventhReader(newsroom);
  await launchAs(phone, reader, spectrumOf(await newsroom.publish()));
  await choiceButton(phone, 'disagree').tap();
  await expect(phone.getByText('code is on its way')).toBeVisible();
  expect(await savedChoices(reader)).toEqual({});

  await field(phone, 'Code').fill(codeIn(await newsroom.mailbox.next(reader.user.email)));
  await phone.button('Confirm and send').tap();
  await expect(phone.getByText('1 reaction, yours')).toBeVisible();
  expect(await savedChoices(reader)).toEqual({ 1: 'disagree' });
});
